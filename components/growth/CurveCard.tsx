import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { curveAgeOn, type Measurement } from '@/domain/growth/measurements';
import { CHART_SPANS, spanFor, type ChartSpan } from '@/domain/growth/spans';
import {
  chartCaption,
  describeCorrection,
  describeMeasurement,
  mayNeedDueDate,
  type Curve,
} from '@/lib/growth/describe';
import { readMeasurements } from '@/lib/growth/queries';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { Button, IconButton } from '../kit/Button';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { GrowthChart } from './GrowthChart';

/** The latest value with its percentile, over the chart and its range. */
export function CurveCard({ curve, latest }: { curve: Curve; latest: Measurement }): ReactElement {
  const { t } = useTranslation();
  const { baby, measure } = curve;
  const today = useToday();
  const [chosen, choose] = useState<ChartSpan>();
  const span = chosen ?? spanFor(curveAgeOn(baby, today));
  const [narrower, wider] = [-1, 1].map((step) => CHART_SPANS[CHART_SPANS.indexOf(span) + step]);
  const measurements = useStored(['record'], ['growth', baby, measure, span], (db) =>
    readMeasurements(db, baby, measure, span),
  );
  const words = describeMeasurement(curve, latest);
  const correction = describeCorrection(baby);
  // In the weeks before the due date an empty chart would only push the weighings off the screen.
  const hasReachedCurves = !correction || latest.ageDays >= 0;

  return (
    <Card gap="tight">
      <Column accessible>
        <Text size="small" color="quiet">
          {t(correction ? 'growth.latestCorrected' : 'growth.latest', words)}
        </Text>
        <Row justifyContent="space-between" flexWrap="wrap" columnGap="snug">
          <Text size="page" bold>
            {words.value}
          </Text>
          <Text size="lead" bold color="accent">
            {words.rank}
          </Text>
        </Row>
        <Text size="small" color="quiet">
          {words.meaning}
        </Text>
      </Column>
      {mayNeedDueDate(curve, latest) && (
        <Button
          kind="plain"
          label={t('growth.addDueDate')}
          onPress={() => router.push(`/settings/babies/edit/${baby.id}?early=1`)}
        />
      )}
      {hasReachedCurves && (
        <>
          <GrowthChart curve={curve} measurements={measurements} span={span} />
          <Row>
            <IconButton
              icon="remove-circle-outline"
              label={t('growth.narrower')}
              disabled={!narrower}
              onPress={() => choose(narrower)}
            />
            <Text bold flex={1} textAlign="center" aria-live="polite">
              {t('growth.span', { months: span.months })}
            </Text>
            <IconButton
              icon="add-circle-outline"
              label={t('growth.wider')}
              disabled={!wider}
              onPress={() => choose(wider)}
            />
          </Row>
        </>
      )}
      {correction && <Text size="small">{correction}</Text>}
      {hasReachedCurves && (
        <Text size="small" color="quiet">
          {t('growth.legend', { caption: chartCaption(curve) })}
        </Text>
      )}
    </Card>
  );
}
