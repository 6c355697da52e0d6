/** Why typed input was refused. `code` is a key in the app's text: whole, or under `problems`. */
export interface Problem {
  code: string;
  values?: Record<string, string | number>;
}

export type Parsed<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

export function refuse(code: string, values?: Problem['values']): { problem: Problem } {
  return { problem: { code, values } };
}

/** Full-width digits and signs become plain ones, and invisible marks that ride along with a paste go. */
export function plainText(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/。/g, '.')
    .trim();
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
