import type { ReactElement } from 'react';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';

interface FigureTableProps {
  title: string;
  columns: string[];
  cellWidth: `${number}%`;
  rows: { name: string; cells: string[] }[];
  /** One figure that belongs to no column. */
  last?: { name: string; figure: string } | null;
}

/** A narrow cell wraps as "12 h / 35 min" or "24.5 / fl oz". */
export const withUnitsAttached = (cell: string): string =>
  cell.replace(/(\D \d+|[a-z]) (?=[a-z])/g, '$1\u00a0');

const LINE = {
  accessible: true,
  role: 'group',
  paddingTop: 'tight',
  borderTopWidth: 1,
  borderColor: 'rule',
} as const;

/** A labelled card of figures. A screen reader hears each row as one sentence. */
export function FigureTable({ title, columns, cellWidth, rows, last }: FigureTableProps): ReactElement {
  return (
    <Column role="region" aria-label={title} gap="snug">
      <Overline>{title}</Overline>
      <Card gap="tight">
        <Row alignItems="flex-end" aria-hidden>
          <Column flex={1} />
          {columns.map((column) => (
            <Text
              key={column}
              width={cellWidth}
              paddingLeft="snug"
              flexShrink={0}
              size="small"
              color="quiet"
              textAlign="right"
            >
              {column}
            </Text>
          ))}
        </Row>
        {rows.map(({ name, cells }) => (
          <Row
            key={name}
            {...LINE}
            aria-label={`${name}. ${cells.map((cell, index) => `${columns[index]}: ${cell}`).join('. ')}`}
          >
            <Text flex={1}>{name}</Text>
            {cells.map((cell, index) => (
              <Text key={index} width={cellWidth} paddingLeft="snug" flexShrink={0} bold textAlign="right">
                {withUnitsAttached(cell)}
              </Text>
            ))}
          </Row>
        ))}
        {last && (
          <Row {...LINE} aria-label={`${last.name}: ${last.figure}`} gap="snug">
            <Text flex={1}>{last.name}</Text>
            <Text bold flexShrink={0}>
              {last.figure}
            </Text>
          </Row>
        )}
      </Card>
    </Column>
  );
}
