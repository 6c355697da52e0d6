import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/entities';
import { pictureOf } from '@/lib/keepsakes/pictures';
import { usePhotoUri } from '@/lib/photos/stored';
import { useEntry } from '@/lib/queries';
import { Button } from '../Button';
import { ShareCardSheet } from './ShareCardSheet';

export function ShareCardButton({ milestone }: { milestone: Entry<'milestone'> }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Looked up before the sheet opens, so that the card has its photo at once. Offline, a thumbnail may be all there is.
  const photo = useEntry('photo', milestone.photoId ?? '');
  const full = usePhotoUri(milestone.photoId, 'full');
  const thumbnail = usePhotoUri(milestone.photoId, 'thumb');
  return (
    <>
      <Button icon="share-outline" label={t('keepsakes.card.open')} onPress={() => setOpen(true)} />
      {open && (
        <ShareCardSheet
          milestone={milestone}
          picture={pictureOf(photo, full ?? thumbnail)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
