import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { layOutChart } from '@/domain/growth/chart';
import type { Measurement } from '@/domain/growth/measurements';
import type { ChartSpan } from '@/domain/growth/spans';
import { chartCaption, labelText, referenceOf, type Curve } from '@/lib/growth/describe';
import { useLook } from '@/lib/kit/theme/look';
import { FACES, SPACE, TYPE } from '@/lib/kit/theme/tokens';
import { Column } from '../kit/Stacks';

// The drawing scales to its card. At this width its labels keep their size on a small phone.
const WIDTH = 288;
const HEIGHT = 256;
const WHOLE_BOX = `M0 0H${WIDTH}V${HEIGHT}H0Z`;

interface GrowthChartProps {
  curve: Curve;
  /** Undefined until they are read. */
  measurements: Measurement[] | undefined;
  span: ChartSpan;
}

export function GrowthChart({ curve, measurements, span }: GrowthChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors, textScale } = useLook();
  if (!measurements) return <Column width="100%" aspectRatio={WIDTH / HEIGHT} />;
  const fontSize = TYPE.small[0] * textScale;
  const chart = layOutChart(
    { ...referenceOf(curve), measurements, span },
    { width: WIDTH, height: HEIGHT, fontSize },
  );
  const summary = { caption: chartCaption(curve), count: measurements.length, months: span.months };

  return (
    <Column
      accessible
      role="img"
      aria-label={t('growth.chart', summary)}
      width="100%"
      aspectRatio={WIDTH / HEIGHT}
    >
      {/* The gradient is a rectangle: the drawing above covers all of it but the bands. */}
      <LinearGradient
        colors={[`${colors.accent}40`, `${colors.accent}73`]}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={[StyleSheet.absoluteFill, { margin: SPACE.tight }]}
      />
      <Svg
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        width="100%"
        height="100%"
        fill="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={WHOLE_BOX + chart.wideBand} fillRule="evenodd" fill={colors.card} />
        <Path
          d={chart.wideBand + chart.narrowBand}
          fillRule="evenodd"
          fill={colors.card}
          fillOpacity={0.55}
        />
        <Path d={chart.grid} stroke={colors.outline} strokeOpacity={0.25} />
        <Path d={chart.edges} stroke={colors.outline} strokeWidth={0.75} />
        <Path testID="median" d={chart.median} stroke={colors.accent} strokeWidth={1.5} />
        <Path d={chart.trace} stroke={colors.warm} strokeWidth={2} strokeLinejoin="round" />
        <Path testID="dots" d={chart.dots} fill={colors.warm} />
        {chart.labels.map((label) => (
          <SvgText
            key={`${label.kind} ${label.number}`}
            x={label.x}
            y={label.y}
            textAnchor={label.anchor}
            fontFamily={FACES.regular}
            fontSize={fontSize}
            fill={label.kind === 'percentile' ? colors.accent : colors.quiet}
          >
            {labelText(label)}
          </SvgText>
        ))}
      </Svg>
    </Column>
  );
}
