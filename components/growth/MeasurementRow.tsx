import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measurement } from '@/domain/growth/measurements';
import { describeMeasurement, type Curve } from '@/lib/growth/describe';
import { LinkRow } from '../kit/LinkRow';

export function MeasurementRow({
  curve,
  measurement,
}: {
  curve: Curve;
  measurement: Measurement;
}): ReactElement {
  const { t } = useTranslation();
  const words = describeMeasurement(curve, measurement);
  return (
    <LinkRow
      title={t('growth.ranked', words)}
      detail={t('growth.when', words)}
      onPress={() => router.push(`/record/edit/${measurement.id}`)}
    />
  );
}
