import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import { LEDGER_CATEGORIES, LEDGER_KINDS, LEDGER_NOTE } from '@/domain/entities/ledger';
import { blankLedger, parseLedger, typedLedger, type TypedLedger } from '@/domain/ledger/form';
import { monthOf } from '@/domain/ledger/month';
import { createEntry, editEntry } from '@/lib/core/db/edits';
import { newOrderedId } from '@/lib/core/device/ids';
import { useFamily, useSession } from '@/lib/core/session/state';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { deleteWithUndo } from '@/lib/kit/forms/deleting';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { useToday } from '@/lib/kit/live/clock';
import { formatDate, THOUSANDS_MARK } from '@/lib/kit/text/format';
import { passLedgerGate } from '@/lib/ledger/ledger';
import { ChipGroup } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { FormPage } from '../kit/FormPage';
import { OtherVersion } from '../kit/OtherVersion';
import { Card } from '../kit/Stacks';
import { TextField } from '../kit/TextField';

interface LedgerFormProps {
  /** The month that a new entry was begun from. */
  from?: CalendarDate;
  /** Without it the form adds one. */
  entry?: Entry<'ledger'>;
}

export function LedgerForm({ from, entry }: LedgerFormProps): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const { store } = useSession();
  const familyId = useFamily().id;
  const today = useToday();
  const [id] = useState(() => entry?.id ?? newOrderedId());
  const draft = useDraft<TypedLedger, Entry<'ledger'>>({
    key: `ledger.${entry?.id ?? 'new'}`,
    href: entry ? `/ledger/edit/${id}` : '/ledger/new',
    entry,
    typed: (stored) => (stored ? typedLedger(stored) : blankLedger(from ?? monthOf(today), today)),
    contentFields: ['amount', 'note'],
    dateField: 'date',
  });
  const { values: typed, opened, problems, update: change } = draft;
  const [saved, setSaved] = useState(false);

  async function save(): Promise<void> {
    // A second tap while the form slides away would count this entry against the month's limit.
    if (saved) return;
    const { values, problems: found } = parseLedger(typed, today, opened?.date, THOUSANDS_MARK);
    if (found) return draft.refuse(found);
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

  async function remove(): Promise<void> {
    if (!(await confirmDestroying(t('ledger.form.confirmDelete')))) return;
    await deleteWithUndo('ledger', [id], t('ledger.form.deleted'));
    exit.back('/ledger');
  }

  return (
    <FormPage
      title={t(entry ? 'ledger.form.editTitle' : 'ledger.form.newTitle')}
      backTo="/ledger"
      draft={draft}
      dated={{ date: typed.date, change: (date) => change({ date }) }}
      save={save}
      removal={entry && { label: t('ledger.form.delete'), run: remove }}
    >
      <Card gap="cozy">
        <ChipGroup
          label={t('ledger.form.kind')}
          options={LEDGER_KINDS.map((value) => ({ value, label: t(`ledger.totals.${value}`) }))}
          value={typed.kind}
          onChange={(kind) => change({ kind })}
        />
        <OtherVersion draft={draft} fields={['kind']} show={({ kind }) => t(`ledger.totals.${kind}`, kind)} />
        <TextField
          label={t('ledger.form.amount')}
          inputMode="decimal"
          autoFocus={!entry}
          value={typed.amount}
          problem={problems.amount}
          onChangeText={(amount) => change({ amount })}
        />
        <OtherVersion draft={draft} fields={['amount']} />
        <ChipGroup
          label={t('ledger.form.category')}
          options={LEDGER_CATEGORIES.map((value) => ({ value, label: t(`ledger.category.${value}`) }))}
          value={typed.category}
          problem={problems.category}
          onChange={(category) => change({ category })}
        />
        <OtherVersion
          draft={draft}
          fields={['category']}
          show={({ category }) => category && t(`ledger.category.${category}`, category)}
        />
        <DateField
          latest={today}
          value={typed.date}
          problem={problems.date}
          onChangeText={(date) => change({ date })}
        />
        <OtherVersion draft={draft} fields={['date']} show={({ date }) => formatDate(date)} />
        <TextField
          label={t('common.note')}
          multiline
          countUpTo={LEDGER_NOTE.max}
          value={typed.note}
          problem={problems.note}
          onChangeText={(note) => change({ note })}
        />
        <OtherVersion draft={draft} fields={['note']} joins />
      </Card>
    </FormPage>
  );
}
