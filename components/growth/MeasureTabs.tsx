import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GROWTH_MEASURES, type GrowthMeasure } from '@/domain/growth/measurements';
import { Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

interface MeasureTabsProps {
  value: GrowthMeasure;
  onChange(measure: GrowthMeasure): void;
}

export function MeasureTabs({ value, onChange }: MeasureTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="tablist" flexWrap="wrap" backgroundColor="accentWash" borderRadius="card">
      {GROWTH_MEASURES.map((measure) => (
        <Tappable
          key={measure}
          role="tab"
          label={t(`growth.measure.${measure}.tab`)}
          selected={measure === value}
          onPress={() => onChange(measure)}
          flexGrow={1}
          alignItems="center"
          justifyContent="center"
          paddingHorizontal="snug"
          borderRadius="card"
          backgroundColor={measure === value ? 'accent' : undefined}
        >
          <Text bold color={measure === value ? 'onAccent' : 'accent'}>
            {t(`growth.measure.${measure}.tab`)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
