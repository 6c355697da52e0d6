import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TypedBaby } from '@/domain/baby-form';
import { SEXES } from '@/domain/entities/baby';
import type { Problems } from '@/domain/input/parsed';
import { useToday } from '@/lib/clock';
import { ChipGroup } from '../Chips';
import { DateField } from '../DateField';
import { Card } from '../Stacks';
import { TextField } from '../TextField';

interface BabyFieldsProps {
  baby: TypedBaby;
  problems: Problems<keyof TypedBaby>;
  onChange(changes: Partial<TypedBaby>): void;
}

export function BabyFields({ baby, problems, onChange }: BabyFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="cozy">
      <TextField
        label={t('account.baby.name')}
        value={baby.name}
        problem={problems.name}
        autoCapitalize="words"
        onChangeText={(name) => onChange({ name })}
      />
      <ChipGroup
        label={t('account.baby.sex')}
        options={SEXES.map((sex) => ({ value: sex, label: t(`account.baby.${sex}`) }))}
        value={baby.sex}
        problem={problems.sex}
        onChange={(sex) => onChange({ sex })}
      />
      <DateField
        label={t('account.baby.birthDate')}
        value={baby.birthDate}
        problem={problems.birthDate}
        latest={useToday()}
        onChangeText={(birthDate) => onChange({ birthDate })}
      />
    </Card>
  );
}
