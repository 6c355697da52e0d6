/** Why typed input was refused. `code` is a key in the app's text: whole, or under `problems`. */
export interface Problem {
  code: string;
  values?: Record<string, string | number>;
  /** What may have been meant, each as text that its field reads in one way only. */
  offers?: string[];
}

export type Parsed<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

export function refuse(code: string, values?: Problem['values']): { problem: Problem } {
  return { problem: { code, values } };
}

export function offer(offers: string[], code: string, values?: Problem['values']): { problem: Problem } {
  return { problem: { code, values, offers } };
}

// The zero of each script's digits: Arabic, Persian, N'Ko, the Indic scripts, Thai, Lao, Tibetan, Burmese, Khmer, Mongolian.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1810,
];

const PLAIN_SIGNS: Record<string, string> = {
  '。': '.',
  '\u066b': '.',
  '\u066c': "'",
  '\u060c': ',',
  '\u2044': '/',
  ...Object.fromEntries(
    ZEROS.flatMap((zero) => [...'0123456789'].map((digit) => [String.fromCharCode(zero + +digit), digit])),
  ),
};
const OTHER_SIGN = new RegExp(`[${Object.keys(PLAIN_SIGNS).join('')}]`, 'g');

/** Digits and signs of any script or width become plain ones, and invisible marks that ride along with a paste go. */
export function plainText(typed: string): string {
  return (
    typed
      // Without the space, 4½ would become 41/2.
      .replace(/[¼-¾⅐-⅞]|[¹²³⁴-⁹]+[\u2044/]/g, ' $&')
      .normalize('NFKC')
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(OTHER_SIGN, (sign) => PLAIN_SIGNS[sign]!)
      .trim()
  );
}

export type Problems<Field extends string> = Partial<Record<Field, Problem>>;

export type ParsedForm<Values> =
  | { values: Values; problems?: undefined }
  | { values?: undefined; problems: Problems<keyof Values & string> };

/** Gathers a form's fields into all of their values, or all of their problems. */
export function parseForm<Values extends object>(fields: {
  [Field in keyof Values]: Parsed<Values[Field]>;
}): ParsedForm<Values> {
  const parsed = Object.entries<Parsed<unknown>>(fields);
  const refused = parsed.filter(([, field]) => field.problem);
  if (refused.length > 0) {
    const problems = Object.fromEntries(refused.map(([name, field]) => [name, field.problem]));
    return { problems: problems as Problems<keyof Values & string> };
  }
  return { values: Object.fromEntries(parsed.map(([name, field]) => [name, field.value])) as Values };
}

export function parseChoice<Value>(chosen: Value | null | undefined): Parsed<Value> {
  return chosen === null || chosen === undefined ? refuse('choose') : { value: chosen };
}
