import type { CalendarDate } from '@/domain/calendar';
import { layOutChart, type ChartSize } from '@/domain/growth/chart';
import { curveAgeOn, GROWTH_MEASURES, type Measurement } from '@/domain/growth/measurements';
import { spanFor, type ChartSpan } from '@/domain/growth/spans';
import type { Units } from '@/domain/units';
import type { Reader } from '@/lib/core/db/store';
import { formatBornOrDue } from '@/lib/family/ages';
import { markup, type Html } from '@/lib/kit/documents/html';
import { INKS, type Printable } from '@/lib/kit/documents/page';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import {
  chartCaption,
  describeCorrection,
  describeMeasurement,
  labelText,
  referenceOf,
  type ChartedBaby,
  type Curve,
} from './describe';
import { readMeasurements } from './queries';

const STYLE = `
  section { display: inline-block; width: 48%; vertical-align: top; break-inside: avoid; }
  section:nth-of-type(odd) { margin-right: 3%; }
  section:only-of-type { width: 100%; margin: 0; }
  section p { font-size: 8pt; }
  td { padding-top: 2pt; padding-bottom: 2pt; }
`;

interface Series {
  curve: Curve;
  /** Oldest first, and at least one. */
  measurements: Measurement[];
}

function chartPicture({ curve, measurements }: Series, span: ChartSpan, size: ChartSize): Html {
  const chart = layOutChart({ ...referenceOf(curve), measurements, span }, size);
  const labels = chart.labels.map(
    (label) =>
      markup`<text x="${label.x}" y="${label.y}" text-anchor="${label.anchor}">${labelText(label)}</text>`,
  );
  return markup`<svg role="img" aria-label="${chartCaption(curve)}" viewBox="0 0 ${size.width} ${size.height}" fill="none">
    <path d="${chart.grid}" stroke="${INKS.rule}"/>
    <path d="${chart.wideBand}" fill="${INKS.accent}" fill-opacity="0.12"/>
    <path d="${chart.narrowBand}" fill="${INKS.accent}" fill-opacity="0.14"/>
    <path d="${chart.edges}" stroke="${INKS.outline}" stroke-width="0.75"/>
    <path d="${chart.median}" stroke="${INKS.accent}" stroke-width="1.5"/>
    <path d="${chart.trace}" stroke="${INKS.warm}" stroke-width="1.5"/>
    <path d="${chart.dots}" fill="${INKS.warm}"/>
    <g fill="${INKS.quiet}" font-size="${size.fontSize}">${labels}</g>
  </svg>`;
}

function section(series: Series, span: ChartSpan, size: ChartSize): Html {
  const latest = describeMeasurement(series.curve, series.measurements.at(-1)!);
  return markup`<section>
    <h2>${t(`growth.measure.${series.curve.measure}.name`)}</h2>
    <p class="quiet">${chartCaption(series.curve)}</p>
    ${chartPicture(series, span, size)}
    <p>${t('growth.document.latest', latest)} ${latest.meaning}</p>
  </section>`;
}

/** A row for each day, since a check-up takes all three measures at once. */
function table(all: Series[]): Html {
  const columns = all.map(({ curve, measurements }) =>
    measurements.map((one) => ({ day: one.date, ...describeMeasurement(curve, one) })),
  );
  const days = new Map(columns.flat().map((words) => [words.day, words]));
  const rows = [...days.keys()].sort().map((day) => {
    const cells = columns.map((column) =>
      column
        .filter((words) => words.day === day)
        .map((words) => markup`<div>${t('growth.ranked', words)}</div>`),
    );
    const { date, age } = days.get(day)!;
    return markup`<tr>${[date, age, ...cells].map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  });
  const headings = [
    t('growth.columns.date'),
    t('growth.columns.age'),
    ...all.map(({ curve }) => t(`growth.measure.${curve.measure}.name`)),
  ];
  return markup`<h2>${t('growth.measurements')}</h2><table>
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}

/** The curve of each measure that has entries, up to the baby's age and all on one page; then every value. */
export async function growthDocument(
  db: Reader,
  baby: ChartedBaby,
  units: Units,
  today: CalendarDate,
): Promise<Printable> {
  const span = spanFor(curveAgeOn(baby, today));
  const all: Series[] = [];
  for (const measure of GROWTH_MEASURES) {
    const measurements = await readMeasurements(db, baby, measure);
    if (measurements.length > 0) all.push({ curve: { baby, measure, units }, measurements });
  }
  const size = { width: all.length > 1 ? 330 : 680, height: 290, fontSize: 11 };
  const title = t('growth.document.title', { name: baby.name });
  const dates = t('growth.document.dates', { born: formatBornOrDue(baby), today: formatDate(today) });
  const correction = describeCorrection(baby);
  return {
    title,
    body: markup`<h1>${title}</h1><p class="quiet">${dates}<br>${correction !== null && markup`${correction}<br>`}${t('growth.credit')}</p>${all.map((series) => section(series, span, size))}${table(all)}`,
    style: STYLE,
  };
}
