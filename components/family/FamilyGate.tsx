import { useState, type ReactElement } from 'react';
import { useSessionState } from '@/lib/core/session/state';
import { BabiesContext, useStoredBabies } from '@/lib/family/babies';
import { useNotificationTaps } from '@/lib/reminders/taps';
import { Restoring } from '../sync-status/Restoring';
import { AccountActions } from './AccountActions';
import { BabyForm } from './BabyForm';
import { DetachedCard } from './DetachedCard';
import { RemovedBabies } from './RemovedBabies';

interface FamilyGateProps {
  /** `standIn` takes each screen's place while the gate is shut. */
  children(standIn: ReactElement | null): ReactElement;
}

/** Holds the family's screens back until its history is on the phone and it has a baby. */
export function FamilyGate({ children }: FamilyGateProps): ReactElement {
  const [skipped, setSkipped] = useState(false);
  const { babies, restored } = useStoredBabies();
  // No more history comes for a family that the server lacks.
  const settled = useSessionState((state) => Boolean(state.account?.detached)) || restored;
  const hasBaby = babies.length > 0;
  const open = hasBaby && (settled || skipped);
  useNotificationTaps(open);

  const notices = (
    <>
      <DetachedCard />
      <RemovedBabies />
    </>
  );
  const standIn = settled ? (
    <BabyForm notice={notices}>
      <AccountActions />
    </BabyForm>
  ) : (
    <Restoring onSkip={hasBaby ? () => setSkipped(true) : undefined} />
  );
  return <BabiesContext value={babies}>{children(open ? null : standIn)}</BabiesContext>;
}
