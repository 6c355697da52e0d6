import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MEMO_TEXT } from '@/domain/entities/memo';
import { parseMemo, typedMemo, type TypedMemo } from '@/domain/memos/form';
import { createEntry, editEntry } from '@/lib/core/db/edits';
import { newOrderedId } from '@/lib/core/device/ids';
import { useFamily } from '@/lib/core/session/state';
import { deleteWithUndo } from '@/lib/kit/forms/deleting';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useNow } from '@/lib/kit/live/clock';
import { formatDate, TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import type { Memo } from '@/lib/memos/memos';
import { askForPermission } from '@/lib/reminders/permission';
import { DateField } from '../kit/DateField';
import { FormPage } from '../kit/FormPage';
import { OtherVersion } from '../kit/OtherVersion';
import { Card } from '../kit/Stacks';
import { TextField } from '../kit/TextField';
import { TimeField } from '../kit/TimeField';
import { Toggle } from '../kit/Toggle';

/** Adds a memo, or edits the one given. */
export function MemoForm({ memo }: { memo?: Memo }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const family = useFamily();
  const now = useNow();
  const [id] = useState(newOrderedId);
  const draft = useDraft<TypedMemo, Memo>({
    key: `memo.${memo?.id ?? 'new'}`,
    href: memo ? `/memos/edit/${memo.id}` : '/memos/new',
    entry: memo,
    typed: (saved) => typedMemo(saved ?? { text: '', dueAt: null }, now, TWELVE_HOUR_CLOCK),
    contentFields: ['text'],
  });
  const { values: typed, opened, update: change } = draft;
  const { memo: details, problems } = parseMemo(typed, opened?.dueAt ?? null);
  const hasPassed = details?.dueAt && Date.parse(details.dueAt) <= now;

  // The three make one instant, and the hour that was offered must not move on once it is taken.
  function changeDue(changes: Partial<TypedMemo>): void {
    change({ timed: typed.timed, date: typed.date, time: typed.time, ...changes });
  }

  async function save(): Promise<void> {
    if (problems) return draft.refuse(problems);
    await draft.commit((tx) =>
      opened
        ? editEntry(tx, 'memo', opened, details)
        : createEntry(tx, 'memo', id, { familyId: family.id, done: false, ...details }),
    );
    exit.to('/memos');
    if (details.dueAt && !hasPassed && !memo?.done) void askForPermission();
  }

  async function remove(shown: Memo): Promise<void> {
    await deleteWithUndo('memo', [shown.id], t('memos.deleted'));
    exit.to('/memos');
  }

  return (
    <FormPage
      title={t(memo ? 'memos.edit' : 'memos.new')}
      backTo="/memos"
      draft={draft}
      save={save}
      removal={memo && { label: t('memos.delete'), run: () => remove(memo) }}
    >
      <Card gap="cozy">
        <TextField
          label={t('memos.text')}
          value={typed.text}
          problem={draft.problems.text}
          placeholder={t('memos.placeholder')}
          countUpTo={MEMO_TEXT.max}
          multiline
          autoFocus={!memo}
          onChangeText={(text) => change({ text })}
        />
        <OtherVersion draft={draft} fields={['text']} joins />
        <Toggle
          label={t('memos.timed')}
          hint={t(memo?.done ? 'memos.doneHint' : 'memos.timedHint')}
          value={typed.timed}
          onChange={(timed) => changeDue({ timed })}
        />
        {typed.timed && (
          <>
            <DateField
              value={typed.date}
              problem={draft.problems.date}
              onChangeText={(date) => changeDue({ date })}
            />
            <TimeField
              value={typed.time}
              problem={draft.problems.time}
              hint={hasPassed && !memo?.done ? t('memos.passed') : undefined}
              onChangeText={(time) => changeDue({ time })}
            />
          </>
        )}
        <OtherVersion
          draft={draft}
          fields={['timed', 'date', 'time']}
          show={({ timed, date, time }) => timed && `${formatDate(date)}, ${time}`}
        />
      </Card>
    </FormPage>
  );
}
