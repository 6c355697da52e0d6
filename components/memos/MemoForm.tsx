import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MEMO_TEXT } from '@/domain/entities/memo';
import { parseMemo, typedMemo, type MemoField, type TypedMemo } from '@/domain/memos/form';
import { createEntry, deleteEntry, editEntry } from '@/lib/core/db/edits';
import { newOrderedId } from '@/lib/core/device/ids';
import { useFamily } from '@/lib/core/session/state';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { useExit } from '@/lib/kit/forms/navigation';
import { useNow } from '@/lib/kit/live/clock';
import { TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import type { Memo } from '@/lib/memos/memos';
import { askForPermission } from '@/lib/reminders/permission';
import { DateField } from '../kit/DateField';
import { FormPage } from '../kit/FormPage';
import { Card } from '../kit/Stacks';
import { TextField } from '../kit/TextField';
import { TimeField } from '../kit/TimeField';
import { Toggle } from '../kit/Toggle';

interface MemoDraft extends TypedMemo {
  /** The memo as it was when typing began, so that only what the user changed is saved over it. */
  opened: Memo;
}

/** Adds a memo, or edits the one given. */
export function MemoForm({ memo }: { memo?: Memo }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const family = useFamily();
  const now = useNow();
  const form = useProblems<MemoField>();

  function untouched(): MemoDraft {
    const opened = memo ?? { id: newOrderedId(), familyId: family.id, text: '', dueAt: null, done: false };
    return { ...typedMemo(opened, now, TWELVE_HOUR_CLOCK), opened };
  }

  const draft = useDraft(`memo.${memo?.id ?? 'new'}`, untouched);
  const { opened, ...typed } = draft.values;
  const { memo: details, problems } = parseMemo(typed, opened.dueAt);

  function change(changes: Partial<TypedMemo>): void {
    draft.update(changes);
    form.clear(changes);
  }

  async function save(): Promise<void> {
    if (problems) return form.show(problems);
    await draft.commit((tx) =>
      memo
        ? editEntry(tx, 'memo', opened, details)
        : createEntry(tx, 'memo', opened.id, { familyId: family.id, done: false, ...details }),
    );
    exit.to('/memos');
    if (details.dueAt && Date.parse(details.dueAt) > now) void askForPermission();
  }

  async function remove(shown: Memo): Promise<void> {
    await draft.commit((tx) => deleteEntry(tx, 'memo', shown.id));
    exit.to('/memos');
    offerUndo(t('memos.deleted'), (tx) => editEntry(tx, 'memo', shown));
  }

  return (
    <FormPage
      title={t(memo ? 'memos.edit' : 'memos.new')}
      backTo="/memos"
      restored={draft.restored}
      startOver={() => draft.reset(untouched())}
      save={save}
      removal={memo && { label: t('memos.delete'), run: () => remove(memo) }}
    >
      <Card gap="cozy">
        <TextField
          label={t('memos.text')}
          value={typed.text}
          problem={form.problems.text}
          placeholder={t('memos.placeholder')}
          countUpTo={MEMO_TEXT.max}
          multiline
          autoFocus={!memo}
          onChangeText={(text) => change({ text })}
        />
        <Toggle
          label={t('memos.timed')}
          hint={t('memos.timedHint')}
          value={typed.timed}
          onChange={(timed) => change({ timed })}
        />
        {typed.timed && (
          <>
            <DateField
              value={typed.date}
              problem={form.problems.date}
              onChangeText={(date) => change({ date })}
            />
            <TimeField
              value={typed.time}
              problem={form.problems.time}
              hint={details?.dueAt && Date.parse(details.dueAt) <= now ? t('memos.passed') : undefined}
              onChangeText={(time) => change({ time })}
            />
          </>
        )}
      </Card>
    </FormPage>
  );
}
