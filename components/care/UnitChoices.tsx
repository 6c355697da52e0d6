import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { symbolOf, UNIT_CHOICES, type Measure, type Unit } from '@/domain/units';
import { attempt } from '@/lib/kit/feedback/actions';
import { unitsChoice, useUnits } from '@/lib/kit/text/units';
import { ChipGroup } from '../kit/Chips';
import { Column } from '../kit/Stacks';

const MEASURES = Object.keys(UNIT_CHOICES) as Measure[];

export function UnitChoices(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Column gap="snug">
      {MEASURES.map((measure) => (
        <ChipGroup<Unit>
          key={measure}
          label={t(`care.units.${measure}`)}
          value={units[measure]}
          options={UNIT_CHOICES[measure].map((unit) => ({
            value: unit,
            label: unit === 'lb' ? t('care.units.poundsAndOunces') : symbolOf(unit),
          }))}
          onChange={(unit) => attempt(() => unitsChoice.set({ ...units, [measure]: unit }))}
        />
      ))}
    </Column>
  );
}
