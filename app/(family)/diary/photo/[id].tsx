import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit/Button';
import { Missing } from '@/components/kit/EmptyState';
import { Page, PageFrame } from '@/components/kit/Page';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { localDateOf } from '@/domain/calendar';
import { useEntry } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';

export default function DiaryPhoto(): ReactElement {
  const { t } = useTranslation();
  const { id, entry: entryId = '' } = useLocalSearchParams<{ id: string; entry?: string }>();
  const entry = useEntry('diary', entryId);
  if (!entry?.photoIds.includes(id)) {
    return (
      <Page title={t('photos.photo')} backTo="/diary">
        {entry !== undefined && <Missing />}
      </Page>
    );
  }

  const date = formatDate(localDateOf(entry.date));
  return (
    <PageFrame
      title={date}
      backTo="/diary"
      footer={
        <Button
          kind="soft"
          label={t('diary.openEntry')}
          onPress={() => router.replace(`/diary/edit/${entry.id}`)}
        />
      }
    >
      <StoredPhoto
        id={id}
        size="full"
        fit="contain"
        badge="retry"
        label={t('diary.photoOf', { date })}
        flex={1}
        backgroundColor="ground"
      />
    </PageFrame>
  );
}
