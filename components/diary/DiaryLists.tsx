import type { ReactElement } from 'react';
import type { Baby } from '@/lib/family/babies';
import { usePagedEntries } from '@/lib/kit/live/queries';
import { ListPage } from '../kit/ListPage';
import type { PageProps } from '../kit/Page';
import { inRows, PhotoRow } from '../photos/PhotoGrid';
import { AlbumTile } from './AlbumTile';
import { DiaryCard } from './DiaryCard';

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
      renderItem={(entry) => <DiaryCard entry={entry} baby={baby} />}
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
