import { expect, test, vi } from 'vitest';
import { onNetworkReturn } from './wakeups';

const network = vi.hoisted(() => ({ report: (_state) => {} }));
vi.mock('expo-network', () => ({ addNetworkStateListener: (listener) => (network.report = listener) }));
vi.mock('react-native', () => ({}));

test('only a real change of network counts as its return', () => {
  const returned = vi.fn();
  onNetworkReturn(returned);
  const wifi = { type: 'WIFI', isConnected: true, isInternetReachable: true };
  const none = { type: 'NONE', isConnected: false, isInternetReachable: false };
  const counts = [wifi, wifi, wifi, none, wifi, { ...wifi, type: 'CELLULAR' }].map((state) => {
    network.report(state);
    return returned.mock.calls.length;
  });
  expect(counts).toEqual([1, 1, 1, 1, 2, 3]);
});
