import { useState, type ReactElement, type ReactNode } from 'react';
import type { StoredValues } from '@/domain/care/form';
import { recordDefinition, type RecordType } from '@/domain/entities/record';
import { announceAdded, doseAgainLink, showNewRecord } from '@/lib/care/actions';
import { addRecord } from '@/lib/care/edits';
import { withDiaperChoice } from '@/lib/care/hooks';
import { readStarting, siblingsDose } from '@/lib/care/starting';
import { newOrderedId } from '@/lib/core/device/ids';
import type { Baby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useStored } from '@/lib/kit/live/queries';
import type { RecordDraft } from './RecordFields';
import { RecordForm } from './RecordForm';

interface NewRecordProps {
  type: RecordType;
  baby: Baby;
  /** The id of a dose whose medicine is to be given again. */
  again?: string;
  /** A timer to offer above the fields. */
  timer?(draft: FormDraft<RecordDraft>): ReactNode;
}

function FilledForm({
  type,
  baby,
  again,
  timer,
  found,
}: NewRecordProps & { found: StoredValues }): ReactElement {
  const exit = useExit();
  const [id] = useState(newOrderedId);
  const [starting] = useState(found);
  const usuallyWithDiaper = Boolean(recordDefinition(type).soils) && withDiaperChoice.get();
  return (
    <RecordForm
      type={type}
      babyId={baby.id}
      // One medicine's draft must never be laid over another's name or dose.
      draftKey={[baby.id, type, starting.name].filter(Boolean).join('.')}
      href={again && starting.name ? doseAgainLink(again) : undefined}
      starting={starting}
      withDiaper={usuallyWithDiaper}
      autoFocus={!timer}
      above={timer}
      save={async (tx, values, { withDiaper = usuallyWithDiaper, siblings, ...saving }) => {
        const theirIds: string[] = [];
        for (const { id: babyId } of siblings) {
          const theirs = type === 'medicine' ? await siblingsDose(tx, baby.id, babyId, values) : values;
          theirIds.push(...(await addRecord(tx, { id: newOrderedId(), babyId, type }, theirs)));
        }
        const ids = await addRecord(tx, { id, babyId: baby.id, type: saving.type }, values, withDiaper);
        return [...ids, ...theirIds];
      }}
      onSaved={(ids, saving) => {
        showNewRecord(exit, id);
        announceAdded(saving.type, ids, saving.siblings);
        if (recordDefinition(type).soils) void attempt(() => withDiaperChoice.set(ids.length > 1));
      }}
    />
  );
}

export function NewRecord(props: NewRecordProps): ReactElement | null {
  const { type, baby, again } = props;
  // Read once, since an open form keeps what it started from.
  const found = useStored([], ['starting', baby.id, type, again], (db) =>
    readStarting(db, baby.id, type, again),
  );
  return found ? <FilledForm {...props} found={found} /> : null;
}
