import { openPhotoFolder } from '@/lib/core/device/photo-files';
import { onForeground, onNetworkReturn } from '@/lib/core/device/wakeups';
import type { Session, SessionWorker } from '@/lib/core/session/state';
import { PhotoService } from './service';

const services = new WeakMap<Session, PhotoService>();

export function photosOf(session: Session): PhotoService {
  const service = services.get(session) ?? new PhotoService(session, openPhotoFolder(session.storageId));
  services.set(session, service);
  return service;
}

export const photoWorker: SessionWorker = {
  start(session) {
    const photos = photosOf(session);
    photos.start();
    const stops = [
      onForeground(() => photos.wake()),
      onNetworkReturn(() => photos.wake()),
      session.sync.status.subscribe((status, previous) => {
        if (previous.failing && !status.failing) photos.wake();
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      photos.stop();
    };
  },
  erase: ({ storageId }) => openPhotoFolder(storageId).erase(),
};
