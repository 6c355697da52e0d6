import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf, MINUTE_MS } from '@/domain/calendar';
import {
  formFields,
  parseRecord,
  savedType,
  typedValues,
  type RecordValues,
  type StoredValues,
  type TypedRecord,
} from '@/domain/care/form';
import { mendedFields, typedMoment, type When } from '@/domain/care/moments';
import { RECORD_NOTE, recordDefinition, type RecordType } from '@/domain/entities/record';
import type { Units } from '@/domain/units';
import { confirmTimes } from '@/lib/care/actions';
import { describeRecord, recordName } from '@/lib/care/describe';
import { useSiblings } from '@/lib/care/hooks';
import type { CareRecord } from '@/lib/care/queries';
import { useIsTimelineNeeded } from '@/lib/care/timeline';
import type { Transaction } from '@/lib/core/db/store';
import { yieldToScreen } from '@/lib/core/device/yield-to-screen';
import { currentSession } from '@/lib/core/session/state';
import { useBaby, useHasBaby, type Baby } from '@/lib/family/babies';
import { useDraft, type FormDraft } from '@/lib/kit/forms/drafts';
import { useNow } from '@/lib/kit/live/clock';
import { formatDate, formatTime, TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { askForPermission } from '@/lib/reminders/permission';
import { FormBaby } from '../family/FormBaby';
import { FormPage, type Removal } from '../kit/FormPage';
import { OtherVersion } from '../kit/OtherVersion';
import { Card } from '../kit/Stacks';
import { TextField } from '../kit/TextField';
import { AlsoFor } from './AlsoFor';
import { RecordFields, type RecordDraft } from './RecordFields';
import { WhenFields } from './WhenFields';

type StartingValues = StoredValues & { time?: string; endTime?: string | null; note?: string };

/** What the form saves besides the record's values. */
export interface Saving {
  type: RecordType;
  babyId: string;
  /** Those who get a new record of their own with the same values. */
  siblings: Baby[];
  /** Undefined while the switch is untouched. */
  withDiaper: boolean | undefined;
  /** The edited record as the user knows it. */
  opened: CareRecord | undefined;
}

interface RecordFormProps<Result> {
  type: RecordType;
  babyId: string;
  draftKey: string;
  /** The way back to a new record's form, where its type does not tell it. */
  href?: string;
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
    ...typedValues(type, stored, units),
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
  const { lasts, forSiblings } = recordDefinition(type);
  // A sleep shows its length up to this very moment.
  const clock = useNow(lasts && !record ? 1000 : MINUTE_MS);
  // A time that moved on just after it was tapped would lose its selection, and the typed digits would join it.
  const [tappedAt, setTappedAt] = useState(0);
  const now = Math.abs(clock - tappedAt) <= MINUTE_MS ? tappedAt : clock;
  const fields = formFields(type);
  // A number that was typed in one unit must never come back under another. A total has its sides' unit.
  const typedUnits = fields.flatMap(([, field]) =>
    field.kind === 'measure' && field.label !== 'either' ? units[field.measure] : [],
  );
  const draft = useDraft<RecordDraft, CareRecord>({
    key: ['record', props.draftKey, ...typedUnits].join('.'),
    href: record ? `/record/edit/${record.id}` : (props.href ?? `/record/new/${type}`),
    babyId: record ? undefined : babyId,
    entry: record,
    typed: (entry) => ({
      ...typedFields(type, entry ?? starting, units, now),
      babyId: entry?.babyId ?? babyId,
      alsoFor: [],
      withDiaper,
    }),
    contentFields: [
      'note',
      'end',
      ...fields.flatMap(([name, field]) => ('range' in field || 'limit' in field ? name : [])),
    ],
  });
  const { values: typed, problems } = draft;
  const chosenType = savedType(type, typed);
  const siblings = useSiblings(typed.babyId, typed.alsoFor);
  // The time must fit the youngest.
  const birthDate = [useBaby(typed.babyId), ...siblings]
    .map((baby) => baby.birthDate)
    .sort()
    .at(-1)!;
  const hasBaby = useHasBaby(typed.babyId);
  const isNew = !record && !starting.time;
  const saved = useRef(false);
  const describeTheirs = (): string | undefined => record && describeRecord(record, units);
  useEffect(() => void yieldToScreen().then(() => useIsTimelineNeeded.setState(true)), []);

  const changeWhen = (when: Partial<When>): void =>
    draft.update(when, mendedFields(typed, { ...typed, ...when }));

  async function confirmSleep(values: RecordValues): Promise<boolean> {
    if (!(await confirmTimes(typed.babyId, values, { opened: draft.opened }))) return false;
    for (const { id, name } of siblings) if (!(await confirmTimes(id, values, { name }))) return false;
    return true;
  }

  async function save(): Promise<void> {
    // The form stays under the thumb while it slides away.
    if (saved.current) return;
    const moment = currentSession().store.now();
    const stored = draft.opened ?? starting;
    const { start, end, note } = { ...typedFields(type, stored, units, moment), ...draft.touched };
    const parsed = parseRecord(
      { start, end, note, values: draft.touched as TypedRecord['values'] },
      { type: chosenType, opened: stored, units, birthDate, moved: typed.babyId !== babyId },
      moment,
    );
    if (parsed.problems) return draft.refuse(parsed.problems);
    if (lasts && !(await confirmSleep(parsed.values))) return;
    const saving = {
      type: chosenType,
      babyId: typed.babyId,
      siblings,
      withDiaper: draft.touched.withDiaper,
      opened: draft.opened,
    };
    const result = await draft.commit((tx) => props.save(tx, parsed.values, saving));
    saved.current = true;
    props.onSaved(result, saving);
    if (parsed.values.remind) void askForPermission();
  }

  return (
    <FormPage
      title={recordName(chosenType)}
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
      {forSiblings && isNew && hasBaby ? <AlsoFor draft={draft} /> : <FormBaby draft={draft} />}
      {typeof props.above === 'function' ? props.above(draft) : props.above}
      <RecordFields
        type={chosenType}
        draft={draft}
        autoFocus={props.autoFocus && starting[fields[0]?.[0] ?? ''] === undefined}
        describeTheirs={describeTheirs}
      />
      <WhenFields
        start={typed.start}
        end={typed.end}
        isNew={isNew}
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
