import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MEMO_TEXT } from '@/domain/entities/memo';
import { parseMemo, typedMemo, type MemoField, type TypedMemo } from '@/domain/memo-form';
import { useAction } from '@/lib/actions';
import { useNow } from '@/lib/clock';
import { createEntry, deleteEntry, editEntry } from '@/lib/db/edits';
import { useDraft } from '@/lib/drafts';
import type { Memo } from '@/lib/memos/memos';
import { newOrderedId } from '@/lib/ordered-id';
import { useProblems } from '@/lib/problems';
import { askForPermission } from '@/lib/reminders/permission';
import { useFamily, useSession } from '@/lib/session/state';
import { TWELVE_HOUR_CLOCK } from '@/lib/text/format';
import { showToast } from '@/lib/toasts';
import { Button } from '../Button';
import { DateField } from '../DateField';
import { DraftNotice } from '../DraftNotice';
import { Page } from '../Page';
import { Card } from '../Stacks';
import { TextField } from '../TextField';
import { TimeField } from '../TimeField';
import { Toggle } from '../Toggle';

interface MemoDraft extends TypedMemo {
  /** The memo as it was when typing began, so that only what the user changed is saved over it. */
  opened: Memo;
}

/** Adds a memo, or edits the one given. */
export function MemoForm({ memo }: { memo?: Memo }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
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

  const [save] = useAction(async () => {
    if (problems) return form.show(problems);
    await draft.commit((tx) =>
      memo
        ? editEntry(tx, 'memo', opened, details)
        : createEntry(tx, 'memo', opened.id, { familyId: family.id, done: false, ...details }),
    );
    router.dismissTo('/memos');
    if (details.dueAt && Date.parse(details.dueAt) > now) void askForPermission();
  });

  const [remove] = useAction(async (shown: Memo) => {
    await draft.commit((tx) => deleteEntry(tx, 'memo', shown.id));
    router.dismissTo('/memos');
    const undo = (): Promise<void> => store.write((tx) => editEntry(tx, 'memo', shown));
    showToast({ message: t('memos.deleted'), action: { label: t('common.undo'), run: undo } });
  });

  return (
    <Page
      title={t(memo ? 'memos.edit' : 'memos.new')}
      backTo="/memos"
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {draft.restored && <DraftNotice onDiscard={() => draft.reset(untouched())} />}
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
      {memo && (
        <Button
          kind="plainDestructive"
          icon="trash-outline"
          label={t('memos.delete')}
          onPress={() => remove(memo)}
        />
      )}
    </Page>
  );
}
