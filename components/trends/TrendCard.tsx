import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import { viewTimeline } from '@/lib/care/timeline';
import { formatDay } from '@/lib/kit/text/format';
import { SPACE } from '@/lib/kit/theme/tokens';
import type { ChartView, TrendSection } from '@/lib/trends/trends';
import { IconButton } from '../kit/Button';
import { Segments } from '../kit/Segments';
import { Card, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Overline, Text } from '../kit/Text';
import { TrendChart, type ChartProps } from './TrendChart';

const HEIGHTS = { rhythm: 300, other: 170 };

function openDay(lastDay: CalendarDate): void {
  viewTimeline({ lastDay });
  router.navigate('/timeline');
}

/** The chart in words, newest day first. */
function DayList({ chart, dates, onOpen }: ChartProps): ReactElement {
  const days = dates
    .map((date) => ({ date, words: chart.wordsOn(date) }))
    .filter(({ words }) => words.length > 0);
  return (
    <Column>
      {days.reverse().map(({ date, words }) => {
        const day = formatDay(date, dates.at(-1) ?? date, 'withWeekday');
        return (
          <Tappable
            key={date}
            label={[day, ...words].join('. ')}
            onPress={() => onOpen(date)}
            paddingVertical="tight"
            borderTopWidth={1}
            borderColor="rule"
          >
            <Text bold>{day}</Text>
            <Text size="small" color="quiet">
              {words.join('\n')}
            </Text>
          </Tappable>
        );
      })}
    </Column>
  );
}

export function TrendCard({
  section,
  dates,
}: {
  section: TrendSection;
  dates: CalendarDate[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [chosen, choose] = useState<ChartView['name']>();
  const [asList, setAsList] = useState(false);
  const view = section.views.find(({ name }) => name === chosen) ?? section.views[0];
  if (!view) return null;
  const title = t(`trends.sections.${section.name}`);
  const options = section.views.flatMap(({ name }) =>
    name ? { value: name, label: t(`trends.views.${name}`) } : [],
  );
  const shown = { chart: view.chart, dates, onOpen: openDay };

  return (
    <Card role="region" aria-label={title} paddingTop="hair">
      <Row justifyContent="space-between" marginRight={-SPACE.snug} marginBottom={-SPACE.snug}>
        <Overline>{title}</Overline>
        <IconButton
          icon={asList ? 'stats-chart-outline' : 'list-outline'}
          label={t(asList ? 'trends.asChart' : 'trends.asList', { chart: title })}
          onPress={() => setAsList(!asList)}
        />
      </Row>
      {options.length > 1 && (
        <Segments quiet size="small" options={options} value={view.name} onChange={choose} />
      )}
      {asList ? (
        <DayList {...shown} />
      ) : (
        <TrendChart {...shown} height={HEIGHTS[section.name === 'rhythm' ? 'rhythm' : 'other']} />
      )}
    </Card>
  );
}
