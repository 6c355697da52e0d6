import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  parseRecord,
  typedValue,
  type RecordValues,
  type StoredValues,
  type TypedRecord,
} from '@/domain/care/form';
import { typedMoment } from '@/domain/care/moments';
import { fieldsOf, RECORD_NOTE, recordDefinition, type RecordType } from '@/domain/entities/record';
import { recordName } from '@/lib/care/describe';
import type { Transaction } from '@/lib/core/db/store';
import { currentSession } from '@/lib/core/session/state';
import type { Baby } from '@/lib/family/babies';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { FormPage, type Removal } from '../kit/FormPage';
import { Card } from '../kit/Stacks';
import { TextField } from '../kit/TextField';
import { Toggle } from '../kit/Toggle';
import { ValueField } from './ValueField';
import { WhenFields } from './WhenFields';

export type OpenedValues = StoredValues & { time: string; endTime?: string | null; note?: string };

// A draft holds only what was touched, so an untouched time is fresh at each visit.
type Touched = Partial<TypedRecord> & { withDiaper?: boolean };

interface RecordFormProps<Result> {
  type: RecordType;
  baby: Baby;
  draftKey: string;
  /** What the form opens with. It must not change while the form is open. */
  opened: OpenedValues;
  withDiaper?: boolean;
  /** Opens the keypad for the first field. */
  autoFocus?: boolean;
  above?: ReactNode;
  removal?: Removal;
  /** `withDiaper` is undefined while the switch is untouched. */
  save(tx: Transaction, values: RecordValues, withDiaper: boolean | undefined): Promise<Result>;
  onSaved(result: Result): void;
}

/** The one form behind adding and editing every type of record. */
export function RecordForm<Result>(props: RecordFormProps<Result>): ReactElement {
  const { type, baby, opened } = props;
  const { t } = useTranslation();
  const units = useUnits();
  const { lasts, soils } = recordDefinition(type);
  const fields = fieldsOf(type);
  // A number that was typed in one unit must never come back under another.
  const typedUnits = fields.flatMap(([, field]) => (field.kind === 'measure' ? units[field.measure] : []));
  const draft = useDraft<Touched>(['record', props.draftKey, ...typedUnits].join('.'), () => ({}));
  const { problems, show, clear } = useProblems<string>();
  const saved = useRef(false);

  const blankEnd = { time: '', source: null };
  const typed: TypedRecord = {
    start: typedMoment(opened.time, TWELVE_HOUR_CLOCK),
    end: lasts ? (opened.endTime ? typedMoment(opened.endTime, TWELVE_HOUR_CLOCK) : blankEnd) : undefined,
    note: opened.note ?? '',
    values: {},
    ...draft.values,
  };

  function change(changes: Touched, mended: string[]): void {
    draft.update(changes);
    clear(Object.fromEntries(mended.map((name) => [name, true])));
  }

  async function save(): Promise<void> {
    // The form stays under the thumb while it slides away.
    if (saved.current) return;
    const parsed = parseRecord(
      typed,
      { type, opened, units, birthDate: baby.birthDate },
      currentSession().store.now(),
    );
    if (parsed.problems) return show(parsed.problems);
    const result = await draft.commit((tx) => props.save(tx, parsed.values, draft.values.withDiaper));
    saved.current = true;
    props.onSaved(result);
  }

  return (
    <FormPage
      title={recordName(type)}
      backTo="/timeline"
      restored={draft.restored}
      startOver={() => {
        draft.reset({});
        clear(problems);
      }}
      save={save}
      removal={props.removal}
    >
      {props.above}
      {fields.length > 0 && (
        <Card>
          {fields.map(([name, field], index) => (
            <ValueField
              key={name}
              field={field}
              value={typed.values[name] ?? typedValue(field, opened[name], units)}
              problem={problems[name]}
              autoFocus={props.autoFocus && index === 0 && opened[name] === undefined}
              onChange={(value) =>
                change(
                  { values: { ...typed.values, [name]: value } },
                  recordDefinition(type).sided ? fields.map(([side]) => side) : [name],
                )
              }
            />
          ))}
          {soils && (
            <Toggle
              label={t('care.form.withDiaper')}
              value={draft.values.withDiaper ?? props.withDiaper ?? false}
              onChange={(withDiaper) => draft.update({ withDiaper })}
            />
          )}
        </Card>
      )}
      <WhenFields
        start={typed.start}
        end={typed.end}
        birthDate={baby.birthDate}
        problems={problems}
        onChange={(when) => change(when, when.start ? ['date', 'time', 'endTime'] : ['endTime'])}
      />
      <Card>
        <TextField
          label={t('common.note')}
          multiline
          countUpTo={RECORD_NOTE.max}
          value={typed.note}
          problem={problems.note}
          onChangeText={(note) => change({ note }, ['note'])}
        />
      </Card>
    </FormPage>
  );
}
