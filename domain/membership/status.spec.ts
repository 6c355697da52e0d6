import { expect, test } from 'vitest';
import { DAY_MS } from '../calendar';
import { roomLeft } from './limits';
import { membershipStateOf, statusOf } from './status';

const NOW = Date.parse('2024-03-06T10:00:00Z');
const inDays = (days) => NOW + days * DAY_MS;

function heard({ endsInDays = null, isMember = endsInDays > 0, ownerId = 'me', premium = isMember }) {
  const memberUntil = endsInDays === null ? null : new Date(inDays(endsInDays)).toISOString();
  const user = { id: 'me', email: 'me@example.com', isMember, memberUntil };
  return statusOf({ user, family: { id: 'family', ownerId, premium, inviteCode: '', members: [] } }, NOW);
}

test('a membership holds for exactly 7 days without the server', () => {
  const status = heard({ endsInDays: 30 });
  expect(membershipStateOf(status, inDays(7))).toBe('member');
  expect(membershipStateOf(status, inDays(7) + 1)).toBe('unconfirmed');
  expect(membershipStateOf(status, inDays(-8))).toBe('unconfirmed');
});

test('a membership that ends within those days ends on time', () => {
  const status = heard({ endsInDays: 2 });
  expect(membershipStateOf(status, inDays(2) - 1)).toBe('member');
  expect(membershipStateOf(status, inDays(2))).toBe('lapsed');
});

test("the server's word counts over a phone's clock that is ahead", () => {
  expect(membershipStateOf(heard({ endsInDays: -40, isMember: true }), NOW)).toBe('member');
  expect(membershipStateOf(heard({ endsInDays: -40 }), NOW)).toBe('lapsed');
});

test("a co-caregiver has premium through the owner's membership or their own", () => {
  const covered = heard({ ownerId: 'other', premium: true });
  expect(membershipStateOf(covered, inDays(7))).toBe('throughOwner');
  expect(membershipStateOf(covered, inDays(8))).toBe('unconfirmed');
  expect(membershipStateOf(heard({ ownerId: 'other', premium: false, endsInDays: 30 }), NOW)).toBe('member');
  expect(membershipStateOf(heard({ ownerId: 'other' }), NOW)).toBe('free');
});

test.each([
  ['diaryPhotos', 8, 1],
  ['diaryPhotos', 9, 0],
  ['diaryPhotos', 12, 0],
  ['ledgerEntries', 99, 1],
  ['ledgerEntries', 100, 0],
  ['babies', 0, 1],
  ['babies', 1, 0],
  ['growthExports', 0, 0],
] as const)('%s: %d used leave room for %d, and any number with premium', (limit, used, room) => {
  expect(roomLeft(limit, used, false)).toBe(room);
  expect(roomLeft(limit, used, true)).toBe(Infinity);
});
