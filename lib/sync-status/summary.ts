import { useStore } from 'zustand';
import type { Trouble } from '@/lib/core/api/trouble';
import { useSession } from '@/lib/core/session/state';
import { useWaitingPhotoCount } from '@/lib/photos/stored';

export const SYNC_ICONS = {
  synced: 'cloud-done-outline',
  offline: 'cloud-offline-outline',
  failing: 'cloud-offline-outline',
  pending: 'cloud-upload-outline',
} as const;

export function useSyncTrouble(): Trouble | null {
  return useStore(useSession().sync.status, ({ failing }) => failing);
}

export function useSyncState(): keyof typeof SYNC_ICONS {
  const changesWait = useStore(useSession().sync.status, ({ waiting }) => waiting > 0);
  const photosWait = useWaitingPhotoCount() > 0;
  const trouble = useSyncTrouble();
  if (changesWait || photosWait) return 'pending';
  if (!trouble) return 'synced';
  return trouble === 'unreachable' ? 'offline' : 'failing';
}
