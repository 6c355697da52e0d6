import { parse } from 'papaparse';
import type { Parsed, Problem } from '../input/parsed';
import { Header } from './row';
import type { Layout, Tracker } from './tracker';
import { babyBuddy } from './trackers/baby-buddy';
import { babyConnect } from './trackers/baby-connect';
import { babyTracker } from './trackers/baby-tracker';
import { glow } from './trackers/glow';
import { huckleberry } from './trackers/huckleberry';
import { nara } from './trackers/nara';
import { problemOf } from './values';

export const TRACKERS = [huckleberry, nara, babyTracker, babyBuddy, glow, babyConnect];

const LAYOUTS = TRACKERS.flatMap((tracker) => tracker.layouts.map((layout) => ({ tracker, layout })));
const DELIMITERS = [',', ';', '\t'];
/** How far into a file its header is looked for. */
const HEAD = { characters: 32_768, rows: 30 };
/** A spreadsheet may save all the rows that it has room for. */
const MOST_EMPTY_ROWS = 2 ** 20;
/** What bytes that are no UTF-8 text turn into. */
const GARBLED = /[\ufffd\0]/;

export interface Line {
  /** Where the row starts, as an editor counts. */
  number: number;
  cells: string[];
  /** Why its cells cannot be trusted. */
  problem?: Problem;
}

interface Format {
  tracker: Tracker;
  layout: Layout;
  header: Header;
}

export interface Table extends Format {
  file: string;
  /** The ZIP that it came in. */
  zip?: string;
  lines: Line[];
}

function byHeader(file: string, labels: string[]): Format | undefined {
  const header = new Header(labels);
  const fits = ({ time, needs, fileName }: Layout): boolean =>
    [time, ...needs].every((name) => header.named.has(name)) && (fileName?.test(file) ?? true);
  const found = LAYOUTS.find(({ layout }) => fits(layout));
  return found && { ...found, header };
}

function byFileName(file: string, labels: string[], next: string[] = []): Format | undefined {
  if (labels.some((label) => /^\s*$|\d/.test(label))) return undefined;
  const fits = ({ time, untranslated: own }: Layout): boolean =>
    own?.columns.length === labels.length &&
    own.fileName.test(file) &&
    /\d[:.]\d\d/.test(next[own.columns.indexOf(time)] ?? '');
  const found = LAYOUTS.find(({ layout }) => fits(layout));
  // Another app's sleep.csv has a time where this one has the baby.
  const hasNoBaby = found?.layout.untranslated?.columns[0] === 'baby' && /\d\d/.test(next[0] ?? '');
  return found && !hasNoBaby
    ? { ...found, header: new Header(labels, found.layout.untranslated?.columns) }
    : undefined;
}

/** The delimiter is the one with which a row is a known header. A guess from the first rows would trip over a title. */
function findFormat(
  file: string,
  head: string,
): (Format & { delimiter: string; headerRow: number }) | undefined {
  for (const recognise of [byHeader, byFileName]) {
    for (const delimiter of DELIMITERS) {
      const rows = parse<string[]>(head, { delimiter, newline: '\n', preview: HEAD.rows }).data;
      for (const [headerRow, labels] of rows.entries()) {
        const format = recognise(file, labels, rows[headerRow + 1]);
        if (format) return { ...format, delimiter, headerRow };
      }
    }
  }
}

function faultOf(cells: string[], text: string, { columns }: Header): Problem | undefined {
  if (GARBLED.test(text)) return problemOf('garbled');
  const hasMore = cells.length > columns.length && cells.slice(columns.length).some((cell) => cell.trim());
  return hasMore ? problemOf('moreCells') : undefined;
}

/** Stops as soon as it has more than `mostRows` lines. */
export function readTable(file: string, content: string, mostRows: number): Parsed<Table> {
  const text = content.replace(/\r\n?/g, '\n').replace(/^\ufeff+/, '');
  const head = text.slice(0, HEAD.characters);
  const found = findFormat(file, head);
  if (!found)
    return {
      problem: problemOf(head.trim() === '' ? 'empty' : GARBLED.test(head) ? 'notText' : 'unknownFile'),
    };

  const { delimiter, headerRow, ...format } = found;
  const options = { delimiter, newline: '\n', fastMode: false } as const;
  const lines: Line[] = [];
  let [row, number, start] = [0, 1, 0];

  function keep(cells: string[], raw: string, at: number, hasStrayQuote = false): void {
    if (!hasStrayQuote && cells.every((cell) => cell.trim() === '')) return;
    lines.push({
      number: at,
      cells,
      problem: hasStrayQuote ? problemOf('quotes') : faultOf(cells, raw, format.header),
    });
  }

  /** A stray quote swallows the rows after it, so those are read again one by one. */
  function keepApart(raw: string): void {
    for (const [index, single] of raw.split('\n').entries()) {
      if (lines.length > mostRows) return;
      if (single === '') continue;
      const { data, errors } = parse<string[]>(single, options);
      keep(data[0] ?? [], single, number + index, errors.length > 0);
    }
  }

  parse<string[]>(text, {
    ...options,
    step({ data, errors, meta }, parser) {
      const raw = text.slice(start, meta.cursor);
      if (row++ > headerRow) {
        if (errors.length > 0) keepApart(raw);
        else keep(data, raw, number);
      }
      for (let at = raw.indexOf('\n'); at >= 0; at = raw.indexOf('\n', at + 1)) number++;
      start = meta.cursor;
      if (lines.length > mostRows || row > lines.length + MOST_EMPTY_ROWS) parser.abort();
    },
  });
  const isCutShort = start < text.length && lines.length <= mostRows;
  return isCutShort ? { problem: problemOf('emptyRows') } : { value: { ...format, file, lines } };
}
