import { z } from 'zod';
import { instantField, numberField, optional, textField, type Range } from '../entities/fields';
import type { TextLimit } from '../input/text';
import { METRIC, rounded, SCALES, type Measure } from '../units';

interface Described<Kind, Label, Value> {
  kind: Kind;
  /** A key under `care.fields` in the app's text. */
  label: Label;
  /** The stored value's rule, on the phone and the server alike. */
  schema: z.ZodType<Value>;
  /** It steers the app and says nothing of the baby, so no line or export has it. */
  isSetting?: boolean;
}

export type MeasureField<Label = string> = Described<'measure', Label, number> & {
  measure: Measure;
  range: Range;
  /** It takes tenths of a unit that is otherwise whole. */
  tenths?: boolean;
};
export type MinutesField<Label = string> = Described<'minutes', Label, number> & { range: Range };
export type ChoiceField<Label = string, Option = string | null> = Described<'choice', Label, Option> & {
  options: readonly NonNullable<Option>[];
  /** It may be left unsaid. */
  optional?: boolean;
  /** A second tap does not take the choice back, although it is optional. */
  staysChosen?: boolean;
};
export type FlagField<Label = string> = Described<'flag', Label, boolean>;
export type WordsField<Label = string> = Described<'words', Label, string> & { limit: TextLimit };
export type ListField<Label = string> = Described<'list', Label, string[]> & {
  limit: TextLimit;
  most: number;
};
export type LengthField = Described<'length', 'length', string | null> & { range: Range };
export type Field =
  MeasureField | MinutesField | ChoiceField | FlagField | WordsField | ListField | LengthField;

/** Stored metric, and typed in the user's unit. */
export function measured<const Label>(label: Label, measure: Measure, range: Range): MeasureField<Label> {
  const schema = SCALES[METRIC[measure]].storedDecimals === 0 ? numberField(range).int() : numberField(range);
  return { kind: 'measure', label, measure, range, schema };
}

/** Stored in seconds, and typed in minutes. */
export function minutes<const Label>(label: Label, range: Range): MinutesField<Label> {
  return { kind: 'minutes', label, range, schema: numberField(range).int() };
}

export function choice<const Label, Option extends string>(
  label: Label,
  options: readonly Option[],
): ChoiceField<Label, Option> {
  return { kind: 'choice', label, options, schema: z.enum(options) };
}

export function flag<const Label>(label: Label): FlagField<Label> {
  return { kind: 'flag', label, schema: z.boolean() };
}

export function inTenths<Label>(field: MeasureField<Label>): MeasureField<Label> {
  const schema = numberField(field.range).refine((value) => rounded(value, 1) === value, 'must be in tenths');
  return { ...field, tenths: true, schema };
}

/** An amount that counts as 0 when it is left out. */
export function orZero<Amount extends MeasureField | MinutesField>(field: Amount): Amount {
  return { ...field, schema: optional(field.schema, 0) };
}

export function optionalChoice<const Label, Option extends string>(
  label: Label,
  options: readonly Option[],
): ChoiceField<Label, Option | null> {
  return { kind: 'choice', label, options, optional: true, schema: optional(z.enum(options), null) };
}

export function words<const Label>(label: Label, limit: TextLimit): WordsField<Label> {
  const schema = limit.min === 0 ? optional(textField(limit), '') : textField(limit);
  return { kind: 'words', label, limit, schema };
}

/** Up to `most` names, typed with commas between them. */
export function list<const Label>(label: Label, limit: TextLimit, most: number): ListField<Label> {
  const schema = z
    .array(textField(limit))
    .max(most)
    .nullish()
    .transform((names) => names ?? []);
  return { kind: 'list', label, limit, most, schema };
}

/** Stored as the record's `endTime`, typed in minutes, and optional. The range is in seconds. */
export function length(range: Range): LengthField {
  return { kind: 'length', label: 'length', range, schema: optional(instantField, null) };
}
