import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiaryReading } from '@/components/diary/DiaryReading';
import { Button } from '@/components/kit/Button';
import { Missing } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { localDateOf } from '@/domain/calendar';
import { useHasBaby } from '@/lib/family/babies';
import { useEntry } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';

export default function OneDiaryEntry(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useEntry('diary', id);
  const entry = useHasBaby(stored?.babyId ?? '') ? stored : stored && null;
  const edit = (): void => router.push(`/diary/edit/${id}`);
  return (
    <Page
      title={entry ? formatDate(localDateOf(entry.date)) : t('diary.title')}
      backTo="/diary"
      footer={entry && <Button icon="create-outline" label={t('common.edit')} onPress={edit} />}
    >
      {entry && <DiaryReading entry={entry} />}
      {entry === null && <Missing />}
    </Page>
  );
}
