import { unparse } from 'papaparse';
import { localDateOf } from '@/domain/calendar';
import { JAUNDICE_SITES, jaundiceAverage } from '@/domain/care/comparison';
import { sleepSeconds } from '@/domain/care/totals';
import type { RecordOf, RecordPayload, RecordType } from '@/domain/entities/record';
import { timeText } from '@/domain/input/time';
import { rounded, shownValue, symbolOf, typedValueIn, type Unit, type Units } from '@/domain/units';
import { describeRecord, recordName } from '@/lib/care/describe';
import type { Store } from '@/lib/core/db/store';
import { t } from '@/lib/kit/text/i18n';
import type { Days } from './period';
import { readInStretches } from './queries';

// Without it, Excel reads the file in the computer's old code page.
const BYTE_ORDER_MARK = '\ufeff';
// A program may skip what is blank or invisible before the sign, as LibreOffice does U+0000.
const FORMULA = /^[\s\p{C}\p{M}]*[=+\-@＝＋－＠]|^[\t\r]/u;
const NUMBER = /^[\d,]+$/;

export type Cell = string | number | null;

interface Column {
  heading: string;
  cell(record: RecordPayload): Cell;
}

/** A column that one type of record fills. */
function columnOf<Type extends RecordType>(
  type: Type,
  part: string | null,
  unit: string | null,
  cell: (record: RecordOf<Type>) => Cell,
): Column {
  const name = part ? t('doctor.columns.part', { whole: recordName(type), part }) : recordName(type);
  return {
    heading: unit ? t('doctor.columns.withUnit', { name, unit }) : name,
    cell: (record) => (record.type === type ? cell(record as RecordOf<Type>) : null),
  };
}

function measured<Type extends RecordType>(
  type: Type,
  part: string | null,
  unit: Unit,
  stored: (record: RecordOf<Type>) => number,
): Column {
  return columnOf(type, part, symbolOf(unit), (record) => shownValue(stored(record), unit));
}

function timed<Type extends RecordType>(
  type: Type,
  part: string | null,
  seconds: (record: RecordOf<Type>) => number,
): Column {
  return columnOf(type, part, t('doctor.columns.minutes'), (record) => rounded(seconds(record) / 60, 2));
}

function columnsIn(units: Units): Column[] {
  const yesOrNo = (answer: boolean): string => t(answer ? 'doctor.yes' : 'doctor.no');
  const [left, right] = [t('care.fields.left'), t('care.fields.right')];
  return [
    { heading: t('doctor.columns.date'), cell: ({ time }) => localDateOf(time) },
    { heading: t('doctor.columns.time'), cell: ({ time }) => timeText(time, false) },
    { heading: t('doctor.columns.type'), cell: ({ type }) => recordName(type) },
    { heading: t('doctor.columns.details'), cell: (record) => describeRecord(record, units) },
    { heading: t('doctor.columns.note'), cell: ({ note }) => note || null },
    timed('breast', left, (feed) => feed.leftSec),
    timed('breast', right, (feed) => feed.rightSec),
    measured('formula', null, units.volume, (feed) => feed.ml),
    measured('pump', left, units.volume, (pump) => pump.leftMl),
    measured('pump', right, units.volume, (pump) => pump.rightMl),
    timed('sleep', null, sleepSeconds),
    measured('temp', null, units.temperature, (reading) => reading.celsius),
    measured('weight', null, units.weight, (reading) => reading.kg),
    measured('height', null, units.length, (reading) => reading.cm),
    measured('head', null, units.length, (reading) => reading.cm),
    ...JAUNDICE_SITES.map((site) =>
      columnOf('jaundice', t(`care.fields.${site}`), symbolOf(units.bilirubin), (reading) =>
        typedValueIn(reading[site], units.bilirubin),
      ),
    ),
    columnOf('jaundice', t('doctor.columns.average'), symbolOf(units.bilirubin), (reading) =>
      jaundiceAverage(reading, units),
    ),
    ...(['color', 'amount', 'form'] as const).map((field) =>
      columnOf('stool', t(`care.fields.${field}`), null, (stool) => t(`care.options.${stool[field]}`)),
    ),
    columnOf('stool', t('care.fields.curds'), null, (stool) => yesOrNo(stool.curds)),
    columnOf('urine', t('care.fields.amount'), null, (urine) => t(`care.options.${urine.amount}`)),
    columnOf('diaper', t('care.fields.kind'), null, ({ kind }) => kind && t(`care.options.${kind}`)),
    ...(['wet', 'dirty'] as const).map((field) =>
      columnOf('diaper', t(`care.fields.${field}`), null, (diaper) => yesOrNo(diaper[field])),
    ),
  ];
}

/** Where decimals take a comma, spreadsheets expect semicolons between cells. */
function lines(rows: Cell[][], decimalComma: boolean): string {
  const cells = decimalComma
    ? rows.map((row) => row.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell)))
    : rows;
  return unparse(cells, {
    delimiter: decimalComma ? ';' : ',',
    escapeFormulae: FORMULA,
    // Some programs split at any of these, and what follows could be a formula.
    quotes: (cell) => typeof cell === 'string' && /[,;\p{Cc}]/u.test(cell) && !NUMBER.test(cell),
  });
}

export function csvOf(rows: Cell[][], decimalComma: boolean): string {
  return BYTE_ORDER_MARK + lines(rows, decimalComma);
}

/** One row for each record, oldest first. */
export async function spreadsheetOf(
  store: Store,
  babyId: string,
  days: Days,
  units: Units,
  decimalComma: boolean,
): Promise<string> {
  const columns = columnsIn(units);
  const parts = [csvOf([columns.map(({ heading }) => heading)], decimalComma)];
  await readInStretches(store, babyId, days, (records) => {
    const rows = records.map((record) => columns.map(({ cell }) => cell(record)));
    if (rows.length > 0) parts.push(lines(rows, decimalComma));
  });
  return parts.join('\r\n');
}
