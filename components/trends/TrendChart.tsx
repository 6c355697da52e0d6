import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import type { CalendarDate } from '@/domain/calendar';
import { formatDate } from '@/lib/kit/text/format';
import { useLook } from '@/lib/kit/theme/look';
import { FACES, SIZE, SPACE, TYPE } from '@/lib/kit/theme/tokens';
import type { Chart } from '@/lib/trends/charts';
import { lookOf } from '@/lib/trends/series';
import { Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

export interface ChartProps {
  chart: Chart;
  dates: CalendarDate[];
  onOpen(date: CalendarDate): void;
}

function Legend({ legend }: Pick<Chart, 'legend'>): ReactElement {
  return (
    <Row flexWrap="wrap" columnGap="snug" rowGap="hair">
      {legend.map(({ series, name, average }) => {
        const { color, opacity, shape } = lookOf(series);
        return (
          <Row key={series} accessible flexWrap="wrap" columnGap="tight" width={average ? '100%' : undefined}>
            <Column
              width="dot"
              height="dot"
              backgroundColor={color}
              opacity={opacity}
              borderRadius={shape === 'dot' ? 'pill' : 0}
              rotate={shape === 'diamond' ? '45deg' : undefined}
            />
            <Text size="small" color="quiet" flexGrow={1}>
              {name}
            </Text>
            {average && (
              <Text size="small" bold>
                {average}
              </Text>
            )}
          </Row>
        );
      })}
    </Row>
  );
}

/** A screen reader and a keyboard reach its days through the list. */
export function TrendChart({ chart, dates, onOpen, height }: ChartProps & { height: number }): ReactElement {
  const { t } = useTranslation();
  const { colors, textScale } = useLook();
  // Inside the page's padding and the card's. Measuring it would draw every chart twice.
  const width = Math.min(useWindowDimensions().width, SIZE.column) - 4 * SPACE.cozy;
  const fontSize = TYPE.small[0] * textScale;
  const dateText = (date: CalendarDate): string =>
    formatDate(date, dates.length > 7 ? 'dayAndMonth' : 'initial');
  const { grid, layers, labels, dateAt } = chart.draw({ width, height, fontSize, dates, dateText });
  const legend = chart.legend.map(({ name }) => name).join(', ');

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('trends.chart', { days: dates.length, legend })}
        style={{ pointerEvents: 'box-only' }}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => {
          const date = dateAt(nativeEvent.locationX);
          if (date) onOpen(date);
        }}
      >
        <Svg width={width} height={height} fill="none">
          <Path d={grid} stroke={colors.rule} />
          {layers.map(({ series, path, line }, index) => {
            const { color, opacity } = lookOf(series);
            const paint = line ? { stroke: colors[color], strokeWidth: 1.5 } : { fill: colors[color] };
            return <Path key={index} testID={series} d={path} opacity={opacity} {...paint} />;
          })}
          {labels.map(({ text, x, y, anchor }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fontFamily={FACES.regular}
              fontSize={fontSize}
              fill={colors.quiet}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
      <Legend legend={chart.legend} />
    </>
  );
}
