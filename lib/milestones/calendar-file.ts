import ICAL from 'ical.js';
import { v5 } from 'uuid';
import { addDays, MINUTE_MS } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import { t } from '@/lib/kit/text/i18n';
import type { ComingDay } from './coming-days';

type Baby = Pick<Entry<'baby'>, 'id' | 'name'>;

/** The format has no way to write a control character other than a line feed. */
const writable = (text: string): string => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

function eventOf(baby: Baby, day: ComingDay, now: number): ICAL.Component {
  const plan = day.kind === 'plan' ? day.milestone : undefined;
  const event = new ICAL.Event();
  // A calendar that has the event already takes the higher sequence for an update of it.
  event.uid = v5((plan?.computedDate && plan.sourceKey) || day.key, baby.id);
  event.sequence = Math.floor(now / MINUTE_MS);
  event.summary = writable(t('milestones.calendar.event', { name: baby.name, title: day.title }));
  event.startDate = ICAL.Time.fromDateString(day.date);
  event.endDate = ICAL.Time.fromDateString(addDays(day.date, 1));
  if (plan?.note) event.description = writable(plan.note);
  event.component.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(new Date(now), true));
  event.component.addPropertyWithValue('transp', 'TRANSPARENT');
  return event.component;
}

/** An iCalendar file of all-day events. */
export function calendarFile(baby: Baby, days: ComingDay[], now: number): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Baby Growth Log//Coming days//EN');
  for (const day of days) calendar.addSubcomponent(eventOf(baby, day, now));
  return `${calendar.toString()}\r\n`;
}
