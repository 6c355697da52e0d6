import { expect, test, vi } from 'vitest';
import { followTimeZone } from './time-zone';

const phone = vi.hoisted(() => ({ timeZone: 'Europe/London', reload: vi.fn(), comeBack: () => {} }));
vi.mock('expo', () => ({ reloadAppAsync: phone.reload }));
vi.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: phone.timeZone }] }));
vi.mock('./wakeups', () => ({ onForeground: (listener) => (phone.comeBack = listener) }));

test('the app starts afresh when it comes back in another time zone, and only then', () => {
  followTimeZone();
  phone.comeBack();
  expect(phone.reload).not.toHaveBeenCalled();

  phone.timeZone = 'Asia/Tokyo';
  phone.comeBack();
  expect(phone.reload).toHaveBeenCalledOnce();
});
