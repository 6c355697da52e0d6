import { BABY_DEFAULTS, EXPECTING_FORMAT } from '@/domain/entities/baby';
import { parseBaby, type BabyDetails, type TypedBaby } from '@/domain/family/baby-form';
import type { ParsedForm, Problem } from '@/domain/input/parsed';
import { parseCode } from '@/domain/input/text';
import { createFamily, joinFamily, pullChanges } from '@/lib/core/api/calls';
import { errorCodeOf, type Api } from '@/lib/core/api/client';
import { callProblem } from '@/lib/core/api/trouble';
import { createEntry } from '@/lib/core/db/edits';
import { newId } from '@/lib/core/device/ids';
import { useSessionState, type Session } from '@/lib/core/session/state';
import { updateProgress } from '@/lib/core/sync/progress';
import { today } from '@/lib/kit/live/clock';

/** Reads a baby's form. An earlier server would refuse an expected baby, and with it every entry of that baby. */
export function checkBaby(typed: TypedBaby, stored?: BabyDetails): ParsedForm<BabyDetails> {
  const serverFormat = useSessionState.getState().account?.format ?? 1;
  if (!typed.born && stored?.born !== false && serverFormat < EXPECTING_FORMAT)
    return { problems: { dueDate: { code: 'birth.problems.serverTooOld' } } };
  return parseBaby(typed, today(), stored);
}

/**
 * The family and its first baby reach the phone together, so the baby that was typed cannot be lost between them.
 * Returns false if the user has meanwhile started or joined a family on another phone, which then opens as it is.
 */
export async function startFamily({ api, exchange }: Session, baby: BabyDetails): Promise<boolean> {
  await createFamily(api);
  const isEmpty = (await pullChanges(api, '', 0)).changes.length === 0;
  let added = false;
  await exchange.refreshAccount(async (tx, { user, family }) => {
    if (!isEmpty || family?.ownerId !== user.id) return;
    await createEntry(tx, 'baby', newId(), { ...BABY_DEFAULTS, ...baby, familyId: family.id });
    // A new family has no history to wait for.
    await updateProgress(tx, { fetched: 1 });
    added = true;
  });
  return added;
}

/** Gives the problem to show under the code, if there is one. */
export async function joinByCode({ api, exchange }: Session, typed: string): Promise<Problem | undefined> {
  const { value, problem } = parseCode(typed);
  if (problem) return problem;
  try {
    await joinFamily(api, value).catch((error: unknown) => {
      // An earlier try got through, and only its answer was lost.
      if (errorCodeOf(error) !== 'already_in_family') throw error;
    });
    await exchange.refreshAccount();
  } catch (error) {
    return callProblem(error);
  }
}

/** The phone follows what the server then says of the account, never the call's own status. */
export async function changeFamily(
  { api, exchange }: Session,
  call: (api: Api) => Promise<void>,
): Promise<void> {
  await call(api);
  await exchange.refreshAccount();
}
