import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { BANDS, valueAt, zScoreOf } from '@/domain/growth/lms';
import { growthTable } from './tables';

const folder = process.env.WHO_REFERENCE_DIR;

function rowsOf(file) {
  const source = readFileSync(path.join(folder, file), 'utf8');
  const { data } = Papa.parse(source, { header: true, dynamicTyping: true, skipEmptyLines: true });
  return data.map((row) => ({ ...row, lms: growthTable(row.measure, row.sex)[row.age_days] }));
}

function worstOf(name, differences) {
  expect(differences).not.toHaveLength(0);
  const worst = Math.max(...differences.map(Math.abs));
  console.log(`${name}: ${differences.length} values, worst difference ${worst.toFixed(5)}`);
  return worst;
}

describe.skipIf(!folder)("WHO's own figures, from WHO_REFERENCE_DIR", () => {
  test('the five curves match to 0.001', () => {
    const differences = rowsOf('percentiles.csv').flatMap((row) =>
      BANDS.map(({ z, percentile }) => valueAt(z, row.lms) - row[`p${percentile}`]),
    );
    expect(worstOf('Curves', differences)).toBeLessThanOrEqual(0.001);
  });

  test("z-scores match to 0.01, but for weights beyond ±3, where WHO's software leaves the formula", () => {
    const rows = rowsOf('survey.csv');
    const isFarWeight = ({ measure, z }) => measure === 'weight' && Math.abs(z) > 3;
    const difference = ({ value, lms, z }) => zScoreOf(value, lms) - z;
    expect(worstOf('z-scores', rows.filter((row) => !isFarWeight(row)).map(difference))).toBeLessThanOrEqual(
      0.01,
    );
    expect(worstOf('Far weights', rows.filter(isFarWeight).map(difference))).toBeLessThan(0.3);
  });
});
