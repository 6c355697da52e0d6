import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readingOf } from '@/domain/records/comparison';
import { useBaby } from '@/lib/babies';
import { findEntry } from '@/lib/db/entries';
import { useExit } from '@/lib/navigation';
import { useStored } from '@/lib/queries';
import { deleteAfterAsking } from '@/lib/records/actions';
import { recordName } from '@/lib/records/describe';
import { changeRecord } from '@/lib/records/edits';
import { linkedDiaper, type CareRecord } from '@/lib/records/queries';
import { useTimelineView } from '@/lib/records/timeline';
import { showToast } from '@/lib/toasts';
import { MissingRecord } from './MissingRecord';
import { RecordForm } from './RecordForm';
import { ResultCard } from './ResultCard';

interface Found {
  record: CareRecord;
  withDiaper: boolean;
}

function EditForm({ record, withDiaper }: Found): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const baby = useBaby(record.babyId);
  const remove = async (): Promise<void> => {
    if (await deleteAfterAsking(record)) exit.back('/timeline');
  };
  return (
    <RecordForm
      type={record.type}
      baby={baby}
      draftKey={record.id}
      opened={record}
      withDiaper={withDiaper}
      above={<ResultCard record={record} />}
      removal={{ label: t('care.delete.action'), run: remove }}
      save={(tx, values, diaperWanted) => changeRecord(tx, record, values, diaperWanted)}
      onSaved={() => {
        if (readingOf(record)) useTimelineView.setState({ savedId: record.id });
        exit.to('/timeline');
        showToast({ message: t('care.saved', { name: recordName(record.type) }) });
      }}
    />
  );
}

export function EditRecord({ id }: { id: string }): ReactElement | null {
  const found = useStored(['record'], ['withDiaper', id], async (db): Promise<Found | null> => {
    const record = await findEntry(db, 'record', id);
    return record && { record, withDiaper: (await linkedDiaper(db, record)) !== null };
  });
  // The form keeps the record as it was opened, so that another phone's edit or delete takes nothing typed away.
  const [opened, setOpened] = useState<Found>();
  if (found && !opened) setOpened(found);

  if (opened) return <EditForm {...opened} />;
  return found === null ? <MissingRecord /> : null;
}
