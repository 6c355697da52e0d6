import type { BabyDetails } from '@/domain/family/baby-form';
import { createFamily, joinFamily } from '@/lib/core/api/calls';
import { errorCodeOf, type Api } from '@/lib/core/api/client';
import { createEntry } from '@/lib/core/db/edits';
import { newId } from '@/lib/core/device/ids';
import type { Session } from '@/lib/core/session/state';
import { updateProgress } from '@/lib/core/sync/progress';

/** The family and its first baby reach the phone together, so the baby that was typed cannot be lost between them. */
export async function startFamily({ api, exchange }: Session, baby: BabyDetails): Promise<void> {
  await createFamily(api);
  await exchange.refreshAccount(async (tx, { family }) => {
    if (!family) return;
    await createEntry(tx, 'baby', newId(), { ...baby, familyId: family.id });
    // A new family has no history to wait for.
    await updateProgress(tx, { fetched: 1 });
  });
}

export async function enterFamily({ api, exchange }: Session, inviteCode: string): Promise<void> {
  try {
    await joinFamily(api, inviteCode);
  } catch (error) {
    // An earlier try got through, and only its answer was lost.
    if (errorCodeOf(error) !== 'already_in_family') throw error;
  }
  await exchange.refreshAccount();
}

/** The phone follows what the server then says of the account, never the call's own status. */
export async function changeFamily(
  { api, exchange }: Session,
  call: (api: Api) => Promise<void>,
): Promise<void> {
  await call(api);
  await exchange.refreshAccount();
}
