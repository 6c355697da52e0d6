import { countUnsentPhotos } from '../photos/stored';
import type { Session } from '../session/state';
import { t } from '../text/i18n';
import { readAccount } from './account';
import { countWaitingByEntity } from './outbox';

/** Names what would be lost if this phone were cleared now. Null when the server has everything. */
export async function warnOfUnsent({ store }: Session): Promise<string | null> {
  if ((await store.read(readAccount))?.waitingFor) return t('account.lostPlace.signOut');
  const waiting = await store.read(countWaitingByEntity);
  const changes = waiting.reduce((sum, { entity, count }) => (entity === 'photo' ? sum : sum + count), 0);
  const photos = await countUnsentPhotos();
  const unsent = [
    changes > 0 && t('sync.unsent.changes', { count: changes }),
    photos > 0 && t('sync.unsent.photos', { count: photos }),
  ].filter(Boolean);
  return unsent.length > 0 ? t('sync.unsent.warning', { what: unsent.join(t('sync.unsent.and')) }) : null;
}
