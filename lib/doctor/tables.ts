import { markup, type Html } from '@/lib/kit/documents/html';

export interface TableColumn<Row> {
  heading: string;
  cell(row: Row): string | Html;
  /** Words that a user wrote wrap, and share the room that the other columns leave. */
  typed?: boolean;
}

/** A heading and its table, or nothing where there are no rows. */
export function section<Row>(heading: string, columns: TableColumn<Row>[], rows: Row[]): Html | false {
  const cells = (row: Row): Html[] =>
    columns.map(({ cell, typed }) =>
      typed ? markup`<td class="typed" dir="auto">${cell(row)}</td>` : markup`<td>${cell(row)}</td>`,
    );
  return (
    rows.length > 0 &&
    markup`<h2>${heading}</h2><table aria-label="${heading}">
      <thead><tr>${columns.map((column) => markup`<th>${column.heading}</th>`)}</tr></thead>
      <tbody>${rows.map((row) => markup`<tr>${cells(row)}</tr>`)}</tbody>
    </table>`
  );
}
