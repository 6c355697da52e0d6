import { DAY_MS, MINUTE_MS } from '../calendar';
import { remembering } from './values';

/** What a clock on the wall shows, counted as if it hung in UTC. */
export type WallTime = number;

/** The instants at which a zone's clocks showed a time: two in an hour that was repeated. A skipped time moves on. */
export type Zone = (wall: WallTime) => [first: number, second?: number];

const QUARTER_MS = 15 * MINUTE_MS;

/** On Hermes each answer is a call into the system, so it is asked once a day, and closer only around a clock change. */
function zoneOf(offsetAt: (instant: number) => number): Zone {
  const inQuarter = remembering((quarter: number) => offsetAt(quarter * QUARTER_MS));
  const offsetNear = (instant: number): number => inQuarter(Math.floor(instant / QUARTER_MS));
  return (wall) => {
    const midnight = Math.floor(wall / DAY_MS) * DAY_MS;
    const before = offsetNear(midnight - DAY_MS);
    const after = offsetNear(midnight + 2 * DAY_MS);
    if (before === after) return [wall - before];
    const [first = before, second] = [before, after].filter((offset) => offsetNear(wall - offset) === offset);
    return second === undefined ? [wall - first] : [wall - first, wall - second];
  };
}

export function phoneZone(): Zone {
  return zoneOf((instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS);
}

/** Null for a name that the system does not know. */
export const zoneNamed = remembering((timeZone: string): Zone | null => {
  const digits = 'numeric';
  let clock: Intl.DateTimeFormat;
  try {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: digits,
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
    });
  } catch {
    return null;
  }
  return zoneOf((instant) => {
    // Hermes on iOS mislabels the parts of formatToParts, and may give 12 or 24 hours whichever is asked for.
    const text = clock.format(instant);
    const [month = 0, day, year = 0, hour = 0, minute] = (text.match(/\d+/g) ?? []).map(Number);
    const hours = /[ap]m/i.test(text) ? (hour % 12) + (/pm/i.test(text) ? 12 : 0) : hour % 24;
    return Date.UTC(year, month - 1, day, hours, minute) - instant;
  });
});

// Hermes cannot list its zones. These are offered, and any other is found by its city.
const COMMON_CITIES = {
  America:
    'New_York Chicago Denver Phoenix Los_Angeles Anchorage Toronto Vancouver Halifax Mexico_City Bogota Sao_Paulo',
  Europe: 'London Dublin Lisbon Paris Berlin Madrid Rome Amsterdam Stockholm Warsaw Athens Istanbul Moscow',
  Africa: 'Lagos Cairo Johannesburg Nairobi',
  Asia: 'Jerusalem Dubai Karachi Kolkata Bangkok Jakarta Singapore Hong_Kong Shanghai Manila Seoul Tokyo',
  Australia: 'Perth Adelaide Brisbane Sydney',
  Pacific: 'Auckland Honolulu',
  Atlantic: 'Reykjavik',
  Indian: 'Mauritius',
};

/** The names of the zones that fit a typed city or name. */
export function findZones(typed: string): string[] {
  const wanted = typed.trim().toLowerCase().replace(/\s+/g, '_');
  const common = Object.entries(COMMON_CITIES)
    .flatMap(([region, cities]) => cities.split(' ').map((city) => `${region}/${city}`))
    .concat('UTC')
    .filter((name) => name.toLowerCase().includes(wanted));
  const city = wanted.replace(/(?:^|[_/-])[a-z]/g, (start) => start.toUpperCase());
  const others = city.includes('/')
    ? [city]
    : Object.keys(COMMON_CITIES).map((region) => `${region}/${city}`);
  return (common.length > 0 ? common : others).filter((name) => zoneNamed(name));
}
