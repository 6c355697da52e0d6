import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/lib/kit/text/units';
import { formatFigure } from '@/lib/trends/series';
import type { Headline } from '@/lib/trends/trends';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';

function HeadlineFigure({ name, average, change }: Headline): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const figure = average === null ? null : formatFigure(name, average, units);
  const amount = formatFigure(name, Math.abs(change ?? 0), units);
  const way = change ? (change > 0 ? 'up' : 'down') : 'same';
  const spoken = [figure ?? t('trends.notLogged'), change !== null && t(`care.result.${way}`, { amount })];
  return (
    <Column
      accessible
      role="group"
      aria-label={`${t(`trends.series.${name}`)}: ${spoken.filter(Boolean).join(', ')}`}
    >
      <Text size="small" color="quiet">
        {t(`trends.series.${name}`)}
      </Text>
      <Text size="title" bold>
        {figure ?? t('trends.nothing')}
      </Text>
      {change !== null && (
        <Text size="small" color="quiet">
          {t(`trends.${way}`, { amount })}
        </Text>
      )}
    </Column>
  );
}

/** A change has no colour, since more is neither better nor worse. */
export function Headlines({ headlines, days }: { headlines: Headline[]; days: number }): ReactElement {
  const { t } = useTranslation();
  const compared = headlines.some(({ change }) => change !== null);
  return (
    <Card role="region" aria-label={t('trends.averageDay')} gap="tight">
      <Overline>{t('trends.averageDay')}</Overline>
      <Row flexWrap="wrap" alignItems="flex-start" justifyContent="space-between" gap="snug">
        {headlines.map((headline) => (
          <HeadlineFigure key={headline.name} {...headline} />
        ))}
      </Row>
      <Text size="small" color="quiet">
        {t(compared ? 'trends.against' : 'trends.alone', { days })}
      </Text>
    </Card>
  );
}
