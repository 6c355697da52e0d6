export const UNIT_CHOICES = {
  weight: ['kg', 'lb'],
  length: ['cm', 'in'],
  volume: ['ml', 'floz'],
  temperature: ['celsius', 'fahrenheit'],
  bilirubin: ['mgdl', 'umol'],
} as const;

export type Measure = keyof typeof UNIT_CHOICES;
export type Unit = (typeof UNIT_CHOICES)[Measure][number];
export type Units = Record<Measure, Unit>;

/** The units in which every value is stored. */
export const METRIC: Units = {
  weight: 'kg',
  length: 'cm',
  volume: 'ml',
  temperature: 'celsius',
  bilirubin: 'mgdl',
};

export const US_CUSTOMARY: Units = {
  ...METRIC,
  weight: 'lb',
  length: 'in',
  volume: 'floz',
  temperature: 'fahrenheit',
};

interface Scale {
  /** The symbol, then other spellings that people type. */
  names: [symbol: string, ...others: string[]];
  /** How many stored units make one of these. */
  size: number;
  /** What this unit reads at the stored unit's zero. */
  zero?: number;
  decimals: number;
  /** Decimals of the stored value: enough for what was typed to show again unchanged. */
  storedDecimals: number;
  keepsZeros?: boolean;
  /** Tapes and bottles in this unit are marked in quarters. */
  quarters?: boolean;
}

export const OUNCES_PER_POUND = 16;
export const OUNCE_NAMES = ['oz', 'ounce', 'ounces'] as const;

export const SCALES: Record<Unit, Scale> = {
  kg: { names: ['kg', 'kgs', 'kilo', 'kilos', 'kilograms'], size: 1, decimals: 3, storedDecimals: 3 },
  lb: { names: ['lb', 'lbs', 'pound', 'pounds'], size: 0.45359237, decimals: 2, storedDecimals: 3 },
  cm: { names: ['cm'], size: 1, decimals: 2, storedDecimals: 2 },
  in: {
    names: ['in', 'inch', 'inches', '"', '”', '″', "''"],
    size: 2.54,
    decimals: 1,
    storedDecimals: 2,
    quarters: true,
  },
  ml: { names: ['ml', 'cc'], size: 1, decimals: 0, storedDecimals: 0 },
  floz: {
    names: ['fl oz', ...OUNCE_NAMES],
    size: 29.5735295625,
    decimals: 1,
    storedDecimals: 0,
    quarters: true,
  },
  celsius: { names: ['°C', 'C', '°'], size: 1, decimals: 1, storedDecimals: 2, keepsZeros: true },
  fahrenheit: {
    names: ['°F', 'F', '°'],
    size: 5 / 9,
    zero: 32,
    decimals: 1,
    storedDecimals: 2,
    keepsZeros: true,
  },
  mgdl: { names: ['mg/dL'], size: 1, decimals: 1, storedDecimals: 2, keepsZeros: true },
  umol: { names: ['µmol/L', 'umol/L'], size: 1 / 17.1, decimals: 0, storedDecimals: 2 },
};

export function symbolOf(unit: Unit): string {
  return SCALES[unit].names[0];
}

/** Rounds halves up as on paper, where binary fractions would take 1.005 down. */
export function rounded(value: number, decimals: number): number {
  return Math.round(Number((value * 10 ** decimals).toPrecision(12))) / 10 ** decimals;
}

/** A stored value in `unit`, unrounded. */
export function fromStored(stored: number, unit: Unit): number {
  const { size, zero = 0 } = SCALES[unit];
  return stored / size + zero;
}

export function toStored(value: number, unit: Unit): number {
  const { size, zero = 0, storedDecimals } = SCALES[unit];
  return size === 1 ? value : rounded((value - zero) * size, storedDecimals);
}

/** Rounds a value that is in `unit` to the digits that the unit shows. Pounds go by tenths of an ounce. */
export function roundedIn(value: number, unit: Unit): number {
  if (unit === 'lb') return rounded(value * OUNCES_PER_POUND, 1) / OUNCES_PER_POUND;
  const { decimals, quarters } = SCALES[unit];
  return rounded(value, quarters && Number.isInteger(rounded(value * 4, 6)) ? 2 : decimals);
}

/** A stored value in `unit`, rounded as it is shown. Totals, averages and differences start from these. */
export function shownValue(stored: number, unit: Unit): number {
  const value = fromStored(stored, unit);
  const quarter = Math.round(value * 4) / 4;
  return SCALES[unit].quarters && toStored(quarter, unit) === stored ? quarter : roundedIn(value, unit);
}

/** As a form shows it: in the stored unit, with every digit that was typed. */
export function typedValueIn(stored: number, unit: Unit): number {
  return SCALES[unit].size === 1 ? stored : shownValue(stored, unit);
}

export function poundsAndOunces(allPounds: number): { pounds: number; ounces: number } {
  const allOunces = rounded(allPounds * OUNCES_PER_POUND, 1);
  return {
    pounds: Math.floor(allOunces / OUNCES_PER_POUND),
    ounces: rounded(allOunces % OUNCES_PER_POUND, 1),
  };
}

/** A value that is in `unit` already, without the dust that adding binary fractions leaves. */
export function numberText(value: number, unit: Unit): string {
  const { keepsZeros, decimals } = SCALES[unit];
  const clean = rounded(value, 6);
  return keepsZeros && Number.isInteger(clean) ? clean.toFixed(decimals) : String(clean);
}

/** "3.45 kg", "7 lb 8 oz" or "38.0 °C", for a value that is in `unit` already. */
export function quantityText(value: number, unit: Unit): string {
  if (unit !== 'lb') return `${numberText(value, unit)} ${symbolOf(unit)}`;
  const { pounds, ounces } = poundsAndOunces(value);
  const parts = [pounds > 0 && `${pounds} lb`, (ounces > 0 || pounds === 0) && `${ounces} oz`];
  return parts.filter(Boolean).join(' ');
}

export function measureText(stored: number, unit: Unit): string {
  return quantityText(shownValue(stored, unit), unit);
}
