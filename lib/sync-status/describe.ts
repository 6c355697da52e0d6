import { localDateOf } from '@/domain/calendar';
import type { EntityName, PayloadOf } from '@/domain/entities';
import type { Change } from '@/domain/protocol';
import type { Units } from '@/domain/units';
import { describeRecord, recordName } from '@/lib/care/describe';
import { formatDate, formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';

export const formatInstant = (instant: string | number): string =>
  `${formatDate(localDateOf(instant))}, ${formatTime(instant)}`;

type Lines<Name extends EntityName> = (payload: PayloadOf<Name>, units: Units) => (string | null)[];

const TYPED: { [Name in EntityName]?: Lines<Name> } = {
  baby: ({ name, sex, birthDate }) => [name, sex && t(`family.baby.${sex}`), formatDate(birthDate)],
  record: (record, units) => [
    `${recordName(record.type)}: ${describeRecord(record, units)}`,
    formatInstant(record.time),
    record.note,
  ],
  timer: ({ type, note }) => [recordName(type), note],
  milestone: ({ title, date, note }) => [title, formatDate(date), note],
  diary: ({ date, placeName, text }) => [formatDate(localDateOf(date)), placeName, text],
  memo: ({ text, dueAt }) => [text, dueAt && formatInstant(dueAt)],
  ledger: ({ amount, date, note }) => [amount.toFixed(2), formatDate(date), note],
};

/** What the user typed into an entry, a field to a line. */
export function describeEntry({ entity, payload }: Pick<Change, 'entity' | 'payload'>, units: Units): string {
  const linesOf = TYPED[entity] as Lines<EntityName> | undefined;
  const lines = payload && linesOf?.(payload as PayloadOf<EntityName>, units);
  return lines?.filter(Boolean).join('\n') ?? '';
}
