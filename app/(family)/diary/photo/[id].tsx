import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/kit/Button';
import { Missing } from '@/components/kit/EmptyState';
import { Page, PageFrame } from '@/components/kit/Page';
import { Row } from '@/components/kit/Stacks';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { localDateOf } from '@/domain/calendar';
import { placeInAlbum, type AlbumPhoto } from '@/lib/diary/album';
import { useHasBaby } from '@/lib/family/babies';
import { useStored } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';

export default function DiaryPhoto(): ReactElement {
  const { t } = useTranslation();
  const { id: photoId, entry: entryId = '' } = useLocalSearchParams<{ id: string; entry?: string }>();
  const place = useStored(['diary'], ['albumPlace', entryId, photoId], (db) =>
    placeInAlbum(db, entryId, photoId),
  );
  const hasBaby = useHasBaby(place?.entry.babyId ?? '');
  if (!place || !hasBaby) {
    return (
      <Page title={t('photos.photo')} backTo="/diary">
        {place !== undefined && <Missing />}
      </Page>
    );
  }

  const { id, entry, previous, next } = place;
  const turnTo = (photo?: AlbumPhoto) => ({
    disabled: !photo,
    onPress: () => router.setParams({ id: photo?.id, entry: photo?.entry.id }),
  });
  const date = formatDate(localDateOf(entry.date));
  return (
    <PageFrame
      title={date}
      backTo="/diary"
      footer={
        <Row gap="tight">
          <IconButton icon="chevron-back" label={t('diary.previousPhoto')} {...turnTo(previous)} />
          <Button
            kind="soft"
            flex={1}
            label={t('diary.openEntry')}
            onPress={() => router.dismissTo(`/diary/${entry.id}`)}
          />
          <IconButton icon="chevron-forward" label={t('diary.nextPhoto')} {...turnTo(next)} />
        </Row>
      }
    >
      <StoredPhoto
        key={id}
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
