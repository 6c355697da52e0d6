import { palettes } from '@/lib/kit/theme/palettes';
import { markup, type Html } from './html';

export interface Printable {
  /** Names the document and its file. */
  title: string;
  body: Html;
  /** Rules on top of the shared ones. Never text that a user wrote. */
  style?: string;
}

/** In points. */
export interface Paper {
  width: number;
  height: number;
}

export const PAGE_MARGIN = 42;

/** Paper is white, whichever theme the phone is in. */
export const INKS = palettes.light;

const A4: Paper = { width: 595, height: 842 };
const LETTER: Paper = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'VE'];

export function paperOf(region: string | null): Paper {
  return region && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

const SHARED_STYLE = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 10pt/1.45 Inter, -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    color: ${INKS.ink}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  }
  h1 { font-size: 22pt; line-height: 1.2; }
  h2 {
    margin: 20pt 0 6pt; font-size: 9pt; letter-spacing: 0.08em; text-transform: uppercase;
    color: ${INKS.accent}; break-after: avoid;
  }
  table { width: 100%; border-collapse: collapse; font-size: 9pt; font-variant-numeric: tabular-nums; }
  tr, svg, img { break-inside: avoid; }
  th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${INKS.rule}; }
  thead th { background: ${INKS.accentWash}; vertical-align: bottom; overflow-wrap: normal; }
  svg, img { max-width: 100%; }
  .quiet { color: ${INKS.quiet}; }
  .typed { white-space: pre-wrap; }
`;

/** The whole page. It can load nothing and run nothing, so pictures are data URIs or inline SVG. */
export function pageSource({ title, body, style = '' }: Printable, paper: Paper, margin: number): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
${markup`<title>${title}</title>`.source}
<style>@page { size: ${paper.width}pt ${paper.height}pt; margin: ${margin}pt; }${SHARED_STYLE}${style}</style>
</head>
<body>${body.source}</body>
</html>`;
}
