import { z } from 'zod';
import { numberField, type Range } from '../entities/fields';
import { METRIC, SCALES, type Measure } from '../units';

interface Described<Kind, Label, Value> {
  kind: Kind;
  /** A key under `care.fields` in the app's text. */
  label: Label;
  /** The stored value's rule, on the phone and the server alike. */
  schema: z.ZodType<Value>;
}

export type MeasureField<Label = string> = Described<'measure', Label, number> & {
  measure: Measure;
  range: Range;
};
export type MinutesField<Label = string> = Described<'minutes', Label, number> & { range: Range };
export type ChoiceField<Label = string, Option = string> = Described<'choice', Label, Option> & {
  options: readonly Option[];
};
export type FlagField<Label = string> = Described<'flag', Label, boolean>;
export type Field = MeasureField | MinutesField | ChoiceField | FlagField;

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
