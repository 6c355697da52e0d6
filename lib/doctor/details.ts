import type { BabyDates } from '@/domain/age';
import { localDateOf, type CalendarDate } from '@/domain/calendar';
import { JAUNDICE_SITES, jaundiceAverage } from '@/domain/care/comparison';
import type { RecordType } from '@/domain/entities/record';
import { numberText, symbolOf, typedValueIn, type Units } from '@/domain/units';
import { describeRecord, recordName } from '@/lib/care/describe';
import type { CareRecord } from '@/lib/care/queries';
import { formatBabyAge, formatCorrectedAge } from '@/lib/family/ages';
import { markup, type Html } from '@/lib/kit/documents/html';
import { formatDate, formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { GROWTH_TYPES } from './queries';
import { section, type TableColumn } from './tables';

const LISTED: RecordType[] = [...GROWTH_TYPES, 'temp', 'jaundice', 'stool'];

/** The summary lists these one by one. Other records only count towards their day's totals. */
export function isListed({ type, note }: CareRecord): boolean {
  return note !== '' || LISTED.includes(type);
}

/** With the corrected age, for a baby born early. */
export function formatAges(baby: BabyDates, date: CalendarDate): string {
  const [age, corrected] = [formatBabyAge(baby, date), formatCorrectedAge(baby, date)];
  return corrected ? t('doctor.summary.ages', { age, corrected }) : age;
}

/** `records` are those that `isListed` accepts. */
export function detailSections(records: CareRecord[], baby: BabyDates, units: Units): (Html | false)[] {
  function ofTypes<Type extends RecordType>(...types: Type[]): CareRecord<Type>[] {
    return records.filter((record): record is CareRecord<Type> => types.includes(record.type as Type));
  }

  const note: TableColumn<CareRecord> = {
    heading: t('doctor.columns.note'),
    cell: (row) => row.note,
    typed: true,
  };

  function listing<Row extends CareRecord>(
    heading: string,
    rows: Row[],
    columns: TableColumn<Row>[],
  ): Html | false {
    return section<Row>(
      heading,
      [
        { heading: t('doctor.columns.date'), cell: ({ time }) => formatDate(localDateOf(time), 'short') },
        { heading: t('doctor.columns.time'), cell: ({ time }) => formatTime(time) },
        ...columns,
        ...(rows.some((row) => row.note !== '') ? [note] : []),
      ],
      rows,
    );
  }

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

  return [
    listing(t('doctor.summary.measurements'), ofTypes(...GROWTH_TYPES), [age, entry, value]),
    listing(recordName('temp'), ofTypes('temp'), [value]),
    listing<CareRecord<'jaundice'>>(recordName('jaundice'), ofTypes('jaundice'), [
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
    ]),
    listing<CareRecord<'stool'>>(recordName('stool'), ofTypes('stool'), [
      ...(['color', 'amount', 'form'] as const).map((field) => ({
        heading: t(`care.fields.${field}`),
        cell: (stool: CareRecord<'stool'>) => t(`care.options.${stool[field]}`),
      })),
      { heading: t('care.fields.curds'), cell: ({ curds }) => t(curds ? 'doctor.yes' : 'doctor.no') },
    ]),
    listing(
      t('doctor.summary.notes'),
      records.filter(({ type }) => !LISTED.includes(type)),
      [entry, { heading: t('doctor.columns.details'), cell: (record) => describeRecord(record, units) }],
    ),
  ];
}
