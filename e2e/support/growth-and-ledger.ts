import { change } from './caller';

// Long ago, so that a phone on a controlled clock never edits an entry from its future.
const LONG_AGO = { updatedAt: '2000-01-01T00:00:00.000Z' };

export function measured({ babyId }, type, date, value) {
  const reading = type === 'weight' ? { kg: value } : { cm: value };
  return change('record', { babyId, type, time: `${date}T09:00:00.000Z`, ...reading }, LONG_AGO);
}

export function ledgerEntry({ family }, fields = {}) {
  const entry = { familyId: family.id, kind: 'expense', category: 'food', amount: 1, date: '2024-03-01' };
  return change('ledger', { ...entry, ...fields }, LONG_AGO);
}

export const ledgerEntries = (owner, count, fields = {}) =>
  Array.from({ length: count }, () => ledgerEntry(owner, fields));
