import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type View } from 'react-native';
import type { Entry } from '@/domain/entities';
import { sharePicture } from '@/lib/core/device/share';
import { pointsPerPixel, snapshot } from '@/lib/core/device/snapshot';
import { useBaby } from '@/lib/family/babies';
import { CARD, CARD_QUALITY, cardWords } from '@/lib/keepsakes/card';
import { type Picture, pictureOf } from '@/lib/keepsakes/pictures';
import { useExport } from '@/lib/kit/documents/exporting';
import { useEntry } from '@/lib/kit/live/queries';
import { SIZE, SPACE } from '@/lib/kit/theme/tokens';
import { usePhotoUri } from '@/lib/photos/stored';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { ShareCard } from './ShareCard';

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

// Leaves room for the sheet's title and buttons on a small phone.
const SHARE_OF_HEIGHT = 0.52;

interface ShareCardSheetProps {
  milestone: Entry<'milestone'>;
  picture: Picture | null;
  onClose(): void;
}

function ShareCardSheet({ milestone, picture, onClose }: ShareCardSheetProps): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby(milestone.babyId);
  const screen = useWindowDimensions();
  const fullSize = useRef<View>(null);
  const [drawnUri, setDrawnUri] = useState<string>();
  const words = cardWords(baby, milestone);
  const previewScale = Math.min(
    (Math.min(screen.width, SIZE.column) - 2 * SPACE.roomy) / CARD.width,
    (screen.height * SHARE_OF_HEIGHT) / CARD.height,
  );

  const [share, busy] = useExport(async () => {
    if (!fullSize.current) return;
    try {
      const uri = await snapshot(fullSize.current, CARD.width, CARD.height, CARD_QUALITY);
      await sharePicture(t('keepsakes.card.file', { name: baby.name, title: words.title }), uri);
    } finally {
      // The snackbar, which tells of a failure, lies under the sheet.
      onClose();
    }
  });

  return (
    <Sheet title={t('keepsakes.card.title')} onClose={onClose}>
      <Column
        accessible
        role="img"
        aria-label={t('keepsakes.card.preview', { title: words.title, who: words.who, date: words.date })}
        alignSelf="center"
        overflow="hidden"
        borderRadius="small"
      >
        <ShareCard words={words} picture={picture} scale={previewScale} />
      </Column>
      {/* A snapshot of the small preview would be blurred, so a full-size twin waits beside the screen. */}
      <Column aria-hidden position="absolute" left={-2 * screen.width} width={1} height={1} overflow="hidden">
        <ShareCard
          ref={fullSize}
          words={words}
          picture={picture}
          scale={pointsPerPixel()}
          onPictureDrawn={() => setDrawnUri(picture?.uri)}
        />
      </Column>
      {milestone.photoId !== null && !picture && (
        <Text size="small" color="quiet">
          {t('keepsakes.card.photoMissing')}
        </Text>
      )}
      <Button
        icon="share-outline"
        label={t('keepsakes.card.send')}
        busy={busy}
        disabled={picture !== null && picture.uri !== drawnUri}
        onPress={share}
      />
      <Button kind="plain" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
