import { describe, expect, test } from 'vitest';
import { SEXES } from '@/domain/entities/baby';
import { layOutChart } from '@/domain/growth/chart';
import { BANDS, percentileOf, rankOf, valueAt, zScoreOf } from '@/domain/growth/lms';
import { GROWTH_MEASURES, MEASURED_AS, measurementOf } from '@/domain/growth/measurements';
import { CHART_SPANS, spanFor, WHOLE_SPAN } from '@/domain/growth/spans';
import { UNIT_CHOICES } from '@/domain/units';
import { growthTable } from './tables';

const boysWeight = growthTable('weight', 'boy');

describe('percentiles', () => {
  test.each([
    ['weight', 90, 6.4, 0.073, 53],
    ['weight', 274, 8.0229, -0.951, 17],
    ['height', 274, 71.12, -0.379, 35],
  ] as const)("a boy's %s at %d days of %d has z %d and is P%d", (measure, day, value, z, rank) => {
    const table = growthTable(measure, 'boy');
    expect(Math.abs(zScoreOf(value, table[day]) - z)).toBeLessThan(0.001);
    expect(rankOf(table, day, value)).toBe(rank);
  });

  test("the bands at birth are WHO's published ones", () => {
    const weights = BANDS.map(({ z }) => valueAt(z, boysWeight[0]).toFixed(3));
    expect(weights).toEqual(['2.507', '2.865', '3.346', '3.878', '4.350']);
    expect(valueAt(0, growthTable('height', 'girl')[0])).toBeCloseTo(49.148, 3);
    expect(valueAt(0, growthTable('head', 'boy')[0])).toBeCloseTo(34.462, 3);
    for (const { z, percentile } of BANDS) expect(percentileOf(z)).toBeCloseTo(percentile, 6);
  });

  test('every day of every table ranks its own curves rightly', () => {
    for (const table of GROWTH_MEASURES.flatMap((measure) => SEXES.map((sex) => growthTable(measure, sex)))) {
      const ranks = table.map((lms, day) => BANDS.map(({ z }) => rankOf(table, day, valueAt(z, lms))).join());
      expect([...new Set(ranks)]).toEqual(['3,15,50,85,97']);
    }
  });

  test('far values, and ages outside 0 to 60 months, get no number', () => {
    const atZ = (z) => rankOf(boysWeight, 90, valueAt(z, boysWeight[90]));
    expect([-2.33, -2.32, 2.32, 2.33].map(atZ)).toEqual(['below', 1, 99, 'above']);
    expect([0.5, 35].map((kg) => rankOf(boysWeight, 0, kg))).toEqual(['below', 'above']);
    expect([-2, 1826, 1827].map((day) => rankOf(boysWeight, day, 18.3))).toEqual([
      'outsideAges',
      49,
      'outsideAges',
    ]);
  });

  test("a birth weight that a relative's zone puts on the day before counts as the day of birth", () => {
    const time = new Date(2023, 11, 31, 20).toISOString();
    expect(
      measurementOf({ type: 'weight', kg: 3.3, time } as never, {
        birthDate: '2024-01-01',
        dueDate: null,
        born: true,
      }).ageDays,
    ).toBe(0);
  });
});

describe('the chart', () => {
  const size = { width: 288, height: 256, fontSize: 17.5 };
  const pointsOf = (path) =>
    [...path.matchAll(/[ML]([\d.-]+) ([\d.-]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
  const at = (ageDays, value) => ({ id: '', date: '', ageDays, value });

  test("it opens at the narrowest range that holds the baby's age", () => {
    expect([-1, 3, 61, 62, 365, 366, 3000].map((days) => spanFor(days).months)).toEqual([
      2, 2, 2, 6, 12, 24, 60,
    ]);
  });

  test('a point stands where the axes say, in the chosen unit', () => {
    const measurements = [at(-30, 3), at(183, 20 * 0.45359237), at(184, 9)];
    const { trace, labels } = layOutChart(
      { table: boysWeight, measurements, span: spanFor(90), unit: 'lb' },
      size,
    );
    const label = (kind, number) => labels.find((one) => one.kind === kind && one.number === number);
    expect(pointsOf(trace)).toEqual([
      {
        x: expect.closeTo(label('month', 6).x, 0),
        y: expect.closeTo(label('value', 20).y - size.fontSize / 3, 0),
      },
    ]);
  });

  test('the step from lying length to standing height is drawn within one day', () => {
    const input = {
      table: growthTable('height', 'boy'),
      measurements: [],
      span: WHOLE_SPAN,
      unit: 'cm',
    } as const;
    const median = pointsOf(layOutChart(input, size).median);
    const drops = median
      .slice(1)
      .flatMap((point, index) => (point.y > median[index].y ? [point.x - median[index].x] : []));
    expect(drops).toEqual([expect.closeTo(0.1, 0)]);
  });

  test('in large text, every label and even an outlying point stays inside the picture', () => {
    for (const measure of GROWTH_MEASURES) {
      const outliers = { weight: [0.5, 35], height: [30, 130], head: [25, 60] }[measure].map((value) =>
        at(9, value),
      );
      const inputs = SEXES.flatMap((sex) =>
        CHART_SPANS.flatMap((span) =>
          UNIT_CHOICES[MEASURED_AS[measure]].flatMap((unit) =>
            [[], outliers].map((measurements) => ({
              table: growthTable(measure, sex),
              span,
              unit,
              measurements,
            })),
          ),
        ),
      );
      for (const input of inputs) {
        const { labels, trace } = layOutChart(input, size);
        const heights = [...labels, ...pointsOf(trace)].map(({ y }) => y);
        expect(Math.min(...heights)).toBeGreaterThan(0.75 * size.fontSize);
        expect(Math.max(...heights)).toBeLessThan(size.height);
      }
    }
  });
});
