import { daysBetween, type CalendarDate } from '@/domain/calendar';
import { layOutChart } from '@/domain/growth/chart';
import { GROWTH_MEASURES, type Measurement } from '@/domain/growth/measurements';
import { spanFor, type ChartSpan } from '@/domain/growth/spans';
import type { Units } from '@/domain/units';
import type { Reader } from '@/lib/core/db/store';
import type { Baby } from '@/lib/family/babies';
import { markup, type Html } from '@/lib/kit/documents/html';
import { INKS, type Printable } from '@/lib/kit/documents/page';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { chartCaption, describeMeasurement, labelText, referenceOf, type Curve } from './describe';
import { readMeasurements } from './queries';

const SIZE = { width: 680, height: 400, fontSize: 12 };
const COLUMNS = ['date', 'age', 'value', 'rank'] as const;

function chartPicture(curve: Curve, measurements: Measurement[], span: ChartSpan): Html {
  const chart = layOutChart({ ...referenceOf(curve), measurements, span }, SIZE);
  const labels = chart.labels.map(
    (label) =>
      markup`<text x="${label.x}" y="${label.y}" text-anchor="${label.anchor}">${labelText(label)}</text>`,
  );
  return markup`<svg role="img" aria-label="${chartCaption(curve)}" viewBox="0 0 ${SIZE.width} ${SIZE.height}" fill="none">
    <path d="${chart.grid}" stroke="${INKS.rule}"/>
    <path d="${chart.wideBand}" fill="${INKS.accent}" fill-opacity="0.12"/>
    <path d="${chart.narrowBand}" fill="${INKS.accent}" fill-opacity="0.14"/>
    <path d="${chart.edges}" stroke="${INKS.outline}" stroke-width="0.75"/>
    <path d="${chart.median}" stroke="${INKS.accent}" stroke-width="1.5"/>
    <path d="${chart.trace}" stroke="${INKS.warm}" stroke-width="1.5"/>
    <path d="${chart.dots}" fill="${INKS.warm}"/>
    <g fill="${INKS.quiet}" font-size="${SIZE.fontSize}">${labels}</g>
  </svg>`;
}

function section(curve: Curve, measurements: Measurement[], span: ChartSpan): Html {
  const rows = measurements.map((measurement) => {
    const words = describeMeasurement(curve, measurement);
    return markup`<tr>${COLUMNS.map((column) => markup`<td>${words[column]}</td>`)}</tr>`;
  });
  return markup`<section>
    <h2>${t(`growth.measure.${curve.measure}.name`)}</h2>
    <p class="quiet">${chartCaption(curve)}</p>
    ${chartPicture(curve, measurements, span)}
    <table>
      <thead><tr>${COLUMNS.map((column) => markup`<th>${t(`growth.columns.${column}`)}</th>`)}</tr></thead>
      <tbody>${rows}</tbody>
    </table>
  </section>`;
}

/** A page for each measure that has entries: its curve up to the baby's age, and every value. */
export async function growthDocument(
  db: Reader,
  baby: Baby,
  units: Units,
  today: CalendarDate,
): Promise<Printable> {
  const span = spanFor(daysBetween(baby.birthDate, today));
  const sections: Html[] = [];
  for (const measure of GROWTH_MEASURES) {
    const measurements = await readMeasurements(db, baby, measure);
    if (measurements.length > 0) sections.push(section({ baby, measure, units }, measurements, span));
  }
  const title = t('growth.document.title', { name: baby.name });
  const dates = t('growth.document.dates', { born: formatDate(baby.birthDate), today: formatDate(today) });
  return {
    title,
    body: markup`<h1>${title}</h1><p class="quiet">${dates}</p>${sections}<footer class="quiet">${t('growth.credit')}</footer>`,
    style: 'section + section { break-before: page; } table, footer { margin-top: 12pt; }',
  };
}
