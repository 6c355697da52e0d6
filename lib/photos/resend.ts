import { readValue, writeValue } from '@/lib/core/db/key-values';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import type { Session } from '@/lib/core/session/state';
import { countAttachments } from '@/lib/core/sync/progress';
import { serverLacksPhoto } from './calls';
import { notePhotoState } from './entries';
import { idsHeld, idsUploaded } from './usage';

// Not release 0.1.1's name, since the checks that it recorded may have been answered by anything.
const CHECKED = 'family.photos.confirmed';

interface Checked {
  restorations: number;
  /** Photos are checked in order of id, so that a broken connection does not start it all again. */
  through: string;
}

const AFTER_EVERY_ID = '~';

/** After the server has gone back to a backup, marks as pending each photo that this phone holds and it lacks. */
export async function resendAfterRestore(
  { store, api, exchange }: Pick<Session, 'store' | 'api' | 'exchange'>,
  folder: PhotoFolder,
  signal: AbortSignal,
): Promise<void> {
  const restorations = await store.read(countAttachments);
  if (restorations === 0) return;
  const checked = await store.read((db) => readValue<Checked>(db, CHECKED));
  const from = checked?.restorations === restorations ? checked.through : '';
  if (from === AFTER_EVERY_ID) return;

  await exchange.syncOnce();
  const uploaded = await store.read(idsUploaded);
  const ids = (await idsHeld(folder)).filter((id) => id > from && uploaded.has(id)).sort();
  for (const id of ids) {
    const lacking = await serverLacksPhoto(api, id, signal);
    await store.write(async (tx) => {
      if (lacking) await notePhotoState(tx, id, { uploadState: 'pending' });
      await writeValue(tx, CHECKED, { restorations, through: id });
    });
  }
  await store.write((tx) => writeValue(tx, CHECKED, { restorations, through: AFTER_EVERY_ID }));
}
