import type { ReactElement } from 'react';
import { Card, Column, Row } from '../Stacks';
import { Overline, Text } from '../Text';

interface FigureTableProps {
  title: string;
  columns: string[];
  rows: { name: string; cells: string[] }[];
}

/** A labelled card of figures. A screen reader hears each row as one sentence. */
export function FigureTable({ title, columns, rows }: FigureTableProps): ReactElement {
  return (
    <Column gap="snug">
      <Overline>{title}</Overline>
      <Card gap="tight">
        <Row gap="tight" aria-hidden>
          <Column flexBasis="36%" />
          {columns.map((column) => (
            <Text key={column} flex={1} size="small" color="quiet" textAlign="right">
              {column}
            </Text>
          ))}
        </Row>
        {rows.map(({ name, cells }) => (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={`${name}. ${cells.map((cell, index) => `${columns[index]}: ${cell}`).join('. ')}`}
            gap="tight"
            paddingTop="tight"
            borderTopWidth={1}
            borderColor="rule"
          >
            <Text flexBasis="36%" flexShrink={0}>
              {name}
            </Text>
            {cells.map((cell, index) => (
              <Text key={index} flex={1} bold textAlign="right">
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </Card>
    </Column>
  );
}
