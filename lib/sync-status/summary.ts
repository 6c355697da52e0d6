import { useStore } from 'zustand';
import { DAY_MS, MINUTE_MS } from '@/domain/calendar';
import { formatDuration } from '@/lib/care/describe';
import type { Trouble } from '@/lib/core/api/trouble';
import { useAccount, useSession } from '@/lib/core/session/state';
import type { SyncStatus } from '@/lib/core/sync/engine';
import { t } from '@/lib/kit/text/i18n';
import { useWaitingPhotoCount } from '@/lib/photos/stored';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export const SYNC_ICONS = {
  synced: 'cloud-done-outline',
  offline: 'cloud-offline-outline',
  failing: 'cloud-offline-outline',
  detached: 'cloud-offline-outline',
  pending: 'cloud-upload-outline',
} as const;

function useStatus<Part>(select: (status: SyncStatus) => Part): Part {
  return useStore(useSession().sync.status, select);
}

export function useSyncTrouble(): Trouble | null {
  return useStatus(({ failing }) => failing);
}

export function useSyncState(): keyof typeof SYNC_ICONS {
  const { detached } = useAccount();
  const changesWait = useStatus(({ waiting }) => waiting > 0);
  const photosWait = useWaitingPhotoCount() > 0;
  const trouble = useSyncTrouble();
  if (detached) return 'detached';
  if (changesWait || photosWait) return 'pending';
  if (!trouble) return 'synced';
  return trouble === 'unreachable' ? 'offline' : 'failing';
}

export function useRefusedCount(): number {
  return useStatus(({ refusals }) => Object.keys(refusals).length);
}

/** The server's reason, if it has refused the entry for now. */
export function useRefusal(id: string): string | undefined {
  return useStatus(({ refusals }) => refusals[id]);
}

/** The words that mark such an entry in its row. */
export function useNotSent(id: string): string | undefined {
  return useRefusal(id) === undefined ? undefined : t('sync.notSent.mark');
}

export function useClockDifference(): { direction: 'ahead' | 'behind'; length: string } | null {
  const aheadMs = useStatus(({ clockAheadMs }) => clockAheadMs);
  const ms = Math.abs(aheadMs);
  if (ms <= CLOCK_TOLERANCE_MS) return null;
  const days = Math.round(ms / DAY_MS);
  return {
    direction: aheadMs > 0 ? 'ahead' : 'behind',
    length: days > 1 ? t('sync.clock.days', { days }) : formatDuration(ms / 1000),
  };
}
