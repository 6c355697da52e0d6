import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readingOf } from '@/domain/care/comparison';
import { deleteAfterAsking } from '@/lib/care/actions';
import { recordName } from '@/lib/care/describe';
import { changeRecord } from '@/lib/care/edits';
import { linkedDiaper, type CareRecord } from '@/lib/care/queries';
import { useTimelineView } from '@/lib/care/timeline';
import { findEntry } from '@/lib/core/db/entries';
import { useBaby } from '@/lib/family/babies';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useExit } from '@/lib/kit/forms/navigation';
import { useStored } from '@/lib/kit/live/queries';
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
        showSnackbar({ message: t('care.saved', { name: recordName(record.type) }) });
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
