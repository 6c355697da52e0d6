import { useState, type ReactElement, type ReactNode } from 'react';
import { BabiesContext } from '@/lib/babies';
import { listEntries } from '@/lib/db/entries';
import { useStored } from '@/lib/queries';
import { useNotificationTaps } from '@/lib/reminders/taps';
import { readProgress } from '@/lib/sync/progress';
import { Restoring } from '../sync/Restoring';
import { AccountActions } from './AccountActions';
import { BabyForm } from './BabyForm';

/** Holds the family's screens back until its history is on the phone and it has a baby. */
export function FamilyGate({ children }: { children: ReactNode }): ReactElement | null {
  const [skipped, setSkipped] = useState(false);
  // One read, so that a finished restore is never seen without its babies.
  const family = useStored(['baby', 'cursor'], ['gate'], async (db) => ({
    babies: await listEntries(db, 'baby', { oldestFirst: true }),
    restored: (await readProgress(db)).fetched === 1,
  }));
  const hasBaby = Boolean(family?.babies.length);
  const open = hasBaby && (family?.restored || skipped);
  useNotificationTaps(open);

  if (!family) return null;
  if (open) return <BabiesContext value={family.babies}>{children}</BabiesContext>;
  if (!family.restored) return <Restoring onSkip={hasBaby ? () => setSkipped(true) : undefined} />;
  return (
    <BabyForm>
      <AccountActions />
    </BabyForm>
  );
}
