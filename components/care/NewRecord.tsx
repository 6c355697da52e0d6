import { useState, type ReactElement, type ReactNode } from 'react';
import { startingValues } from '@/domain/care/form';
import { recordDefinition, type RecordType } from '@/domain/entities/record';
import { announceAdded, showNewRecord } from '@/lib/care/actions';
import { addRecord } from '@/lib/care/edits';
import { withDiaperChoice } from '@/lib/care/hooks';
import { latestRecord, type CareRecord } from '@/lib/care/queries';
import { newOrderedId } from '@/lib/core/device/ids';
import type { Baby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useStored } from '@/lib/kit/live/queries';
import { RecordForm, type RecordDraft } from './RecordForm';

interface NewRecordProps {
  type: RecordType;
  baby: Baby;
  /** A timer to offer above the fields. */
  timer?(draft: FormDraft<RecordDraft>): ReactNode;
}

function FilledForm({ type, baby, timer, last }: NewRecordProps & { last: CareRecord | null }): ReactElement {
  const exit = useExit();
  const [id] = useState(newOrderedId);
  const [starting] = useState(() => startingValues(type, last));
  const usuallyWithDiaper = Boolean(recordDefinition(type).soils) && withDiaperChoice.get();
  return (
    <RecordForm
      type={type}
      babyId={baby.id}
      draftKey={`${baby.id}.${type}`}
      starting={starting}
      withDiaper={usuallyWithDiaper}
      autoFocus={!timer}
      above={timer}
      save={(tx, values, { withDiaper = usuallyWithDiaper }) =>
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
