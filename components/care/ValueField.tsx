import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { typedAmount, type TypedAmount } from '@/domain/care/amounts';
import type { TypedValue } from '@/domain/care/form';
import type { RecordField } from '@/domain/entities/record';
import type { Problem } from '@/domain/input/parsed';
import { OUNCE_NAMES, symbolOf } from '@/domain/units';
import { useUnits } from '@/lib/kit/text/units';
import { Button } from '../kit/Button';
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

interface ValueFieldProps<Field = RecordField> {
  field: Field;
  value: TypedValue;
  problem?: Problem;
  /** Opens the keypad at once. */
  autoFocus?: boolean;
  onChange(value: TypedValue): void;
}

function AmountField({
  field,
  value,
  problem,
  autoFocus,
  onChange,
}: ValueFieldProps<Extract<RecordField, { range: unknown }>>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const amount = value as TypedAmount;
  const unit = field.kind === 'measure' ? units[field.measure] : undefined;
  const { offer = '', offered } = problem?.values ?? {};
  const aboutOunces = problem?.code === 'care.problems.ounces' && Boolean(amount.ounces);
  return (
    <Column gap="snug">
      <TextField
        label={t(`care.fields.${field.label}`)}
        unit={unit ? symbolOf(unit) : t('care.duration.minuteSymbol')}
        inputMode="decimal"
        selectTextOnFocus
        autoFocus={autoFocus}
        value={amount.text}
        problem={aboutOunces ? undefined : problem}
        onChangeText={(text) => onChange({ ...amount, text })}
      />
      {field.kind === 'measure' && typeof offered === 'number' && (
        <Button
          kind="soft"
          label={t('care.form.useOffer', { offer })}
          onPress={() => onChange(typedAmount(offered, field, units[field.measure]))}
        />
      )}
      {unit === 'lb' && (
        <TextField
          label={t('care.fields.ounces')}
          unit={OUNCE_NAMES[0]}
          inputMode="decimal"
          selectTextOnFocus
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
  const { value, problem, onChange } = props;
  const label = t(`care.fields.${field.label}`);
  if (field.kind === 'flag') return <Toggle label={label} value={value === true} onChange={onChange} />;
  if (field.kind !== 'choice') return <AmountField field={field} {...props} />;
  const options = field.options.map((option) => ({
    value: option,
    label: t(`care.options.${option}`),
    leading: swatchOf(option),
  }));
  return (
    <ChipGroup<TypedValue>
      label={label}
      options={options}
      value={value}
      problem={problem}
      onChange={onChange}
    />
  );
}
