import type { BabyDates } from '@/domain/age';
import { localDateOf, type CalendarDate } from '@/domain/calendar';
import { JAUNDICE_SITES, jaundiceAverage } from '@/domain/care/comparison';
import { valueOf } from '@/domain/care/form';
import {
  isKnownType,
  RECORD_TYPES,
  recordDefinition,
  reportedFields,
  type RecordField,
  type RecordPayload,
  type RecordType,
} from '@/domain/entities/record';
import { numberText, symbolOf, typedValueIn, type Units } from '@/domain/units';
import { describeField, describeReactions, describeRecord, recordName } from '@/lib/care/describe';
import { allergicMeal, inListOrder, type Food } from '@/lib/care/foods';
import type { CareRecord } from '@/lib/care/queries';
import { formatBabyAge, formatCorrectedAge } from '@/lib/family/ages';
import { markup, type Html } from '@/lib/kit/documents/html';
import { formatDate, formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { section, type TableColumn } from './tables';

/** The type whose table lists a record. A diaper's color is an observation of stool. */
function tableOf(record: CareRecord): RecordType | null {
  if (record.type === 'diaper' && record.dirty && record.color) return 'stool';
  return isKnownType(record.type) && !recordDefinition(record.type).totalled ? record.type : null;
}

/** The summary lists these one by one. Other records only count towards their day's totals. */
export function isListed(record: CareRecord): boolean {
  return record.note !== '' || tableOf(record) !== null;
}

export function isLoneMeasure(type: RecordType): boolean {
  const fields = reportedFields(type);
  return fields.length === 1 && fields[0]![1].kind === 'measure';
}

/** A field's value, for a column that is named after the field. */
export function fieldText(record: RecordPayload, name: string, field: RecordField, units: Units): string {
  const value = valueOf(name, field, record);
  if (typeof value === 'boolean') return t(value ? 'doctor.yes' : 'doctor.no');
  return describeField(record, name, field, units);
}

/** With the corrected age, for a baby born early. */
export function formatAges(baby: BabyDates, date: CalendarDate): string {
  const [age, corrected] = [formatBabyAge(baby, date), formatCorrectedAge(baby, date)];
  return corrected ? t('doctor.summary.ages', { age, corrected }) : age;
}

/** `records` are those that `isListed` accepts. */
export function detailSections(records: CareRecord[], baby: BabyDates, units: Units): (Html | false)[] {
  const listedAs = (...types: (RecordType | null)[]): CareRecord[] =>
    records.filter((record) => types.includes(tableOf(record)));

  const note: TableColumn<CareRecord> = {
    heading: t('doctor.columns.note'),
    cell: (row) => row.note,
    typed: true,
  };

  function listing(heading: string, rows: CareRecord[], columns: TableColumn<CareRecord>[]): Html | false {
    return section<CareRecord>(
      heading,
      [
        { heading: t('doctor.columns.date'), cell: ({ time }) => formatDate(localDateOf(time), 'short') },
        ...columns,
        ...(rows.some((row) => row.note !== '') ? [note] : []),
      ],
      rows,
    );
  }

  const clock: TableColumn<CareRecord> = {
    heading: t('doctor.columns.time'),
    cell: ({ time }) => formatTime(time),
  };
  const age: TableColumn<CareRecord> = {
    heading: t('doctor.columns.age'),
    cell: ({ time }) => formatAges(baby, localDateOf(time)),
  };
  const entry: TableColumn<CareRecord> = {
    heading: t('doctor.columns.type'),
    cell: ({ type }) => recordName(type),
  };
  const value: TableColumn<CareRecord> = {
    heading: t('doctor.columns.value'),
    cell: (record) => markup`<b>${describeRecord(record, units)}</b>`,
  };

  const jaundice: TableColumn<CareRecord<'jaundice'>>[] = [
    age,
    ...JAUNDICE_SITES.map((site) => ({
      heading: t(`care.fields.${site}`),
      cell: (reading: CareRecord<'jaundice'>) =>
        numberText(typedValueIn(reading[site], units.bilirubin), units.bilirubin),
    })),
    {
      heading: t('doctor.columns.withUnit', {
        name: t('doctor.columns.average'),
        unit: symbolOf(units.bilirubin),
      }),
      cell: (reading) => markup`<b>${numberText(jaundiceAverage(reading, units), units.bilirubin)}</b>`,
    },
  ];

  function columnsOf(type: RecordType): TableColumn<CareRecord>[] {
    if (type === 'jaundice') return [clock, ...jaundice];
    if (isLoneMeasure(type)) return [clock, value];
    const fields = reportedFields(type).map(([name, field]) => ({
      heading: t(`care.fields.${field.label}`),
      cell: (record: CareRecord) => fieldText(record, name, field, units) || t('doctor.summary.nothing'),
      typed: 'limit' in field,
    }));
    return [type === 'vaccine' ? age : clock, ...fields];
  }

  const measures = RECORD_TYPES.filter((type) => recordDefinition(type).group === 'measure');
  const others = RECORD_TYPES.filter((type) => !measures.includes(type));
  const isHealth = (type: RecordType): number => Number(recordDefinition(type).group === 'health');
  return [
    listing(t('doctor.summary.measurements'), listedAs(...measures), [clock, age, entry, value]),
    ...others
      .sort((a, b) => isHealth(b) - isHealth(a))
      .map((type) => listing(recordName(type), listedAs(type), columnsOf(type))),
    listing(t('doctor.summary.notes'), listedAs(null), [
      clock,
      entry,
      { heading: t('doctor.columns.details'), cell: (record) => describeRecord(record, units), typed: true },
    ]),
  ];
}

/** The foods eaten since `from`, and every possible allergy, however old. */
export function foodsSection(foods: Food[], from: string): Html | false {
  return section<Food>(
    t('more.foods.title'),
    [
      { heading: t('care.fields.name'), cell: ({ name }) => name, typed: true },
      {
        heading: t('doctor.columns.firstEaten'),
        cell: ({ first }) => formatDate(localDateOf(first.time), 'short'),
      },
      { heading: t('doctor.columns.timesEaten'), cell: ({ count }) => String(count) },
      { heading: t('care.fields.reaction'), cell: describeReactions, typed: true },
    ],
    inListOrder(foods.filter((food) => food.last.time >= from || allergicMeal(food))),
  );
}
