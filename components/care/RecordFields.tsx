import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAmount, type TypedAmount } from '@/domain/care/amounts';
import type { Dose } from '@/domain/care/doses';
import type { MeasureField } from '@/domain/care/fields';
import { formFields, isAsked, type FormField, type TypedRecord, type TypedValue } from '@/domain/care/form';
import { parseStart } from '@/domain/care/moments';
import { recordDefinition, type RecordType } from '@/domain/entities/record';
import { useBaby } from '@/lib/family/babies';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { useNow } from '@/lib/kit/live/clock';
import { useUnits } from '@/lib/kit/text/units';
import { OtherVersion } from '../kit/OtherVersion';
import { Card, Column } from '../kit/Stacks';
import { Toggle } from '../kit/Toggle';
import { FeverLine } from './FeverLine';
import { KnownNames } from './KnownNames';
import { MedicineName } from './MedicineName';
import { SameForAllSites } from './SameForAllSites';
import { ValueField } from './ValueField';

/** The type's own fields are beside these, by their names. */
export type RecordDraft = Omit<TypedRecord, 'values'> & {
  babyId: string;
  /** The ids of the siblings who get the same record. */
  alsoFor: string[];
  withDiaper: boolean;
  [field: string]: unknown;
};

function TypedFever({ field, typed }: { field: MeasureField; typed: RecordDraft }): ReactElement | null {
  const { id: babyId, birthDate } = useBaby(typed.babyId);
  const celsius = parseAmount(typed.celsius as TypedAmount, field, useUnits().temperature).value;
  const time = parseStart(typed.start, birthDate, useNow()).time.value;
  return celsius && time ? <FeverLine reading={{ babyId, celsius, time }} /> : null;
}

interface RecordFieldsProps {
  type: RecordType;
  draft: FormDraft<RecordDraft>;
  /** Opens the keypad for the first field. */
  autoFocus?: boolean;
}

/** A field, with whatever helps to fill it in. */
function Asked({
  type,
  draft,
  autoFocus,
  name,
  field,
}: RecordFieldsProps & { name: string; field: FormField }): ReactElement {
  const { t } = useTranslation();
  const { values: typed, update } = draft;
  const { label, kind } = field;
  const input = {
    field,
    autoFocus,
    value: typed[name] as TypedValue,
    problem: draft.problems[name],
    hint:
      label === 'either' || label === 'foods' || label === 'length' ? t(`care.hints.${label}`) : undefined,
  };
  // A problem of the sides stands under one of them, and any of them can mend it.
  const { sided, fields } = recordDefinition(type);
  const change = (value: TypedValue): void => update({ [name]: value }, sided ? Object.keys(fields) : []);

  if (type === 'medicine' && label === 'name' && !draft.opened)
    return (
      <MedicineName
        {...input}
        isAgain={draft.untouched.name !== ''}
        typed={typed as RecordDraft & Dose}
        onChange={update}
      />
    );
  return (
    <>
      <ValueField {...input} onChange={change} />
      {(label === 'name' || kind === 'list') && (
        <KnownNames
          babyId={typed.babyId}
          type={type}
          typed={String(input.value)}
          isList={kind === 'list'}
          onChange={change}
        />
      )}
      {label === 'temperature' && <TypedFever field={field} typed={typed} />}
      {type === 'jaundice' && <SameForAllSites typed={typed} site={name} onChange={update} />}
    </>
  );
}

/** The card of a type's own fields. */
export function RecordFields({
  type,
  draft,
  autoFocus,
  describeTheirs,
}: RecordFieldsProps & { describeTheirs(): string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const fields = formFields(type).filter(([name]) => isAsked(type, name, draft.values));
  if (fields.length === 0) return null;
  return (
    <Card>
      {fields.map(([name, field], index) => (
        <Column key={name} gap="snug">
          <Asked type={type} draft={draft} name={name} field={field} autoFocus={autoFocus && index === 0} />
          <OtherVersion draft={draft} fields={[name]} show={describeTheirs} />
        </Column>
      ))}
      {recordDefinition(type).soils && (
        <Toggle
          label={t('care.form.withDiaper')}
          value={draft.values.withDiaper}
          onChange={(withDiaper) => draft.update({ withDiaper })}
        />
      )}
    </Card>
  );
}
