import type { EntityName } from '@/domain/entities';
import { onForeground } from '@/lib/core/device/wakeups';
import { currentSession, type Session } from '@/lib/core/session/state';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { listsCaughtUp } from '@/lib/kit/live/queries';
import { bringBack, deleteKeeping, eraseExpired, type SideEdit } from './recently-deleted';

/** What every bin does. Once the Undo has gone, Recently deleted still has the entries. */
export async function deleteWithUndo(
  entity: EntityName,
  ids: string[],
  message: string,
  sideEdit?: SideEdit,
): Promise<void> {
  const id = await currentSession().store.write((tx) => deleteKeeping(tx, entity, ids, sideEdit));
  offerUndo(message, (tx) => bringBack(tx, id));
  await listsCaughtUp();
}

export function keepErasingExpired({ store }: Session): () => void {
  const erase = (): void => void eraseExpired(store).catch(console.error);
  erase();
  return onForeground(erase);
}
