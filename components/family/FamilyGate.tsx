import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useSessionState } from '@/lib/core/session/state';
import { BabiesContext, useStoredBabies } from '@/lib/family/babies';
import { useImportAfterSetup } from '@/lib/imports/navigation';
import { useNotificationTaps } from '@/lib/reminders/taps';
import { Restoring } from '../sync-status/Restoring';
import { AccountActions } from './AccountActions';
import { BabyForm } from './BabyForm';
import { DetachedCard } from './DetachedCard';
import { RemovedBabies } from './RemovedBabies';

/** What takes each screen's place while the gate is shut. */
const StandInContext = createContext<ReactElement | null>(null);

export function useGateIsOpen(): boolean {
  return useContext(StandInContext) === null;
}

/** Goes around each screen. The navigators stay while the gate is shut, or the router would move to another address. */
export function Gated({ children }: { children: ReactNode }): ReactNode {
  return useContext(StandInContext) ?? children;
}

/** Holds the family's screens back until its history is on the phone and it has a baby. */
export function FamilyGate({ children }: { children: ReactNode }): ReactElement {
  const [skipped, setSkipped] = useState(false);
  const { babies, restored } = useStoredBabies();
  // No more history comes for a family that the server lacks.
  const settled = useSessionState((state) => Boolean(state.account?.detached)) || restored;
  const hasBaby = babies.length > 0;
  const open = hasBaby && (settled || skipped);
  useNotificationTaps(open);
  useImportAfterSetup(open);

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
  return (
    <BabiesContext value={babies}>
      <StandInContext value={open ? null : standIn}>{children}</StandInContext>
    </BabiesContext>
  );
}
