/** Markup that is safe to embed. Only the `markup` tag makes it. */
class Html {
  constructor(readonly source: string) {}
}

export type { Html };

type Embedded = Html | string | number | false | null | undefined | Embedded[];

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function embed(value: Embedded): string {
  if (value instanceof Html) return value.source;
  if (Array.isArray(value)) return value.map(embed).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (sign) => ENTITIES[sign as keyof typeof ENTITIES]);
}

/**
 * A template for HTML or SVG whose values stay text, in content and in quoted attributes. Other templates and lists nest.
 * Prettier would reflow a tag named `html`, and add spaces to text whose line breaks are kept.
 */
export function markup(parts: TemplateStringsArray, ...values: Embedded[]): Html {
  return new Html(parts.map((part, index) => part + embed(values[index])).join(''));
}
