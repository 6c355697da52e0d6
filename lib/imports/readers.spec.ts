import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { parse, unparse } from 'papaparse';
import { describe, expect, test, vi } from 'vitest';
import { definitionOf } from '@/domain/entities';
import { likelyBabies } from '@/domain/imports/placing';
import { findZones } from '@/domain/imports/zones';
import { gist, HUCKLEBERRY_HEADER, madeUpFiles, RIGHT_RESULTS } from '@/e2e/support/imports';
import { LEO, MIA, readExports } from '@/e2e/support/tracker-files';
import { formatProblem } from '@/lib/kit/text/format';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const FOLDERS = Object.keys(RIGHT_RESULTS);

const huckleberry = (...rows) => ({ 'export.csv': [HUCKLEBERRY_HEADER, ...rows].join('\n') });
const gists = ({ entries }) => entries.map(({ payload }) => gist(payload));
const ids = ({ entries }) => entries.map(({ id }) => id);
const listed = ({ leftOut }) =>
  leftOut.map(({ file, line, problem }) => [file, line, formatProblem(problem)]);

function cellsOf(content): string[][] {
  const rows = parse<string[]>(String(content), { delimiter: ',', skipEmptyLines: true }).data;
  return rows.map((row) => rows[0].map((_, at) => row[at] ?? ''));
}

test.each(FOLDERS)('%s gives its right result, loose or in a ZIP', async (folder) => {
  const { app, mia, leo = [], leftOut } = RIGHT_RESULTS[folder];
  const read = await readExports(madeUpFiles(folder));
  const of = (babyId) => gists({ entries: read.entries.filter(({ payload }) => payload.babyId === babyId) });
  expect(new Set(read.tables.map(({ tracker }) => tracker.name))).toEqual(new Set([app]));
  expect(of(MIA).sort()).toEqual([...mia].sort());
  expect(of(LEO)).toEqual(leo);
  expect(listed(read)).toEqual(leftOut ? [leftOut] : []);
  expect((await readExports({ download: zipSync(madeUpFiles(folder)) })).entries).toEqual(read.entries);
});

describe('an export that went through a spreadsheet gives the same entries, ids included', () => {
  const eachCell = ([header, ...rows]: string[][], change) => [header, ...rows.map((row) => row.map(change))];
  const SAVINGS: Record<string, (rows: string[][]) => string> = {
    'semicolons and decimal commas': (rows) =>
      unparse(
        eachCell(rows, (cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
        { delimiter: ';' },
      ),
    'marks between thousands': (rows) =>
      unparse(eachCell(rows, (cell) => (/^\d+$/.test(cell) ? Number(cell).toLocaleString('en') : cell))),
    'tabs and a byte order mark': (rows) => `\ufeff${unparse(rows, { delimiter: '\t' })}`,
    'a title and empty rows': (rows) =>
      unparse([['Our log; 2025'], [], ...rows.flatMap((row) => [row, row.map(() => '')])]),
    'headers in upper case and another order': ([header, ...rows]) =>
      unparse([header.map((label) => label.toUpperCase()), ...rows].map((row) => row.reverse())),
    'dates with the name of the month': (rows) =>
      unparse(
        eachCell(rows, (cell) => cell.replace(/^2025-03-0?(\d+) 0?(\d+:\d\d)(:00)?$/, '$1-Mar-2025 $2')),
      ),
    'lengths and numbers written anew': (rows) =>
      unparse(
        eachCell(rows, (cell) =>
          /^\d{13}$/.test(cell)
            ? Number(cell).toExponential(5).toUpperCase()
            : cell.replace(/^0?(\d+:\d\d)$/, '$1:00').replace(/^(\d+)\.0$/, '$1'),
        ),
      ),
  };

  test.each(Object.keys(SAVINGS))('%s', async (saving) => {
    for (const folder of FOLDERS) {
      const files = madeUpFiles(folder);
      const saved = Object.entries(files).map(([name, content]) => [name, SAVINGS[saving](cellsOf(content))]);
      const [before, after] = [await readExports(files), await readExports(Object.fromEntries(saved))];
      expect(after.entries, folder).toEqual(before.entries);
      expect(after.leftOut, folder).toHaveLength(before.leftOut.length);
    }
  });
});

describe('what the files cannot settle', () => {
  const diapers = (...times) => ({
    'Mia_diaper.csv': ['Baby,Time,Status,Note', ...times.map((time) => `Mia,${time},Wet,`)].join('\n'),
  });

  test('day or month first is asked, unless any date tells', async () => {
    const open = diapers('04/02/2025 08:00');
    expect((await readExports(open)).survey).toMatchObject({
      order: undefined,
      orders: { question: { readings: { dayFirst: '2025-02-04', monthFirst: '2025-04-02' } } },
    });
    expect(gists(await readExports(open, { order: 'monthFirst' }))).toEqual(['diaper 04-02 08:00 wet']);
    const told = await readExports(diapers('04/02/2025 08:00', '23/02/2025 08:00'));
    expect(told.survey.orders.question).toBeUndefined();
    expect(gists(told)[0]).toBe('diaper 02-04 08:00 wet');
  });

  test("one app's order of dates does not settle another's", async () => {
    const read = await readExports({ ...madeUpFiles('glow'), ...madeUpFiles('baby-tracker-a') });
    expect(gists(read).sort()).toEqual(
      [...RIGHT_RESULTS.glow.mia, ...RIGHT_RESULTS['baby-tracker-a'].mia].sort(),
    );
  });

  test("Baby Buddy's units are suggested, and neither a unit nor a zone changes an id", async () => {
    const files = madeUpFiles('baby-buddy');
    const read = await readExports(files);
    expect(read.survey.units).toEqual({ milk: 'ml', weight: 'g' });
    expect(ids(await readExports(files, { zone: 'Asia/Tokyo' }))).toEqual(ids(read));
    const weight = { 'w.csv': 'child_id,weight,date\n1,9,2025-03-09' };
    const [kg, lb] = await Promise.all(
      ['kg', 'lb'].map((unit) => readExports(weight, { units: { weight: unit } })),
    );
    expect([kg, lb].flatMap(gists)).toEqual(['weight 03-09 12:00 kg=9', 'weight 03-09 12:00 kg=4.082']);
    expect(ids(lb)).toEqual(ids(kg));
  });

  test('a child goes to its namesake, an only child to the chosen baby, and any other is asked about', () => {
    const babies = [
      { id: MIA, name: 'Mia' },
      { id: LEO, name: 'Leo' },
    ];
    const likely = (...names) =>
      likelyBabies(
        names.map((name, at) => ({ key: String(at), name })),
        babies,
        LEO,
      );
    expect(likely('')).toEqual({ 0: LEO });
    expect(likely('MIA', 'Ada')).toEqual({ 0: MIA });
    expect(likely('', '')).toEqual({});
  });

  test('a zone is found by its city', () => {
    expect(['los ang', 'kuala lumpur', 'nowhere'].map(findZones)).toEqual([
      ['America/Los_Angeles'],
      ['Asia/Kuala_Lumpur'],
      [],
    ]);
  });
});

describe('ids', () => {
  const [wet, dry] = ['Diaper,2025-03-08 07:00,,,,,Pee,', 'Diaper,2025-03-09 07:00,,,,,Dry,'];

  test('equal rows are two entries in one file, and one in two files', async () => {
    const older = await readExports(huckleberry(wet, wet));
    expect(new Set(ids(older)).size).toBe(2);
    const both = await readExports({
      ...huckleberry(wet, wet),
      'newer.csv': huckleberry(dry, wet, wet)['export.csv'],
    });
    expect(ids(both)).toEqual([...ids(older), expect.any(String)]);
    expect(both.rows.repeated).toBe(2);
  });

  test('are never derived another way, or files that were imported would come in again', async () => {
    const firsts = await Promise.all(
      FOLDERS.map(async (folder) => ids(await readExports(madeUpFiles(folder)))[0]),
    );
    expect(firsts).toMatchInlineSnapshot(`
      [
        "01bae9fa-7567-85d4-beaf-56ab7e9e9c0c",
        "00000000-0496-8448-b5a0-8e8bbe535cbc",
        "01ba29e6-84b0-8ef6-916e-cf6cbc4741bf",
        "01ba47c0-ee02-8869-97e7-4a1d8d13e2f5",
        "01bae7e8-d195-8414-b6cf-a5a32dcb304c",
        "01baebf2-0439-80c1-8f6b-d45230385e72",
        "01baebc3-de31-8506-87e6-1cf08bff9b6f",
      ]
    `);
  });
});

describe('nothing is dropped in silence', () => {
  test('what has no field goes into the note', async () => {
    const notes = async (folder) =>
      (await readExports(madeUpFiles(folder))).entries.map(({ payload }) => payload.note).filter(Boolean);
    expect(await notes('huckleberry')).toEqual([
      'Woke once\nthen settled · Start location: Bottle',
      'Both, pee:small poo:medium · Runny',
      '=1+1',
    ]);
    expect(await notes('nara')).toContain(
      'Rolled from back to front and then straight off the edge of the play mat',
    );
  });

  const expressed = (amount, text) => ({
    'export.csv': `Start Time,Activity,Quantity,Extra data,Text\n2025-03-18 07:00,Expressed,${amount},"${text}"`,
  });

  test.each([
    [
      'half an ounce a side',
      expressed('1,oz', '1 oz (.5 oz left, .5 oz right)'),
      { leftMl: 15, rightMl: 15, note: '' },
    ],
    [
      'sides without amounts',
      expressed('120,ml', '120 ml (5m left)'),
      { eitherMl: 120, note: '120 ml (5m left)' },
    ],
    [
      'an end without a length',
      huckleberry('Bath,2025-03-18 07:00,2025-03-18 07:20,,,,,'),
      { endTime: '2025-03-18T11:20:00.000Z' },
    ],
    [
      'a total beyond its sides',
      huckleberry('Feed,2025-03-18 07:00,,00:20,00:05R,Breast,,'),
      { rightSec: 300, note: 'Total: 20 min' },
    ],
    ['milk beyond its sides', expressed('90,ml', '90 ml (30 ml left)'), { leftMl: 30, note: 'Total: 90 ml' }],
  ])('%s is kept', async (_what, files, payload) => {
    expect(await readExports(files)).toMatchObject({ entries: [{ payload }], leftOut: [] });
  });

  test('a note that is too long for its record is whole in the diary', async () => {
    const note = 'A long night. '.repeat(30).trim();
    const { entries } = await readExports(huckleberry(`Growth,2025-03-08 07:00,,,7kg,68cm,,${note}`));
    expect(entries).toMatchObject([
      { payload: { kg: 7, note: expect.stringMatching(/…$/) } },
      { entity: 'diary', payload: { text: note } },
      { payload: { cm: 68 } },
    ]);
  });

  test('a bad row, a bad part of a row and an unknown file cost only themselves', async () => {
    const read = await readExports({
      ...huckleberry(
        'Bath,2025-03-08 07:00,,,,,,"Two\nlines"',
        'Growth,2025-03-08 08:00,,,7kg,680cm,,',
        'Feed,2025-03-08 09:00,,,Formula,Bottle,140,',
        'Bath,2025-03-08 10:00,,,,,,"Never closed',
        'Diaper,2025-03-08 11:00,,,,,,',
        'Bath,2025-02-30 12:00,,,,,,',
        'Bath,2025-03-08 13:00,,,,,,',
      ),
      'shopping.csv': 'Item,Price\nWipes,3',
      'log.xlsx': zipSync({ 'xl/workbook.xml': new Uint8Array(1) }),
      'unicode.csv': Buffer.from(`\ufeff${HUCKLEBERRY_HEADER}`, 'utf16le'),
    });
    expect(gists(read)).toEqual([
      'activity 03-08 07:00 name=Bath',
      'weight 03-08 08:00 kg=7',
      'activity 03-08 13:00 name=Bath',
    ]);
    expect(listed(read)).toEqual([
      ['log.xlsx', undefined, expect.stringContaining('a spreadsheet’s own file')],
      ['shopping.csv', undefined, expect.stringContaining('header row')],
      ['unicode.csv', undefined, expect.stringContaining('not UTF-8')],
      ['export.csv', 4, 'Its amount is outside 30 cm to 130 cm.'],
      ['export.csv', 5, '“140” has no unit.'],
      ['export.csv', 6, 'A quotation mark in it is out of place.'],
      ['export.csv', 7, expect.stringContaining('wet, dirty or dry')],
      ['export.csv', 8, '“2025-02-30 12:00” cannot be read as a date and time.'],
    ]);
  });

  test('mangled rows never throw, and each is kept or listed', async () => {
    const files = FOLDERS.flatMap((folder) => Object.entries(madeUpFiles(folder))).map(([name, content]) => ({
      name,
      rows: cellsOf(content),
    }));
    const odd = [
      '',
      '0',
      '-1',
      '1e999',
      '9'.repeat(30),
      '99:99',
      '1/0',
      '0001-01-01 00:00',
      '9999-12-31 23:59',
      '__proto__',
      'x'.repeat(3000),
    ];
    const cell = fc.oneof(
      fc.constantFrom(...odd),
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...new Set(files.flatMap(({ rows }) => rows.flat()))),
    );
    const mangling = fc.tuple(
      fc.nat(),
      fc.array(fc.tuple(fc.nat(), fc.constantFrom(1, 1, 1, 0, 2), cell), { maxLength: 3 }),
    );

    const property = fc.asyncProperty(
      fc.constantFrom(...files),
      fc.array(mangling, { minLength: 1, maxLength: 12 }),
      async ({ name, rows: [header, ...rows] }, manglings) => {
        const mangled = manglings.map(([pick, cuts]) => {
          const row = [...rows[pick % rows.length]];
          for (const [at, removed, text] of cuts) row.splice(at % row.length, removed, text);
          return row;
        });
        const read = await readExports({ [name]: unparse([header, ...mangled]) }, { order: 'dayFirst' });
        const whollyListed = read.leftOut.filter(({ inPart }) => !inPart).length;
        expect(read.rows.kept + read.rows.profiles + whollyListed).toBe(
          mangled.filter((row) => row.join('').trim()).length,
        );
        expect(new Set(ids(read)).size).toBe(read.entries.length);
        expect(read.entries.length).toBeGreaterThanOrEqual(read.rows.kept);
        for (const { entity, payload } of read.entries)
          expect(definitionOf(entity).schema.parse(payload)).toEqual(payload);
        for (const [, , reason] of listed(read)) expect(reason).not.toBe(formatProblem({ code: 'unknown' }));
      },
    );
    await fc.assert(property, { seed: 16, numRuns: 400 });
  });
});

describe('limits', () => {
  const refusal = async (files) => formatProblem((await readExports(files)).problem);

  /** A ZIP of one file whose directory gives it this size. */
  function claiming(size) {
    const zip = Buffer.from(zipSync({ 'export.csv': new Uint8Array(2 ** 22) }));
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return { 'export.zip': zip };
  }

  test('over 100 MB is refused unread, and so is a ZIP that understates its size', async () => {
    expect(await refusal(claiming(100 * 2 ** 20 + 1))).toContain('over 100 MB');
    expect(await refusal(claiming(50_000))).toContain('does not hold what it says');
  });

  test('over 300,000 rows are refused, counted over all the files', async () => {
    const half = `${HUCKLEBERRY_HEADER}\n${'x\n'.repeat(150_000)}`;
    expect(await refusal({ 'a.csv': half, 'b.csv': `${half}x` })).toContain('over 300,000 rows');
  });
});

test("two Glow ZIPs are asked about, since they may be twins' or one baby's", async () => {
  const zip = zipSync(madeUpFiles('glow'));
  const files = { 'a.zip': zip, 'b.zip': zip };
  const { survey, entries } = await readExports(files);
  expect(likelyBabies(survey.children, [{ id: MIA, name: 'Mia' }], MIA)).toEqual({});
  expect(entries).toHaveLength(RIGHT_RESULTS.glow.mia.length);

  const [first, second] = survey.children.map(({ key }) => key);
  const twins = await readExports(files, { babyIds: { [first]: MIA, [second]: LEO } });
  for (const babyId of [MIA, LEO])
    expect(twins.entries.filter(({ payload }) => payload.babyId === babyId)).toHaveLength(entries.length);
});
