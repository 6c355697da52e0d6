import { countWaitingByEntity } from '@/lib/core/db/outbox';
import type { Session } from '@/lib/core/session/state';
import { readAccount } from '@/lib/core/sync/account';
import { t } from '@/lib/kit/text/i18n';
import { countUnsentPhotos } from '@/lib/photos/stored';

/** Names what would be lost if this phone were cleared now. Null when the server has everything. */
export async function warnOfUnsent({ store }: Session): Promise<string | null> {
  if ((await store.read(readAccount))?.detached) return t('family.detached.signOut');
  const waiting = await store.read(countWaitingByEntity);
  const changes = waiting.reduce((sum, { entity, count }) => (entity === 'photo' ? sum : sum + count), 0);
  const photos = await countUnsentPhotos();
  const unsent = [
    changes > 0 && t('sync.unsent.changes', { count: changes }),
    photos > 0 && t('sync.unsent.photos', { count: photos }),
  ].filter(Boolean);
  return unsent.length > 0 ? t('sync.unsent.warning', { what: unsent.join(t('sync.unsent.and')) }) : null;
}
