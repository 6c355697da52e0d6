import { correctionEnd, notBeforeBirth } from '@/domain/age';
import { localDateOf, type CalendarDate } from '@/domain/calendar';
import { periodOfDays, totalsByDay, type Totals } from '@/domain/care/totals';
import type { Entry } from '@/domain/entities';
import type { Units } from '@/domain/units';
import { describeRecord, recordName } from '@/lib/care/describe';
import { foodsOf } from '@/lib/care/foods';
import type { CareRecord } from '@/lib/care/queries';
import { listEntries } from '@/lib/core/db/entries';
import type { Store } from '@/lib/core/db/store';
import { formatBornOrDue, formatGestation } from '@/lib/family/ages';
import { markup, type Html } from '@/lib/kit/documents/html';
import { INKS, type Printable } from '@/lib/kit/documents/page';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { rhythmSection } from '@/lib/trends/document';
import { dailyTotals } from './daily-totals';
import { detailSections, foodsSection, formatAges, isListed } from './details';
import { formatDays, type Days } from './period';
import { latestGrowth, readInStretches } from './queries';

type Baby = Entry<'baby'>;

const STYLE = `
  header { padding-bottom: 10pt; border-bottom: 1.5pt solid ${INKS.accent}; }
  header h2 { margin: 0 0 2pt; }
  th, td { white-space: nowrap; padding: 3pt 5pt; }
  th { white-space: normal; }
  .crowded table { font-size: 8pt; }
  .crowded th, .crowded td { padding: 3pt; }
  td.typed { min-width: 80pt; white-space: pre-wrap; }
  .tiles { display: flex; margin-right: -8pt; }
  .tiles div { width: 33.3%; margin-right: 8pt; padding: 8pt 10pt; border-radius: 8pt; background: ${INKS.ground}; }
  .tiles b { display: block; font-size: 16pt; }
  .aside { margin-top: 4pt; font-size: 8pt; color: ${INKS.quiet}; }
`;

export function exportTitle(baby: Baby, days: Days): string {
  return t('doctor.file', { name: baby.name, ...days });
}

function about(baby: Baby, days: Days): string {
  const { born, sex, birthDate, dueDate } = baby;
  if (!born || !sex) return formatBornOrDue(baby);
  const [date, last] = [formatDate(birthDate), notBeforeBirth(birthDate, days.last)];
  const gestation = dueDate && correctionEnd(baby) && formatGestation(dueDate, birthDate);
  return t('doctor.summary.about', {
    sex: t(`doctor.summary.sexes.${sex}`),
    born: gestation ? t('doctor.summary.early', { date, gestation }) : date,
    age: formatAges(baby, last),
    last: formatDate(last),
  });
}

function heading(baby: Baby, days: Days, today: CalendarDate, zone: string): Html {
  return markup`<header>
    <h2>${t('doctor.summary.heading')} · ${formatDays(days)}</h2>
    <h1>${baby.name}</h1>
    <p>${about(baby, days)}</p>
    <p class="aside">${t('doctor.summary.source', { app: t('common.appName'), date: formatDate(today), zone })}</p>
  </header>`;
}

function latestTiles(records: CareRecord[], baby: Baby, units: Units): Html | false {
  const tiles = records.map((record) => {
    const date = localDateOf(record.time);
    const when = t('doctor.summary.measuredOn', {
      date: formatDate(date, 'short'),
      age: formatAges(baby, date),
    });
    return markup`<div>${recordName(record.type)} <b>${describeRecord(record, units)}</b> <p class="aside">${when}</p></div>`;
  });
  return tiles.length > 0 && markup`<h2>${t('doctor.summary.latest')}</h2><div class="tiles">${tiles}</div>`;
}

export async function summaryOf(
  store: Store,
  baby: Baby,
  days: Days,
  units: Units,
  { today, zone }: { today: CalendarDate; zone: string },
): Promise<Printable> {
  const totals: [CalendarDate, Totals][] = [];
  // The vaccines are listed whole, whatever the period.
  const listed = await store.read((db) =>
    listEntries(db, 'record', { babyId: baby.id, kind: 'vaccine', oldestFirst: true }),
  );
  await readInStretches(store, baby.id, days, (records) => {
    totals.push(...totalsByDay(records, units));
    listed.push(...records.filter((record) => record.type !== 'vaccine' && isListed(record)));
  });
  const { from, before } = periodOfDays(days.first, days.last);
  const [latest, rhythm, foods] = await store.read((db) =>
    Promise.all([
      latestGrowth(db, baby.id, days.last),
      rhythmSection(db, baby.id, days),
      foodsOf(db, baby.id, before),
    ]),
  );
  return {
    title: exportTitle(baby, days),
    style: STYLE,
    body: markup`${heading(baby, days, today, zone)}<main>
      ${latestTiles(latest, baby, units)}
      ${rhythm}
      ${dailyTotals(totals, units, today)}
      ${foodsSection(foods, from)}
      ${detailSections(listed, baby, units)}
    </main>`,
  };
}
