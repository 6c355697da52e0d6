import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fieldsOf, RECORD_TYPES } from '../entities/record';
import { measureText, UNIT_CHOICES } from '../units';
import { parseAmount, typedAmount } from './amounts';

const fieldOf = (type) => fieldsOf(type)[0][1];
const read = (type, unit, text, ounces?) => parseAmount({ text, ounces }, fieldOf(type), unit);

test.each([
  ['weight', 'kg', '3,45', 3.45, '3.45 kg'],
  ['weight', 'lb', '7 lb 8 oz', 3.402, '7 lb 8 oz'],
  ['weight', 'lb', '7lbs 8', 3.402, '7 lb 8 oz'],
  ['weight', 'lb', '7.5', 3.402, '7 lb 8 oz'],
  ['weight', 'kg', '3562 g', 3.562, '3.562 kg'],
  ['weight', 'kg', '7 lb 8 oz', 3.402, '3.402 kg'],
  ['weight', 'lb', '3402 g', 3.402, '7 lb 8 oz'],
  ['formula', 'ml', '4 oz', 118, '118 ml'],
  ['formula', 'floz', '120 ml', 120, '4.1 fl oz'],
  ['formula', 'floz', '4 1/2', 133, '4.5 fl oz'],
  ['formula', 'floz', '4½', 133, '4.5 fl oz'],
  ['height', 'in', '20 1/2', 52.07, '20.5 in'],
  ['pump', 'ml', '1,000', 1000, '1000 ml'],
  ['temp', 'celsius', '100.4 °F', 38, '38.0 °C'],
  ['temp', 'fahrenheit', '100.4', 38, '100.4 °F'],
  ['temp', 'celsius', '38℃', 38, '38.0 °C'],
  ['height', 'in', '20.25"', 51.44, '20.25 in'],
  ['formula', 'floz', '4 oz', 118, '4 fl oz'],
  ['formula', 'floz', '2.25', 67, '2.25 fl oz'],
  ['jaundice', 'umol', '171 µmol/L', 10, '171 µmol/L'],
])('%s in %s: %j is stored as %d and shown as %s', (type, unit, text, stored, shown) => {
  expect(read(type, unit, text)).toEqual({ value: stored });
  expect(measureText(stored, unit)).toBe(shown);
});

test.each([
  ['weight', 'kg', '3500', 'grams', '3.5 kg'],
  ['weight', 'lb', '3402', 'grams', '7 lb 8 oz'],
  ['temp', 'celsius', '100.4', '°F', '38.0 °C'],
  ['temp', 'fahrenheit', '38', '°C', '100.4 °F'],
  ['height', 'cm', '20', 'in', '50.8 cm'],
  ['formula', 'floz', '118', 'ml', '4 fl oz'],
  ['jaundice', 'mgdl', '171', 'µmol/L', '10.0 mg/dL'],
])('%s in %s: %j looks like %s, so %s is offered', (type, unit, text, looksLike, offer) => {
  expect(read(type, unit, text).problem).toMatchObject({ values: { looksLike }, offers: [offer] });
  expect(read(type, unit, offer).problem).toBeUndefined();
});

test.each([
  ['formula', 'ml', '120.5', undefined, 'care.problems.wholeMl'],
  ['formula', 'ml', '0.5', undefined, 'care.problems.wholeMl'],
  ['pump', 'floz', '-0.01', undefined, 'care.problems.range'],
  ['formula', 'ml', '4 kg', undefined, 'unit'],
  ['formula', 'ml', '40 oz', undefined, 'care.problems.range'],
  ['weight', 'lb', '7 lb 8 oz', '4', 'care.problems.poundsTwice'],
  ['weight', 'lb', '7', '-4', 'care.problems.ounces'],
  ['weight', 'lb', '7', '16', 'care.problems.ounces'],
  ['weight', 'lb', '7.5', '8', 'care.problems.poundsTwice'],
  ['weight', 'lb', '', '8', 'required'],
  // A near miss is a slip of the thumb, not another unit.
  ['weight', 'kg', '35.1', undefined, 'care.problems.range'],
  ['weight', 'kg', '64', undefined, 'care.problems.range'],
  ['height', 'cm', '29', undefined, 'care.problems.range'],
  ['jaundice', 'mgdl', '31', undefined, 'care.problems.range'],
])('%s in %s: %j (ounces %j) is refused with %s', (type, unit, text, ounces, code) => {
  const { problem } = read(type, unit, text, ounces);
  expect([problem?.code, problem?.offers]).toEqual([code, undefined]);
});

const everyUnit = RECORD_TYPES.flatMap((type) =>
  fieldsOf(type).flatMap(([name, field]) =>
    field.kind === 'measure'
      ? UNIT_CHOICES[field.measure].map((unit) => [`${type}.${name}`, unit, field])
      : [],
  ),
);

describe.each(everyUnit)('%s in %s', (_, unit, field) => {
  const { min, max } = parseAmount({ text: '-1' }, field, unit).problem.values;

  test('both limits that the message names are accepted', () => {
    for (const text of [min, max]) {
      expect(field.schema.safeParse(parseAmount({ text }, field, unit).value).success).toBe(true);
    }
  });

  test('what is typed shows again unchanged, and the server accepts it', () => {
    const perUnit = { kg: 1000, lb: 160, ml: 1, umol: 1 }[unit] ?? 10;
    const [lowest, highest] = unit === 'lb' ? [1.2, 77] : [parseFloat(min), parseFloat(max)];
    const steps = fc.integer({ min: Math.ceil(lowest * perUnit), max: Math.floor(highest * perUnit) });
    fc.assert(
      fc.property(steps, (step) => {
        const typed =
          unit === 'lb'
            ? { text: String(Math.floor(step / 160)), ounces: String((step % 160) / 10) }
            : { text: String(step / perUnit) };
        const stored = field.schema.parse(parseAmount(typed, field, unit).value);
        expect(typedAmount(stored, unit)).toEqual(typed);
      }),
      { seed: 4 },
    );
  });
});
