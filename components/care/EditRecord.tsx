import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readingOf } from '@/domain/care/comparison';
import { isKnownType } from '@/domain/entities/record';
import { deleteAfterAsking } from '@/lib/care/actions';
import { recordName } from '@/lib/care/describe';
import { changeRecord } from '@/lib/care/edits';
import { linkedDiaper, type CareRecord } from '@/lib/care/queries';
import { useTimelineView } from '@/lib/care/timeline';
import { findEntry } from '@/lib/core/db/entries';
import { useBabies } from '@/lib/family/babies';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useExit } from '@/lib/kit/forms/navigation';
import { useStored } from '@/lib/kit/live/queries';
import { movedMessage } from '../family/FormBaby';
import { LaterRecord, MissingRecord } from './MissingRecord';
import { RecordForm } from './RecordForm';
import { ResultCard } from './ResultCard';

interface Found {
  record: CareRecord;
  withDiaper: boolean;
}

function EditForm({ record, withDiaper }: Found): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const babies = useBabies();
  const remove = async (): Promise<void> => {
    if (await deleteAfterAsking(record)) exit.back('/timeline');
  };
  return (
    <RecordForm
      type={record.type}
      babyId={record.babyId}
      draftKey={record.id}
      record={record}
      withDiaper={withDiaper}
      above={readingOf(record) && <ResultCard record={record} />}
      removal={{ label: t('care.delete.action'), run: remove }}
      save={(tx, values, { opened = record, babyId, type, withDiaper: wanted }) =>
        changeRecord(tx, opened, { ...values, babyId, type }, wanted)
      }
      onSaved={(_, { babyId, type }) => {
        const moved = movedMessage(babies, record.babyId, babyId);
        if (!moved && readingOf(record)) useTimelineView.setState({ savedId: record.id });
        exit.to('/timeline');
        showSnackbar({ message: moved ?? t('care.saved', { name: recordName(type) }) });
      }}
    />
  );
}

export function EditRecord({ id }: { id: string }): ReactElement | null {
  const found = useStored(['record'], ['withDiaper', id], async (db): Promise<Found | null> => {
    const record = await findEntry(db, 'record', id);
    return record && { record, withDiaper: (await linkedDiaper(db, record)) !== null };
  });
  // The form stays if another phone deletes the record; saving brings it back.
  const [kept, setKept] = useState<Found>();
  if (found && found !== kept) setKept(found);

  if (kept && !isKnownType(kept.record.type)) return <LaterRecord />;
  if (kept) return <EditForm {...kept} />;
  return found === null ? <MissingRecord /> : null;
}
