import type { CalendarDate } from './calendar';
import { differingFields, isSameValue, type Payload } from './entities';
import { photoIdsOf } from './photos';

export type FieldOf<Values> = keyof Values & string;

/** What the user has done to a form. Everything else in it follows the stored entry, or the clock. */
export interface Draft<Values, Saved> {
  touched: Partial<Values>;
  /** The touched fields that hold words, an amount or a photo. Without any, the draft is not worth keeping. */
  content: FieldOf<Values>[];
  /** The entry that is being edited, with each touched field as the user last saw it. */
  opened?: Saved;
  /** The day on which it first had content. */
  begun?: CalendarDate;
}

export interface FormShape<Values, Saved> {
  /** The entry that the form edits, as it is now. */
  entry?: Saved;
  /** What the fields show for an entry, or for a new one. It must be plain JSON. */
  typed(entry: Saved | undefined): Values;
  /** The fields for words, amounts and photos. */
  contentFields: FieldOf<Values>[];
  /** A new entry's date follows the calendar until there is something to date. */
  dateField?: FieldOf<Values>;
}

export const NO_DRAFT: Draft<object, never> = { touched: {}, content: [] };

const fieldsIn = <Values>(values: Partial<Values>): FieldOf<Values>[] =>
  Object.keys(values) as FieldOf<Values>[];

function picked<Values>(
  values: Partial<Values>,
  wanted: (field: FieldOf<Values>) => boolean,
): Partial<Values> {
  const fields = fieldsIn(values).filter(wanted);
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Values>;
}

function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return value === null || (typeof value === 'object' && Object.values(value).every(isBlank));
}

/** Emptying a field of a saved entry is content too. */
function contentOf<Values, Saved>(
  touched: Partial<Values>,
  shape: FormShape<Values, Saved>,
): FieldOf<Values>[] {
  const untouched = shape.typed(shape.entry);
  return shape.contentFields.filter(
    (field) =>
      field in touched &&
      !isSameValue(touched[field], untouched[field]) &&
      (shape.entry !== undefined || !isBlank(touched[field])),
  );
}

/** The entry as the user knows it: as it is now, but for changes that a touched field hides from them. */
export function openedOf<Values, Saved>(
  { touched, opened }: Draft<Values, Saved>,
  { entry, typed }: FormShape<Values, Saved>,
): Saved | undefined {
  if (!entry || !opened) return entry;
  const seen = typed(opened);
  const hidden = differingFields(opened as Payload, entry as Payload).filter((name) => {
    const changed = typed({ ...opened, [name]: (entry as Payload)[name] });
    return fieldsIn(touched).some((field) => !isSameValue(seen[field], changed[field]));
  });
  return { ...entry, ...picked<Saved>(opened, (name) => hidden.includes(name)) };
}

/** The touched fields that someone else has since changed to something else. */
export function contestedFields<Values, Saved>(
  { touched, opened }: Draft<Values, Saved>,
  { entry, typed }: FormShape<Values, Saved>,
): FieldOf<Values>[] {
  if (!entry || !opened) return [];
  const [seen, theirs] = [typed(opened), typed(entry)];
  return fieldsIn(touched).filter(
    (field) => !isSameValue(theirs[field], seen[field]) && !isSameValue(theirs[field], touched[field]),
  );
}

/** Fields that change together are touched together. Put back as they were, they are untouched again. */
export function touch<Values, Saved>(
  draft: Draft<Values, Saved>,
  changes: Partial<Values>,
  shape: FormShape<Values, Saved>,
  today: CalendarDate,
): Draft<Values, Saved> {
  const { entry, dateField } = shape;
  const untouched = shape.typed(entry);
  const isPutBack = fieldsIn(changes).every((field) => isSameValue(changes[field], untouched[field]));
  const touched = picked<Values>(
    { ...draft.touched, ...changes },
    (field) => !isPutBack || !(field in changes),
  );
  const content = contentOf(touched, shape);
  if (content.length > 0 && dateField && !entry) touched[dateField] ??= untouched[dateField];
  const begun = draft.begun ?? (content.length > 0 ? today : undefined);
  return { touched, content, opened: openedOf(draft, shape), begun };
}

/** The user has seen the newer values of these fields, so saving replaces them knowingly. */
export function acknowledge<Values, Saved>(
  draft: Draft<Values, Saved>,
  fields: FieldOf<Values>[],
  shape: FormShape<Values, Saved>,
): Draft<Values, Saved> {
  const others = picked(draft.touched, (field) => !fields.includes(field));
  return { ...draft, opened: openedOf({ ...draft, touched: others }, shape) };
}

/**
 * Reads a stored draft. Up to release 0.1.1 that was the form's values, often all of them,
 * with the entry beside them as `opened` and a record's own fields under `values`.
 */
export function draftFrom<Values, Saved>(
  stored: object | undefined,
  shape: FormShape<Values, Saved>,
): Draft<Values, Saved> {
  if (!stored) return NO_DRAFT as Draft<Values, Saved>;
  if ('touched' in stored) return stored as Draft<Values, Saved>;
  const old = stored as { opened?: Saved | null; values?: object };
  const opened = shape.entry && (old.opened ?? shape.entry);
  const seen = shape.typed(opened);
  const values = { ...old, ...old.values } as Partial<Values>;
  const touched = picked(
    values,
    (field) => field in (seen as object) && !isSameValue(values[field], seen[field]),
  );
  const content = contentOf(touched, shape);
  return content.length > 0 ? { touched, content, opened } : (NO_DRAFT as Draft<Values, Saved>);
}

/** A draft's words and amounts as they were typed, a field to a line. */
export function wordsOfDraft({ touched = {}, content = [] }: Partial<Draft<Payload, unknown>>): string {
  const photoIds = photoIdsOf(touched);
  const lines = content.map((field) => {
    const value = touched[field];
    if (typeof value === 'string') return photoIds.includes(value) ? '' : value;
    const { text, ounces, time } = (value ?? {}) as Record<string, string | undefined>;
    return [text, ounces, time].filter(Boolean).join(' ');
  });
  return lines.filter(Boolean).join('\n');
}
