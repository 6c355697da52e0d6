import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDays } from '@/domain/calendar';
import { RECORD_TYPES, reportedFields, type RecordField } from '@/domain/entities/record';
import { METRIC } from '@/domain/units';
import { baby, formula, IMPERIAL, MARCH, phoneWith, sheetOf, summaryWith } from '@/e2e/support/doctor';
import { describeRecord } from '@/lib/care/describe';
import { daysOf, parseDays } from './period';
import { countByType, logStart } from './queries';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));
afterEach(() => vi.unstubAllEnvs());

describe('the period', () => {
  it('ends today and starts no earlier than the log', () => {
    expect(daysOf('week', '2024-01-01', '2024-03-06')).toEqual({ first: '2024-02-29', last: '2024-03-06' });
    expect(daysOf('quarter', '2024-01-01', '2024-03-06').first).toBe('2024-01-01');
    expect(daysOf('all', '2024-01-01', '2023-12-31')).toEqual({ first: '2024-01-01', last: '2024-01-01' });
  });

  it('reaches back to a record from before the birth', async () => {
    const store = await phoneWith([{ type: 'pump', time: '2023-12-20T09:00', leftMl: 2, rightMl: 0 }]);
    expect(await store.read((db) => logStart(db, baby))).toBe('2023-12-20');
  });

  it('may be one day, but not backwards or in the future', () => {
    const parsed = (first, last) => parseDays({ first, last }, '2024-03-06');
    expect(parsed('2024/3/6', '20240306').values).toEqual({ first: '2024-03-06', last: '2024-03-06' });
    expect(parsed('2024-03-05', '2024-03-04').problems.last.code).toBe('doctor.problems.order');
    expect(parsed('2024-03-05', '2024-03-07').problems.last.code).toBe('dateFuture');
  });

  it.each(['America/New_York', 'Pacific/Kiritimati'])("holds the phone's whole days in %s", async (zone) => {
    vi.stubEnv('TZ', zone);
    const records = [
      formula('2024-02-29T23:59', 1),
      formula('2024-03-01T00:00', 2),
      formula('2024-03-02T10:00', 3, { deleted: true }),
      formula('2024-03-02T10:00', 4, { babyId: randomUUID() }),
      formula('2024-03-06T23:59', 5),
      formula('2024-03-07T00:00', 6),
    ];
    const { rows } = await sheetOf(records);
    expect(rows.map((row) => `${row.Date} ${row.Time} ${row.Details}`)).toEqual([
      '2024-03-01 00:00 2 ml',
      '2024-03-06 23:59 5 ml',
    ]);
    const store = await phoneWith(records);
    expect(await store.read((db) => countByType(db, baby.id, MARCH))).toEqual([
      { type: 'formula', count: 2 },
    ]);
  });

  it('loses and repeats no day of a long one', async () => {
    const dates = Array.from({ length: 200 }, (_, index) => addDays('2024-01-01', index));
    const records = dates.map((date) => formula(`${date}T00:00`, 90));
    const { rows } = await sheetOf(records, { days: { first: '2023-06-01', last: '2024-12-31' } });
    expect(rows.map((row) => row.Date)).toEqual(dates);
  });
});

const READINGS = [
  { type: 'weight', time: '2024-03-02T09:00', kg: 3.402 },
  { type: 'temp', time: '2024-03-03T21:50', celsius: 38, note: 'After the jab' },
  { type: 'jaundice', time: '2024-03-04T09:00', forehead: 10, chest: 12, cheek: 11 },
  { type: 'stool', time: '2024-03-05T09:00', color: 'green', amount: 'small', form: 'loose', curds: true },
];

describe.each(RECORD_TYPES)('a record of the type %s', (type) => {
  const endTime = new Date('2024-03-02T09:30').toISOString();
  function sampleOf(field: RecordField) {
    if (field.kind === 'choice') return field.options[0];
    if (field.kind === 'measure' || field.kind === 'minutes') return field.range.max;
    return { flag: true, words: '=<i>', list: ['=<i>'], length: endTime }[field.kind];
  }
  const fields = reportedFields(type).map(([name, field]) => [name, sampleOf(field)]);
  const record = { type, time: '2024-03-02T09:00', endTime, ...Object.fromEntries(fields) };

  it('has a line, a row in the summary, and a cell for each field, with its words as text', async () => {
    expect(describeRecord(record, METRIC)).not.toMatch(/^$|care\./);
    const { tables, source } = await summaryWith([record]);
    expect(Object.values(tables).join()).toContain('2 Mar 2024');
    expect(source).not.toContain('<i>');
    const cells = Object.values((await sheetOf([record])).rows[0]);
    expect(cells.slice(4).length).toBeGreaterThanOrEqual(Math.max(1, fields.length));
    expect(cells.filter((cell) => cell.startsWith('='))).toEqual([]);
  });
});

describe('the summary', () => {
  it('keeps the milks apart', async () => {
    const { tables } = await summaryWith([
      formula('2024-03-01T08:00', 90),
      { type: 'bottle', time: '2024-03-01T10:00', ml: 2.5, milk: 'breast' },
      { type: 'bottle', time: '2024-03-01T12:00', ml: 60, milk: 'other' },
    ]);
    expect(tables['Daily totals']).toEqual([
      'Date | Feeds | Formula | Breast milk | Other milk',
      '1 Mar 2024 | 3 | 90 ml | 2.5 ml | 60 ml',
    ]);
  });

  it("carries every vaccine and allergy whatever the period, and the period's doses and stool colors", async () => {
    const { tables } = await summaryWith([
      { type: 'vaccine', time: '2024-01-02T09:00', name: 'Hepatitis B' },
      { type: 'vaccine', time: '2024-03-01T09:00', name: 'Rotavirus' },
      { type: 'solids', time: '2024-02-01T09:00', foods: ['Egg'], reaction: 'allergic' },
      { type: 'solids', time: '2024-02-02T09:00', foods: ['pear', 'Oats'] },
      { type: 'solids', time: '2024-03-02T09:00', foods: ['Pear'], reaction: 'liked' },
      { type: 'solids', time: '2024-03-07T09:00', foods: ['Pear'] },
      { type: 'medicine', time: '2024-02-01T09:00', name: 'Vitamin D' },
      { type: 'medicine', time: '2024-03-01T10:00', name: 'Paracetamol', dose: '2.5 ml', remind: '6h' },
      { type: 'diaper', time: '2024-03-03T09:00', wet: false, dirty: true, color: 'white' },
    ]);
    expect(tables).toMatchObject({
      Vaccine: ['Date | Age | Name', '2 Jan 2024 | 1d | Hepatitis B', '1 Mar 2024 | 2m | Rotavirus'],
      Foods: [
        'Name | First eaten | Times in all | Reaction',
        'Egg | 1 Feb 2024 | 1 | Possible allergy on 1 Feb 2024',
        'Pear | 2 Feb 2024 | 2 | Liked it',
      ],
      Medicine: ['Date | Time | Name | Dose', '1 Mar 2024 | 10:00 | Paracetamol | 2.5 ml'],
      Stool: [expect.any(String), '3 Mar 2024 | 09:00 | White | – | – | –'],
    });
  });

  it('totals each day, and averages the finished ones', async () => {
    const { tables } = await summaryWith([
      formula('2024-03-01T08:00', 90),
      formula('2024-03-01T12:00', 120),
      { type: 'sleep', time: '2024-03-01T22:00', endTime: new Date('2024-03-02T06:30').toISOString() },
      { type: 'breast', time: '2024-03-03T08:00', leftSec: 320, rightSec: 260 },
      formula('2024-03-06T08:00', 60),
    ]);
    expect(tables).toEqual({
      'Daily totals': [
        'Date | Feeds | Breast | Formula | Sleep',
        'Average day | 1.5 | 10 min | 210 ml | 8 h 30 min',
        '1 Mar 2024 | 2 | – | 210 ml | 8 h 30 min',
        '3 Mar 2024 | 1 | 10 min | – | –',
        '6 Mar 2024 (so far) | 1 | – | 60 ml | –',
      ],
    });
  });

  it("lists readings, stools and other notes in the family's units", async () => {
    const { tables } = await summaryWith(
      [...READINGS, formula('2024-03-05T10:00', 118, { note: 'Spat up' })],
      IMPERIAL,
    );
    expect(tables).toMatchObject({
      Measurements: ['Date | Time | Age | Entry | Value', '2 Mar 2024 | 09:00 | 2m 1d | Weight | 7 lb 8 oz'],
      Temperature: ['Date | Time | Value | Note', '3 Mar 2024 | 21:50 | 100.4 °F | After the jab'],
      Jaundice: [
        'Date | Time | Age | Forehead | Chest | Cheek | Average (µmol/L)',
        '4 Mar 2024 | 09:00 | 2m 3d | 171 | 205 | 188 | 188',
      ],
      Stool: [
        'Date | Time | Color | Amount | Form | Milk curds',
        '5 Mar 2024 | 09:00 | Green | Small | Loose | Yes',
      ],
      'Other notes': [
        'Date | Time | Entry | Details | Note',
        '5 Mar 2024 | 10:00 | Formula | 4 fl oz | Spat up',
      ],
    });
  });

  it('heads with the last measurement from before the period, never one from after it', async () => {
    const weights = [
      ['2024-01-20', 4.1],
      ['2024-02-10', 4.9],
      ['2024-03-07', 5.6],
    ];
    const { source } = await summaryWith(
      weights.map(([day, kg]) => ({ type: 'weight', time: `${day}T09:00`, kg })),
    );
    expect(source.match(/[\d.]+ kg/g)).toEqual(['4.9 kg']);
    expect(source).toContain('10 Feb 2024, at 1m 9d');
  });
});

describe('the spreadsheet', () => {
  it('has plain numbers, under headings that name the unit', async () => {
    expect((await sheetOf(READINGS, { units: IMPERIAL })).rows).toMatchObject([
      { Date: '2024-03-02', Entry: 'Weight', Details: '7 lb 8 oz', 'Weight (lb)': '7.5' },
      { Time: '21:50', 'Temperature (°F)': '100.4', Note: 'After the jab' },
      { 'Jaundice: Chest (µmol/L)': '205', 'Jaundice: Average (µmol/L)': '188' },
      { 'Stool: Color': 'Green', 'Stool: Form': 'Loose', 'Stool: Milk curds': 'Yes' },
    ]);
  });

  it('tells Excel that it is UTF-8, and follows a region that writes 3,402', async () => {
    const { csv, rows } = await sheetOf(READINGS, { decimalComma: true });
    expect(csv).toMatch(/^\ufeffDate;Time;/);
    expect(rows[0]['Weight (kg)']).toBe('3,402');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '=1+1\nand more'])(
    'keeps the note %j as text',
    async (note) => {
      const { rows } = await sheetOf([formula('2024-03-02T09:00', 90, { note })]);
      expect(rows[0].Note).toBe(`'${note}`);
    },
  );

  it('keeps a formula as text behind anything that does not show', async () => {
    const controls = Array.from({ length: 160 }, (_, code) => String.fromCharCode(code)).filter((sign) =>
      /\p{Cc}/u.test(sign),
    );
    const unseen = [...controls, ...'\u00ad\u200b\u2060\ufe0f\uffff\u{e0001}', ' \0\ufeff\0'];
    const notes = unseen.map((lead) => `\0${lead}=1+1`);
    const { rows } = await sheetOf(notes.map((note) => formula('2024-03-02T09:00', 90, { note })));
    expect(rows.map((row) => row.Note).sort()).toEqual(notes.map((note) => `'${note}`).sort());
  });

  it('keeps any note whole and in its own cell', async () => {
    const sign = fc.constantFrom(...'a会👶,;"\'\n\r\t =');
    const notes = fc
      .sample(fc.string({ unit: sign }), { seed: 1, numRuns: 200 })
      .map((typed) => `a${typed}a`);
    const records = notes.map((note) => formula('2024-03-02T09:00', 90, { note }));
    for (const decimalComma of [false, true]) {
      const { rows } = await sheetOf(records, { decimalComma });
      expect(rows.map((row) => row.Note).sort()).toEqual([...notes].sort());
    }
  });
});
