import type { ReactElement } from 'react';
import { inGroupsOf } from '@/domain/photos';
import { Column, Row } from '../kit/Stacks';

const COLUMNS = 3;

export function inRows<Item>(items: Item[]): Item[][] {
  return inGroupsOf(COLUMNS, items);
}

/** One row of a grid of photos. A short last row keeps the tiles' size. */
export function PhotoRow({ tiles }: { tiles: ReactElement[] }): ReactElement {
  return (
    <Row gap="snug">
      {Array.from({ length: COLUMNS }, (_, column) => (
        <Column key={column} flex={1}>
          {tiles[column]}
        </Column>
      ))}
    </Row>
  );
}
