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
  const stops = [
    store.subscribe((topics) => {
      if (topics.has('account')) confirmStatus(store).catch(console.error);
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
