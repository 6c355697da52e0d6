import { router } from 'expo-router';
import { allowBackgroundWork } from '../device/background';
import { onForeground, onNetworkReturn } from '../device/wakeups';
import type { Session } from '../session/state';
import { t } from '../text/i18n';
import { showToast } from '../toasts';

export function keepSyncing({ sync }: Session): () => void {
  sync.start();
  allowBackgroundWork(true);
  const stops = [onForeground(() => sync.syncNow()), onNetworkReturn(() => sync.syncNow())];
  return () => {
    stops.forEach((stop) => stop());
    allowBackgroundWork(false);
    sync.stop();
  };
}

/** Says so when syncing takes something away from the user. */
export function tellOfLosses({ store }: Session): () => void {
  return store.subscribe((topics) => {
    if (topics.has('familyCleared')) showToast({ message: t('sync.familyCleared') });
    if (!topics.has('noticeAdded')) return;
    const action = { label: t('sync.notices.view'), run: () => router.navigate('/sync-status') };
    showToast({ message: t('sync.notices.toast'), failed: true, action });
  });
}
