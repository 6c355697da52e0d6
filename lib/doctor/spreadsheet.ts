import { unparse } from 'papaparse';
import { localDateOf } from '@/domain/calendar';
import { jaundiceAverage } from '@/domain/care/comparison';
import { isUnsaid, valueOf } from '@/domain/care/form';
import {
  lengthSeconds,
  RECORD_TYPES,
  recordDefinition,
  reportedFields,
  type RecordField,
  type RecordOf,
  type RecordPayload,
  type RecordType,
} from '@/domain/entities/record';
import { timeText } from '@/domain/input/time';
import { rounded, shownValue, symbolOf, typedValueIn, type Units } from '@/domain/units';
import { describeRecord, recordName } from '@/lib/care/describe';
import type { Store } from '@/lib/core/db/store';
import { t } from '@/lib/kit/text/i18n';
import { fieldText, isLoneMeasure } from './details';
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

const inMinutes = (seconds: number): number => rounded(seconds / 60, 2);

function unitOf(field: RecordField, units: Units): string | null {
  if (field.kind === 'measure') return symbolOf(units[field.measure]);
  return 'range' in field ? t('doctor.columns.minutes') : null;
}

function cellOf(record: RecordPayload, name: string, field: RecordField, units: Units): Cell {
  const value = valueOf(name, field, record);
  if (typeof value !== 'number') return fieldText(record, name, field, units) || null;
  if (isUnsaid(field, value)) return null;
  if (field.kind !== 'measure') return inMinutes(value);
  const hasEveryDigit = field.tenths || field.measure === 'bilirubin';
  return (hasEveryDigit ? typedValueIn : shownValue)(value, units[field.measure]);
}

/** One for each of the type's fields. A lone measurement needs no name but its type's. */
function columnsOfType(type: RecordType, units: Units): Column[] {
  const fields = reportedFields(type);
  const columns = fields.map(([name, field]) => {
    const part = field.label === 'either' ? t('doctor.columns.noSide') : t(`care.fields.${field.label}`);
    return columnOf(type, isLoneMeasure(type) ? null : part, unitOf(field, units), (record) =>
      cellOf(record, name, field, units),
    );
  });
  if (recordDefinition(type).lasts)
    columns.push(
      columnOf(type, null, t('doctor.columns.minutes'), (record) => inMinutes(lengthSeconds(record))),
    );
  if (type === 'jaundice')
    columns.push(
      columnOf(type, t('doctor.columns.average'), symbolOf(units.bilirubin), (reading) =>
        jaundiceAverage(reading, units),
      ),
    );
  return columns;
}

function columnsIn(units: Units): Column[] {
  return [
    { heading: t('doctor.columns.date'), cell: ({ time }) => localDateOf(time) },
    { heading: t('doctor.columns.time'), cell: ({ time }) => timeText(time, false) },
    { heading: t('doctor.columns.type'), cell: ({ type }) => recordName(type) },
    { heading: t('doctor.columns.details'), cell: (record) => describeRecord(record, units) },
    { heading: t('doctor.columns.note'), cell: ({ note }) => note || null },
    ...RECORD_TYPES.flatMap((type) => columnsOfType(type, units)),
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
