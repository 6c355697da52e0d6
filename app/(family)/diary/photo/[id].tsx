import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit/Button';
import { Missing } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { localDateOf } from '@/domain/calendar';
import { placeInAlbum } from '@/lib/diary/album';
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
  const day = localDateOf(entry.date);
  return (
    <PhotoViewer
      id={id}
      previous={previous}
      next={next}
      onTurn={(photo) => router.setParams({ id: photo.id, entry: photo.entry.id })}
      label={t('diary.photoOf', { date: formatDate(day) })}
      title={formatDate(day)}
      backTo="/diary"
      fileTitle={`${day} ${t('photos.numbered', { number: entry.photoIds.indexOf(id) + 1 })}`}
    >
      <Button
        kind="soft"
        label={t('diary.openEntry')}
        onPress={() => router.dismissTo(`/diary/${entry.id}`)}
      />
    </PhotoViewer>
  );
}
