import { onForeground, onNetworkReturn } from '../device/wakeups';
import type { Session } from '../session/state';

export function keepSyncing({ sync }: Session): () => void {
  sync.start();
  const stops = [onForeground(() => sync.syncNow()), onNetworkReturn(() => sync.syncNow())];
  return () => {
    stops.forEach((stop) => stop());
    sync.stop();
  };
}
