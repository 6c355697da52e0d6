import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWholeWeight, parseAmount, typedAmount, type TypedAmount } from '@/domain/care/amounts';
import type { FormField, TypedValue } from '@/domain/care/form';
import type { Problem } from '@/domain/input/parsed';
import { parseQuantity } from '@/domain/input/quantity';
import { measureText, OUNCE_NAMES, symbolOf } from '@/domain/units';
import { useUnits } from '@/lib/kit/text/units';
import { ChipGroup } from '../kit/Chips';
import { Column } from '../kit/Stacks';
import { TextField } from '../kit/TextField';
import { Toggle } from '../kit/Toggle';

// These depict the thing itself, so they are the same in every theme.
const SWATCHES: Record<string, `#${string}`> = {
  yellow: '#E0B020',
  green: '#5E7F2A',
  brown: '#7A4A21',
  black: '#1B1B18',
  red: '#B3261E',
  white: '#F1EDE0',
};

function swatchOf(option: string): ReactElement | undefined {
  const color = SWATCHES[option];
  return (
    color && (
      <Column
        width="icon"
        height="icon"
        borderRadius="pill"
        borderWidth={1.5}
        borderColor="outline"
        backgroundColor={color}
      />
    )
  );
}

const KEYPAD = { inputMode: 'decimal', selectTextOnFocus: true } as const;

interface ValueFieldProps<Field = FormField> {
  field: Field;
  /** In place of the field's own. */
  label?: string;
  value: TypedValue;
  problem?: Problem;
  /** Opens the keypad at once. */
  autoFocus?: boolean;
  hint?: string;
  onChange(value: TypedValue): void;
}

function MeasureInput({
  field,
  label,
  value,
  problem,
  autoFocus,
  hint,
  onChange,
}: ValueFieldProps<Extract<FormField, { kind: 'measure' }>> & { label: string }): ReactElement {
  const { t } = useTranslation();
  const unit = useUnits()[field.measure];
  const amount = value as TypedAmount;
  const aboutOunces = problem?.code === 'care.problems.ounces' && Boolean(amount.ounces);
  const isOtherUnit = parseQuantity(amount.text, field.measure, unit).value?.unit !== unit;
  const converted = isOtherUnit ? parseAmount(amount, field, unit).value : undefined;

  function takeOffer(text: string): void {
    const { value: stored } = parseAmount({ text }, field, unit);
    onChange(stored === undefined ? { text } : typedAmount(stored, unit));
  }

  return (
    <Column gap="snug">
      <TextField
        {...KEYPAD}
        label={label}
        unit={symbolOf(unit)}
        autoFocus={autoFocus}
        value={amount.text}
        hint={
          converted === undefined ? hint : t('care.form.readAs', { amount: measureText(converted, unit) })
        }
        problem={aboutOunces ? undefined : problem}
        onChangeText={(text) => onChange(isWholeWeight(text) ? { text } : { ...amount, text })}
        onOffer={takeOffer}
      />
      {unit === 'lb' && (
        <TextField
          {...KEYPAD}
          label={t('care.fields.ounces')}
          unit={OUNCE_NAMES[0]}
          value={amount.ounces ?? ''}
          problem={aboutOunces ? problem : undefined}
          onChangeText={(ounces) => onChange({ ...amount, ounces })}
        />
      )}
    </Column>
  );
}

/** The control for one of a record type's own fields. */
export function ValueField({ field, ...props }: ValueFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, problem, hint, onChange } = props;
  const label = props.label ?? t(`care.fields.${field.label}`);
  if (field.kind === 'flag') return <Toggle label={label} value={value === true} onChange={onChange} />;
  if (field.kind === 'measure') return <MeasureInput field={field} {...props} label={label} />;
  if (field.kind === 'words' || field.kind === 'list')
    return (
      <TextField
        label={label}
        value={value as string}
        hint={hint}
        autoCorrect={field.kind === 'list'}
        problem={problem}
        onChangeText={onChange}
      />
    );
  if (field.kind === 'minutes' || field.kind === 'length') {
    return (
      <TextField
        {...KEYPAD}
        label={label}
        unit={t('care.duration.minuteSymbol')}
        autoFocus={props.autoFocus}
        value={(value as TypedAmount).text}
        hint={hint}
        problem={problem}
        onChangeText={(text) => onChange({ text })}
      />
    );
  }
  const options = field.options.map((option) => ({
    value: option,
    label: t(`care.options.${option}`),
    leading: swatchOf(option),
  }));
  return (
    <ChipGroup<TypedValue>
      label={label}
      options={field.isSetting ? [{ value: null, label: t('care.options.off') }, ...options] : options}
      value={value}
      problem={problem}
      onChange={(chosen) =>
        onChange(field.optional && !field.staysChosen && chosen === value ? null : chosen)
      }
    />
  );
}
