import { HOUR_MS } from '@/domain/calendar';
import { onForeground, onNetworkReturn } from '@/lib/core/device/wakeups';
import type { Session, SessionWorker } from '@/lib/core/session/state';
import { confirmStatus, serverBilling } from './billing';
import { cachedStatus, cacheStatus, loadStatus } from './status';

async function keepStatusFresh(session: Session): Promise<() => void> {
  const { store } = session;
  await loadStatus(store.userId);
  // Nothing is cached only right after signing in, which has just fetched the account.
  if (!cachedStatus()) await confirmStatus(store);

  const check = (): void => void serverBilling(session).getStatus();
  check();
  const isStale = (): boolean => Math.abs(store.now() - (cachedStatus()?.checkedAt ?? 0)) > HOUR_MS;
  const stops = [
    store.subscribe((topics) => {
      if (topics.has('account')) confirmStatus(store).catch(console.error);
      // A server that comes back raises no event on the phone, but syncing finds it.
      else if (topics.has('cursor') && isStale()) check();
    }),
    onForeground(check),
    onNetworkReturn(check),
  ];
  return () => stops.forEach((stop) => stop());
}

export const membershipWorker: SessionWorker = {
  start: keepStatusFresh,
  erase: ({ userId }) => cacheStatus(userId, null),
};
