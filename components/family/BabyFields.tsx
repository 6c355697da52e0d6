import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SEXES } from '@/domain/entities/baby';
import type { TypedBaby } from '@/domain/family/baby-form';
import type { Problems } from '@/domain/input/parsed';
import { useToday } from '@/lib/kit/live/clock';
import { ChipGroup } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { Card } from '../kit/Stacks';
import { TextField } from '../kit/TextField';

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
        label={t('family.baby.name')}
        value={baby.name}
        problem={problems.name}
        autoCapitalize="words"
        onChangeText={(name) => onChange({ name })}
      />
      <ChipGroup
        label={t('family.baby.sex')}
        options={SEXES.map((sex) => ({ value: sex, label: t(`family.baby.${sex}`) }))}
        value={baby.sex}
        problem={problems.sex}
        onChange={(sex) => onChange({ sex })}
      />
      <DateField
        label={t('family.baby.birthDate')}
        value={baby.birthDate}
        problem={problems.birthDate}
        latest={useToday()}
        onChangeText={(birthDate) => onChange({ birthDate })}
      />
    </Card>
  );
}
