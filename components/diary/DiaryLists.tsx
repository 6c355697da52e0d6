import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import type { DiaryEntry } from '@/domain/diary/form';
import type { Baby } from '@/lib/family/babies';
import { usePagedEntries } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { ListPage } from '../kit/ListPage';
import type { PageProps } from '../kit/Page';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { inRows, PhotoRow } from '../photos/PhotoGrid';
import { StoredPhoto } from '../photos/StoredPhoto';
import { UploadBadge } from '../photos/UploadBadge';
import { DiaryCard } from './DiaryCard';

function AlbumTile({ id, entry }: { id: string; entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const label = t('diary.openPhoto', {
    number: entry.photoIds.indexOf(id) + 1,
    date: formatDate(localDateOf(entry.date)),
  });
  return (
    <Column>
      <Tappable label={label} onPress={() => router.push(`/diary/photo/${id}?entry=${entry.id}`)}>
        <StoredPhoto id={id} aspectRatio={1} borderRadius="field" badge="none" />
      </Tappable>
      <UploadBadge id={id} retry />
    </Column>
  );
}

interface ListProps extends Omit<PageProps, 'children'> {
  baby: Baby;
  top: ReactElement;
  empty: ReactElement;
}

export function EntryList({ baby, ...page }: ListProps): ReactElement {
  const { items, loadMore } = usePagedEntries('diary', { babyId: baby.id });
  return (
    <ListPage
      {...page}
      items={items}
      loadMore={loadMore}
      renderItem={(entry) => <DiaryCard entry={entry} birthDate={baby.birthDate} />}
    />
  );
}

export function Album({ baby, ...page }: ListProps): ReactElement {
  const { items, loadMore } = usePagedEntries('diary', { babyId: baby.id, kind: 'withPhotos' });
  const photos = items?.flatMap((entry) => entry.photoIds.map((id) => ({ id, entry })));
  return (
    <ListPage
      {...page}
      items={photos && inRows(photos).map((row, index) => ({ id: String(index), row }))}
      loadMore={loadMore}
      renderItem={({ row }) => (
        <PhotoRow
          tiles={row.map((photo) => (
            <AlbumTile key={photo.id} {...photo} />
          ))}
        />
      )}
    />
  );
}
