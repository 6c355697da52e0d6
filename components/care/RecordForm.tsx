import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf, MINUTE_MS } from '@/domain/calendar';
import {
  isAsked,
  parseRecord,
  typedValue,
  valueOf,
  type RecordValues,
  type StoredValues,
  type TypedRecord,
  type TypedValue,
} from '@/domain/care/form';
import { mendedFields, typedMoment, type When } from '@/domain/care/moments';
import { fieldsOf, RECORD_NOTE, recordDefinition, type RecordType } from '@/domain/entities/record';
import type { Units } from '@/domain/units';
import { confirmTimes } from '@/lib/care/actions';
import { describeRecord, recordName } from '@/lib/care/describe';
import type { CareRecord } from '@/lib/care/queries';
import type { Transaction } from '@/lib/core/db/store';
import { currentSession } from '@/lib/core/session/state';
import { useBaby, useHasBaby } from '@/lib/family/babies';
import { useDraft, type FormDraft } from '@/lib/kit/forms/drafts';
import { useNow } from '@/lib/kit/live/clock';
import { formatDate, formatTime, TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { FormBaby } from '../family/FormBaby';
import { FormPage, type Removal } from '../kit/FormPage';
import { OtherVersion } from '../kit/OtherVersion';
import { Card, Column } from '../kit/Stacks';
import { TextField } from '../kit/TextField';
import { Toggle } from '../kit/Toggle';
import { SameForAllSites } from './SameForAllSites';
import { ValueField } from './ValueField';
import { WhenFields } from './WhenFields';

type StartingValues = StoredValues & { time?: string; endTime?: string | null; note?: string };

/** The type's own fields are beside these, by their names. */
export type RecordDraft = Omit<TypedRecord, 'values'> & {
  babyId: string;
  withDiaper: boolean;
  [field: string]: unknown;
};

/** What the form saves besides the record's values. */
export interface Saving {
  babyId: string;
  /** Undefined while the switch is untouched. */
  withDiaper: boolean | undefined;
  /** The edited record as the user knows it. */
  opened: CareRecord | undefined;
}

interface RecordFormProps<Result> {
  type: RecordType;
  babyId: string;
  draftKey: string;
  /** The record to edit, as it is now. */
  record?: CareRecord;
  /** What a new record starts from. Without a time, its times follow the clock. */
  starting?: StartingValues;
  withDiaper?: boolean;
  /** Opens the keypad for the first field. */
  autoFocus?: boolean;
  above?: ReactNode | ((draft: FormDraft<RecordDraft>) => ReactNode);
  removal?: Removal;
  save(tx: Transaction, values: RecordValues, saving: Saving): Promise<Result>;
  onSaved(result: Result, saving: Saving): void;
}

function typedFields(
  type: RecordType,
  stored: StartingValues,
  units: Units,
  now: number,
): Omit<TypedRecord, 'values'> {
  const endTime = stored.time ? stored.endTime : now;
  const end = endTime ? typedMoment(endTime, TWELVE_HOUR_CLOCK) : { time: '', source: null };
  return {
    ...Object.fromEntries(
      fieldsOf(type).map(([name, field]) => [name, typedValue(field, valueOf(name, field, stored), units)]),
    ),
    start: typedMoment(stored.time ?? now, TWELVE_HOUR_CLOCK),
    end: recordDefinition(type).lasts ? end : undefined,
    note: stored.note ?? '',
  };
}

/** The one form behind adding and editing every type of record. */
export function RecordForm<Result>(props: RecordFormProps<Result>): ReactElement {
  const { type, babyId, record, starting = {}, withDiaper = false } = props;
  const { t } = useTranslation();
  const units = useUnits();
  const { lasts, soils, sided } = recordDefinition(type);
  // A sleep shows its length up to this very moment.
  const clock = useNow(lasts && !record ? 1000 : MINUTE_MS);
  // A time that moved on just after it was tapped would lose its selection, and the typed digits would join it.
  const [tappedAt, setTappedAt] = useState(0);
  const now = Math.abs(clock - tappedAt) <= MINUTE_MS ? tappedAt : clock;
  const fields = fieldsOf(type);
  const amounts = fields.flatMap(([name, field]) => ('range' in field ? name : []));
  // A number that was typed in one unit must never come back under another.
  const typedUnits = fields.flatMap(([, field]) => (field.kind === 'measure' ? units[field.measure] : []));
  const draft = useDraft<RecordDraft, CareRecord>({
    key: ['record', props.draftKey, ...typedUnits].join('.'),
    href: record ? `/record/edit/${record.id}` : `/record/new/${type}`,
    babyId: record ? undefined : babyId,
    entry: record,
    typed: (entry) => ({
      ...typedFields(type, entry ?? starting, units, now),
      babyId: entry?.babyId ?? babyId,
      withDiaper,
    }),
    contentFields: [
      'note',
      'end',
      ...amounts,
      ...fields.flatMap(([name, field]) => ('limit' in field ? name : [])),
    ],
  });
  const { values: typed, problems } = draft;
  const { birthDate } = useBaby(typed.babyId);
  const hasBaby = useHasBaby(typed.babyId);
  const saved = useRef(false);
  const describeTheirs = (): string | undefined => record && describeRecord(record, units);

  const changeWhen = (when: Partial<When>): void =>
    draft.update(when, mendedFields(typed, { ...typed, ...when }));

  async function save(): Promise<void> {
    // The form stays under the thumb while it slides away.
    if (saved.current) return;
    const moment = currentSession().store.now();
    const stored = draft.opened ?? starting;
    const { start, end, note } = { ...typedFields(type, stored, units, moment), ...draft.touched };
    const parsed = parseRecord(
      { start, end, note, values: draft.touched as TypedRecord['values'] },
      { type, opened: stored, units, birthDate, moved: typed.babyId !== babyId },
      moment,
    );
    if (parsed.problems) return draft.refuse(parsed.problems);
    if (!(await confirmTimes(typed.babyId, parsed.values, draft.opened))) return;
    const saving = { babyId: typed.babyId, withDiaper: draft.touched.withDiaper, opened: draft.opened };
    const result = await draft.commit((tx) => props.save(tx, parsed.values, saving));
    saved.current = true;
    props.onSaved(result, saving);
  }

  return (
    <FormPage
      title={recordName(type)}
      backTo="/timeline"
      draft={draft}
      dated={{
        date: typed.start.date,
        change: (date) => changeWhen({ start: { ...typed.start, date, settled: 'date' } }),
      }}
      save={save}
      saveDisabled={!hasBaby}
      removal={props.removal}
    >
      <FormBaby draft={draft} />
      {typeof props.above === 'function' ? props.above(draft) : props.above}
      {fields.length > 0 && (
        <Card>
          {fields
            .filter(([name]) => isAsked(type, name, typed))
            .map(([name, field], index) => (
              <Column key={name} gap="snug">
                <ValueField
                  field={field}
                  value={typed[name] as TypedValue}
                  problem={problems[name]}
                  autoFocus={props.autoFocus && index === 0 && starting[name] === undefined}
                  onChange={(value) => draft.update({ [name]: value }, sided ? amounts : [])}
                />
                {type === 'jaundice' && <SameForAllSites typed={typed} site={name} onChange={draft.update} />}
                <OtherVersion draft={draft} fields={[name]} show={describeTheirs} />
              </Column>
            ))}
          {soils && (
            <Toggle
              label={t('care.form.withDiaper')}
              value={typed.withDiaper}
              onChange={(wanted) => draft.update({ withDiaper: wanted })}
            />
          )}
        </Card>
      )}
      <WhenFields
        start={typed.start}
        end={typed.end}
        isNew={!record && !starting.time}
        birthDate={birthDate}
        onFocus={() => setTappedAt(now)}
        problems={problems}
        onChange={changeWhen}
      >
        <OtherVersion
          draft={draft}
          fields={['start']}
          show={() => record && `${formatDate(localDateOf(record.time))}, ${formatTime(record.time)}`}
        />
        <OtherVersion draft={draft} fields={['end']} show={describeTheirs} />
      </WhenFields>
      <Card>
        <TextField
          label={t('common.note')}
          multiline
          countUpTo={RECORD_NOTE.max}
          value={typed.note}
          problem={problems.note}
          onChangeText={(note) => draft.update({ note })}
        />
        <OtherVersion draft={draft} fields={['note']} joins />
      </Card>
    </FormPage>
  );
}
