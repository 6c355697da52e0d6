import { localDateOf, localInstantOf, type CalendarDate } from '../calendar';
import { definitionOf } from '../entities';
import type { Incoming } from './incoming';

export interface KindCount {
  /** A record's type, or another entity's name. */
  kind: string;
  count: number;
  latest: Incoming;
}

export interface Summary {
  /** The commonest first. */
  kinds: KindCount[];
  dates?: [first: CalendarDate, last: CalendarDate];
  /** Records from before their baby's birth, which hint at a wrong baby or a wrong order of dates. */
  beforeBirth: number;
}

const DATED = ['record', 'milestone', 'diary', 'ledger'];

const dayOf = (sortKey: string): CalendarDate => (sortKey.includes('T') ? localDateOf(sortKey) : sortKey);

export function summaryOf(entries: Incoming[], babies: { id: string; birthDate: CalendarDate }[]): Summary {
  const births = new Map<unknown, string>(
    babies.map(({ id, birthDate }) => [id, localInstantOf(birthDate).toISOString()]),
  );
  const kinds = new Map<string, KindCount & { at: string }>();
  let [first, last, beforeBirth] = ['', '', 0];
  for (const entry of entries) {
    const { entity, payload } = entry;
    const at = definitionOf(entity).sortKey(payload);
    const kind = entity === 'record' ? String(payload.type) : entity;
    const seen = kinds.get(kind) ?? { kind, count: 0, latest: entry, at };
    if (seen.count++ === 0) kinds.set(kind, seen);
    if (at > seen.at) Object.assign(seen, { latest: entry, at });
    if (!DATED.includes(entity) || payload.planned) continue;
    if (first === '' || at < first) first = at;
    if (at > last) last = at;
    if (entity === 'record' && at < (births.get(payload.babyId) ?? '')) beforeBirth++;
  }
  return {
    kinds: [...kinds.values()].sort((a, b) => b.count - a.count),
    dates: first ? [dayOf(first), dayOf(last)] : undefined,
    beforeBirth,
  };
}
