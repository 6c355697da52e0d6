import { addDays, type CalendarDate } from '@/domain/calendar';
import { datesFrom } from '@/domain/trends/days';
import type { Reader } from '@/lib/core/db/store';
import { markup, type Html } from '@/lib/kit/documents/html';
import { INKS } from '@/lib/kit/documents/page';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { rhythmChart } from './charts';
import { lookOf } from './series';
import { recordsFor } from './trends';

// More columns than this could not be told apart on paper.
const MOST_DAYS = 90;
const SIZE = { width: 510, height: 220, fontSize: 8 };
const SIGNS = { dot: '●', diamond: '◆', bar: '■' };

/** The rhythm on paper. Of a long period it shows the end. */
export async function rhythmSection(
  db: Reader,
  babyId: string,
  { first, last }: { first: CalendarDate; last: CalendarDate },
): Promise<Html | false> {
  const earliest = addDays(last, 1 - MOST_DAYS);
  const start = first < earliest ? earliest : first;
  const dates = datesFrom(start, last);
  const chart = rhythmChart(await recordsFor(db, babyId, start, last), dates);
  if (!chart) return false;

  const { grid, layers, labels } = chart.draw({
    ...SIZE,
    dates,
    dateText: (date) => formatDate(date, 'dayAndMonth'),
  });
  const paths = layers.map(({ series, path }) => {
    const { color, opacity = 1 } = lookOf(series);
    return markup`<path d="${path}" fill="${INKS[color]}" opacity="${opacity}"/>`;
  });
  const texts = labels.map(
    ({ text, x, y, anchor }) => markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  const legend = chart.legend.map(({ series, name }) => {
    const { color, opacity = 1, shape = 'bar' } = lookOf(series);
    return markup`<span style="color: ${INKS[color]}; opacity: ${opacity}">${SIGNS[shape]}</span> ${name}&emsp;`;
  });
  const title = t('trends.sections.rhythm');
  return markup`<section style="break-inside: avoid"><h2>${title}</h2>
    <svg role="img" aria-label="${title}" viewBox="0 0 ${SIZE.width} ${SIZE.height}" font-size="${SIZE.fontSize}" fill="${INKS.quiet}">
      <path d="${grid}" stroke="${INKS.rule}" stroke-width="0.5"/>${paths}${texts}
    </svg>
    <p class="aside">${legend}</p></section>`;
}
