import { DAY_MS, localDateOf, padded } from '@/domain/calendar';
import { jaundiceAverage, type Reading } from '@/domain/care/comparison';
import { isAsked, valueOf } from '@/domain/care/form';
import { listText } from '@/domain/care/names';
import { sleepSeconds, wholeMinutes, type Totals } from '@/domain/care/totals';
import {
  isKnownType,
  recordDefinition,
  reportedFields,
  type RecordField,
  type RecordPayload,
  type RecordType,
} from '@/domain/entities/record';
import type { Account } from '@/domain/protocol';
import { METRIC, quantityText, rounded, typedValueIn, type Units } from '@/domain/units';
import { formatDate, formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { formatMeasure } from '@/lib/kit/text/units';
import type { Food } from './foods';

export function recordName(type: RecordType): string {
  return t(isKnownType(type) ? `care.types.${type}` : 'care.later.name');
}

/** "95 min", as breastfeeding is counted. */
export function formatMinutes(seconds: number): string {
  return t('care.duration.minutes', { minutes: wholeMinutes(seconds) });
}

/** "45 min", "9 h" or "1 h 35 min". */
export function formatDuration(seconds: number): string {
  const [hours, minutes] = [Math.floor(wholeMinutes(seconds) / 60), wholeMinutes(seconds) % 60];
  if (hours === 0) return formatMinutes(seconds);
  return t(minutes === 0 ? 'care.duration.hours' : 'care.duration.hoursAndMinutes', { hours, minutes });
}

/** "7:05" or "1:07:05". */
export function formatStopwatch(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(seconds % 60)}`;
}

export function formatAgo(seconds: number): string {
  const days = Math.floor((seconds * 1000) / DAY_MS);
  if (days >= 2) return t('care.home.daysAgo', { days });
  return wholeMinutes(seconds) > 0
    ? t('care.home.ago', { length: formatDuration(seconds) })
    : t('care.home.justNow');
}

function briefOr(format: (seconds: number) => string, seconds: number): string {
  return seconds < 60 ? t('care.duration.seconds', { seconds: Math.round(seconds) }) : format(seconds);
}

type Option = Extract<RecordField, { kind: 'choice' }>['options'][number];

/** A later release's choice has no words here. */
function optionName(option: Option): string {
  return t(`care.options.${option}`, { defaultValue: option });
}

/** One field's value in words. Empty where nothing was said. */
export function describeField(record: RecordPayload, name: string, field: RecordField, units: Units): string {
  const value = valueOf(name, field, record);
  const isUnsaid = value === 0 && (recordDefinition(record.type).sided || field.kind === 'length');
  if (value === null || value === undefined || isUnsaid || !isAsked(record.type, name, record)) return '';
  switch (field.kind) {
    case 'flag':
      return value ? t(`care.fields.${field.label}`) : '';
    case 'choice':
      return optionName(value as Option);
    case 'words':
      return value as string;
    case 'list':
      return listText(value as string[]);
    case 'minutes':
      return briefOr(formatMinutes, value as number);
    case 'length':
      return briefOr(formatDuration, value as number);
    case 'measure': {
      if (!field.tenths) return formatMeasure(field.measure, value as number, units);
      // A few drops would read as 0 fl oz.
      const unit =
        typedValueIn(value as number, units[field.measure]) > 0
          ? units[field.measure]
          : METRIC[field.measure];
      return quantityText(typedValueIn(value as number, unit), unit);
    }
  }
}

function partsOf(record: RecordPayload, units: Units): (string | false)[] {
  if (!isKnownType(record.type)) return [t('care.later.update')];
  if (record.type === 'jaundice')
    return [t('care.average', { amount: quantityText(jaundiceAverage(record, units), units.bilirubin) })];
  if (record.type === 'sleep')
    return [
      briefOr(formatDuration, sleepSeconds(record)),
      t('care.until', { time: formatTime(record.endTime) }),
    ];
  const parts = reportedFields(record.type).map(([name, field]) => {
    const amount = describeField(record, name, field, units);
    const { label } = field;
    return amount && (label === 'left' || label === 'right') ? t(`care.onSide.${label}`, { amount }) : amount;
  });
  return [record.type === 'diaper' && !record.wet && !record.dirty && t('care.dry'), ...parts];
}

export function joined(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A record's values on one line, without its name, time and note. */
export function describeRecord(record: RecordPayload, units: Units): string {
  return joined(partsOf(record, units));
}

/** The totals that are not zero, on one line. */
export function describeTotals(totals: Totals, units: Units): string {
  const volume = (amount: number): string => quantityText(amount, units.volume);
  return joined([
    totals.breastSeconds > 0 && t('care.totals.breastOf', { amount: formatMinutes(totals.breastSeconds) }),
    totals.formula > 0 && t('care.totals.formulaOf', { amount: volume(totals.formula) }),
    totals.breastMilk > 0 && t('care.totals.breastMilkOf', { amount: volume(totals.breastMilk) }),
    totals.otherMilk > 0 && t('care.totals.otherMilkOf', { amount: volume(totals.otherMilk) }),
    totals.pumped > 0 && t('care.totals.pumpOf', { amount: volume(totals.pumped) }),
    totals.diapers > 0 && t('care.totals.diapersOf', { count: totals.diapers }),
    totals.sleepSeconds > 0 && t('care.totals.sleepOf', { amount: formatDuration(totals.sleepSeconds) }),
  ]);
}

export function describeReading({ measure, valueIn }: Reading, units: Units): string {
  return quantityText(valueIn(units), units[measure]);
}

/** "up 0.25 kg", "down 2.0 mg/dL" or "no change", between the two as they are shown. */
export function describeDifference({ measure, valueIn }: Reading, earlier: Reading, units: Units): string {
  const change = valueIn(units) - earlier.valueIn(units);
  if (change === 0) return t('care.result.same');
  const amount = quantityText(Math.abs(change), units[measure]);
  return t(change > 0 ? 'care.result.up' : 'care.result.down', { amount });
}

/** "down 0.2 kg (5.9%)". */
export function describeShare(reading: Reading, earlier: Reading, units: Units): string {
  const change = describeDifference(reading, earlier, units);
  const percent = rounded(Math.abs(reading.valueIn(units) / earlier.valueIn(units) - 1) * 100, 1);
  return percent === 0 ? change : t('care.result.share', { change, percent });
}

/** "Possible allergy on 6 Mar 2024 · Liked it". */
export function describeReactions({ reactions }: Food): string {
  return joined(
    reactions.map(({ reaction, time }) =>
      reaction === 'allergic'
        ? t('care.foods.allergyOn', { date: formatDate(localDateOf(time), 'short') })
        : optionName(reaction),
    ),
  );
}

/** Who logged a record. Someone who logs alone is not told that it was them. */
export function describeAuthor({ authorId }: RecordPayload, { user, family }: Account): string | undefined {
  const members = family?.members ?? [];
  if (authorId === user.id) return members.length > 1 ? t('care.timeline.byYou') : undefined;
  const email = members.find(({ userId }) => userId === authorId)?.email;
  return email ? t('care.timeline.by', { name: email.replace(/@.*/, '') }) : t('care.timeline.byFormer');
}
