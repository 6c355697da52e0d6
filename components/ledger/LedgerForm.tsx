import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/entities';
import { LEDGER_CATEGORIES, LEDGER_KINDS, LEDGER_NOTE } from '@/domain/entities/ledger';
import { parseLedger, type TypedLedger } from '@/domain/ledger/form';
import { monthOf } from '@/domain/ledger/month';
import { createEntry, deleteEntry, editEntry } from '@/lib/core/db/edits';
import { newId } from '@/lib/core/device/ids';
import { useFamily, useSession } from '@/lib/core/session/state';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { showSnackbar, offerUndo } from '@/lib/kit/feedback/snackbar';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { useExit } from '@/lib/kit/forms/navigation';
import { useToday } from '@/lib/kit/live/clock';
import { passLedgerGate } from '@/lib/ledger/ledger';
import { ChipGroup } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { FormPage } from '../kit/FormPage';
import { Card } from '../kit/Stacks';
import { TextField } from '../kit/TextField';

interface LedgerFormProps {
  initial: TypedLedger;
  /** Without it the form adds one. */
  entry?: Entry<'ledger'>;
}

export function LedgerForm({ initial, entry }: LedgerFormProps): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const { store } = useSession();
  const familyId = useFamily().id;
  const today = useToday();
  const [id] = useState(() => entry?.id ?? newId());
  // The draft keeps the entry as it was when typing began, so that only what was changed is saved over it.
  const untouched = { ...initial, opened: entry };
  const draft = useDraft(`ledger.${entry?.id ?? 'new'}`, () => untouched);
  const { problems, show, clear } = useProblems<keyof TypedLedger>();
  const [saved, setSaved] = useState(false);
  const { opened, ...typed } = draft.values;

  function change(changes: Partial<TypedLedger>): void {
    draft.update(changes);
    clear(changes);
  }

  async function save(): Promise<void> {
    // A second tap while the form slides away would count this entry against the month's limit.
    if (saved) return;
    const { values, problems: found } = parseLedger(typed, today, opened?.date);
    if (found) return show(found);
    const month = monthOf(values.date);
    const joinsMonth = !entry || monthOf(entry.date) !== month;
    if (joinsMonth && !(await passLedgerGate(store, month))) return;
    await draft.commit((tx) =>
      opened
        ? editEntry(tx, 'ledger', opened, values)
        : createEntry(tx, 'ledger', id, { ...values, familyId }),
    );
    setSaved(true);
    showSnackbar({ message: t('ledger.form.saved') });
    exit.to({ pathname: '/ledger', params: { month } });
  }

  async function remove(deleted: Entry<'ledger'>): Promise<void> {
    if (!(await confirmDestroying(t('ledger.form.confirmDelete')))) return;
    await draft.commit((tx) => deleteEntry(tx, 'ledger', id));
    offerUndo(t('ledger.form.deleted'), (tx) => editEntry(tx, 'ledger', deleted));
    exit.back('/ledger');
  }

  return (
    <FormPage
      title={t(entry ? 'ledger.form.editTitle' : 'ledger.form.newTitle')}
      backTo="/ledger"
      restored={draft.restored}
      startOver={() => {
        draft.reset(untouched);
        clear(initial);
      }}
      save={save}
      removal={entry && { label: t('ledger.form.delete'), run: () => remove(entry) }}
    >
      <Card gap="cozy">
        <ChipGroup
          label={t('ledger.form.kind')}
          options={LEDGER_KINDS.map((value) => ({ value, label: t(`ledger.totals.${value}`) }))}
          value={typed.kind}
          onChange={(kind) => change({ kind })}
        />
        <TextField
          label={t('ledger.form.amount')}
          inputMode="decimal"
          autoFocus={!entry}
          value={typed.amount}
          problem={problems.amount}
          onChangeText={(amount) => change({ amount })}
        />
        <ChipGroup
          label={t('ledger.form.category')}
          options={LEDGER_CATEGORIES.map((value) => ({ value, label: t(`ledger.category.${value}`) }))}
          value={typed.category}
          problem={problems.category}
          onChange={(category) => change({ category })}
        />
        <DateField
          latest={today}
          value={typed.date}
          problem={problems.date}
          onChangeText={(date) => change({ date })}
        />
        <TextField
          label={t('common.note')}
          multiline
          countUpTo={LEDGER_NOTE.max}
          value={typed.note}
          problem={problems.note}
          onChangeText={(note) => change({ note })}
        />
      </Card>
    </FormPage>
  );
}
