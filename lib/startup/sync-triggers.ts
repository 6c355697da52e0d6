import { router } from 'expo-router';
import { allowBackgroundWork } from '@/lib/core/device/background';
import { onForeground, onNetworkReturn } from '@/lib/core/device/wakeups';
import type { Session } from '@/lib/core/session/state';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { t } from '@/lib/kit/text/i18n';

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
    if (topics.has('familyCleared')) showSnackbar({ message: t('sync.familyCleared') });
    if (!topics.has('noticeAdded')) return;
    const action = { label: t('sync.notices.view'), run: () => router.navigate('/sync-status') };
    showSnackbar({ message: t('sync.notices.snackbar'), failed: true, action });
  });
}
