import { useState, type ReactElement, type ReactNode } from 'react';
import { startingValues } from '@/domain/care/form';
import { recordDefinition, type RecordType } from '@/domain/entities/record';
import { announceAdded, showNewRecord } from '@/lib/care/actions';
import { addRecord } from '@/lib/care/edits';
import { withDiaperChoice } from '@/lib/care/hooks';
import { latestRecord, type CareRecord } from '@/lib/care/queries';
import { newId } from '@/lib/core/device/ids';
import type { Baby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { moveDrafts } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useStored } from '@/lib/kit/live/queries';
import { BabySwitcher } from '../family/BabySwitcher';
import { RecordForm } from './RecordForm';

interface NewRecordProps {
  type: RecordType;
  baby: Baby;
  /** A timer to offer above the fields. */
  timer?: ReactNode;
}

function FilledForm({ type, baby, timer, last }: NewRecordProps & { last: CareRecord | null }): ReactElement {
  const exit = useExit();
  const [id] = useState(newId);
  const [opened] = useState(() => {
    const now = new Date().toISOString();
    return { ...startingValues(type, last), time: now, endTime: now };
  });
  const usuallyWithDiaper = Boolean(recordDefinition(type).soils) && withDiaperChoice.get();
  // What was typed under the wrong twin goes along to the right one.
  const carryTo = (babyId: string): void =>
    moveDrafts(`record.${baby.id}.${type}`, `record.${babyId}.${type}`);
  return (
    <RecordForm
      type={type}
      baby={baby}
      draftKey={`${baby.id}.${type}`}
      opened={opened}
      withDiaper={usuallyWithDiaper}
      autoFocus={!timer}
      above={
        <>
          <BabySwitcher onSwitch={carryTo} />
          {timer}
        </>
      }
      save={(tx, values, withDiaper = usuallyWithDiaper) =>
        addRecord(tx, { id, babyId: baby.id, type }, values, withDiaper)
      }
      onSaved={(ids) => {
        showNewRecord(exit, id);
        announceAdded(type, ids);
        if (recordDefinition(type).soils) void attempt(() => withDiaperChoice.set(ids.length > 1));
      }}
    />
  );
}

export function NewRecord(props: NewRecordProps): ReactElement | null {
  const { type, baby } = props;
  const last = useStored(['record'], ['latest', baby.id, type], (db) => latestRecord(db, baby.id, type));
  return last === undefined ? null : <FilledForm {...props} last={last} />;
}
