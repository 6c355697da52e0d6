import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { LEDGER_KINDS, type LedgerKind } from '@/domain/entities/ledger';
import { slicesOf, type CategoryTotal, type Slice } from '@/domain/ledger/month';
import { useLook } from '@/lib/kit/theme/look';
import { SLICE_COLORS } from '@/lib/kit/theme/palettes';
import { formatMoney } from '@/lib/ledger/ledger';
import { Button } from '../kit/Button';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';

const RADIUS = 70;

/** Clockwise from the top. Two arcs, because one cannot draw a whole or nearly whole circle. */
function wedgePath({ start, share }: Slice): string {
  const [from, middle, to] = [start, start + share / 2, start + share].map((part) => {
    const angle = part * 2 * Math.PI;
    return `${(RADIUS * Math.sin(angle)).toFixed(2)} ${(-RADIUS * Math.cos(angle)).toFixed(2)}`;
  });
  const arc = `A${RADIUS} ${RADIUS} 0 0 1`;
  return `M${from}${arc} ${middle}${arc} ${to}${share < 1 ? 'L0 0' : ''}Z`;
}

function LegendRow({ slice, color }: { slice: Slice; color: string }): ReactElement {
  const { t } = useTranslation();
  const { percent } = slice;
  return (
    <Row accessible role="listitem" columnGap="tight" flexWrap="wrap">
      <Svg width={14} height={14} aria-hidden>
        <Circle cx={7} cy={7} r={7} fill={color} />
      </Svg>
      <Text>{t(`ledger.category.${slice.category}`)}</Text>
      <Text size="small" color="quiet">
        {percent === 0 ? t('ledger.tinyShare') : t('ledger.share', { percent })}
      </Text>
      <Text bold flexGrow={1} textAlign="right">
        {formatMoney(slice.cents)}
      </Text>
    </Row>
  );
}

/** The legend says all that the pie shows, so screen readers skip the picture. */
export function CategoryPie({ categories }: { categories: CategoryTotal[] }): ReactElement | null {
  const { t } = useTranslation();
  const { colors, dark } = useLook();
  const [chosen, choose] = useState<LedgerKind>('expense');
  const kinds = LEDGER_KINDS.filter((kind) => categories.some((total) => total.kind === kind));
  const shown = kinds.includes(chosen) ? chosen : kinds[0];
  if (!shown) return null;
  const other = kinds.find((kind) => kind !== shown);
  const slices = slicesOf(categories, shown);
  const inks = SLICE_COLORS[dark ? 'dark' : 'light'];
  const title = t(`ledger.byCategory.${shown}`);

  return (
    <Column gap="tight">
      <Overline>{title}</Overline>
      <Card>
        <Column alignItems="center" aria-hidden>
          <Svg
            width={2 * RADIUS}
            height={2 * RADIUS}
            viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
          >
            {slices.map((slice) => (
              <Path
                key={slice.category}
                d={wedgePath(slice)}
                fill={inks[slice.category] ?? inks.other}
                stroke={colors.card}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </Column>
        <Column role="list" aria-label={title} gap="tight">
          {slices.map((slice) => (
            <LegendRow key={slice.category} slice={slice} color={inks[slice.category] ?? inks.other} />
          ))}
        </Column>
        {other && (
          <Button
            kind="soft"
            icon="swap-horizontal"
            label={t(`ledger.showKind.${other}`)}
            onPress={() => choose(other)}
          />
        )}
      </Card>
    </Column>
  );
}
