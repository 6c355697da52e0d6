import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type View } from 'react-native';
import { sharePicture } from '@/lib/core/device/share';
import { pointsPerPixel, snapshot } from '@/lib/core/device/snapshot';
import { CARD, CARD_QUALITY } from '@/lib/keepsakes/card';
import { pictureOf, type Picture } from '@/lib/keepsakes/pictures';
import { useExport } from '@/lib/kit/documents/exporting';
import { SIZE, SPACE } from '@/lib/kit/theme/tokens';
import { usePhotoDimensions, usePhotoUris } from '@/lib/photos/stored';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { CardPaper } from './CardPaper';

/** Undefined until the photo has been looked for, and null for one that is not on this phone. */
type CardPicture = Picture | null | undefined;

/**
 * Only the first `large` ones are drawn bigger than a thumbnail, and offline that may be all there is.
 * Call it before the sheet opens, so that the card has its photos at once.
 */
export function useCardPictures(ids: string[], large: number): CardPicture[] {
  const dimensions = usePhotoDimensions(ids);
  const thumbnails = usePhotoUris(ids, 'thumb');
  const full = usePhotoUris(ids.slice(0, large), 'full');
  return ids.map((_, index) => {
    const [size, uri] = [dimensions[index], full[index] ?? thumbnails[index]];
    return size === undefined || uri === undefined ? undefined : pictureOf(size, uri);
  });
}

// Leaves room for the sheet's title and buttons on a small phone.
const SHARE_OF_HEIGHT = 0.52;

interface CardSheetProps {
  /** What a screen reader says of the card. */
  description: string;
  fileTitle: string;
  /** Sharing waits until those that are here have been drawn. */
  pictures: CardPicture[];
  /** A control that changes the card. */
  choice?: ReactNode;
  onClose(): void;
  /** What stands on the card. */
  children: ReactNode;
}

/** Shows a card, and shares it as a picture. */
export function CardSheet({
  description,
  fileTitle,
  pictures,
  choice,
  onClose,
  children,
}: CardSheetProps): ReactElement {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const fullSize = useRef<View>(null);
  const [drawn, setDrawn] = useState<string[]>([]);
  const missing = pictures.filter((picture) => picture === null).length;
  const previewScale = Math.min(
    (Math.min(screen.width, SIZE.column) - 2 * SPACE.roomy) / CARD.width,
    (screen.height * SHARE_OF_HEIGHT - (choice ? SIZE.target : 0)) / CARD.height,
  );

  const [share, busy] = useExport(async () => {
    if (!fullSize.current) return;
    await snapshot(fullSize.current, CARD.width, CARD.height, CARD_QUALITY)
      .then((uri) => sharePicture(fileTitle, uri))
      // The snackbar, which tells of a failure, lies under the sheet.
      .finally(onClose);
  });

  return (
    <Sheet title={t('keepsakes.card.title')} onClose={onClose}>
      <Column
        accessible
        role="img"
        aria-label={t('keepsakes.card.preview', { description })}
        alignSelf="center"
        overflow="hidden"
        borderRadius="small"
      >
        <CardPaper scale={previewScale}>{children}</CardPaper>
      </Column>
      {/* A snapshot of the small preview would be blurred, so a full-size twin waits beside the screen. */}
      <Column aria-hidden position="absolute" left={-2 * screen.width} width={1} height={1} overflow="hidden">
        <CardPaper
          ref={fullSize}
          scale={pointsPerPixel()}
          onPictureDrawn={(uri) => setDrawn((uris) => (uris.includes(uri) ? uris : [...uris, uri]))}
        >
          {children}
        </CardPaper>
      </Column>
      {choice}
      {missing > 0 && (
        <Text size="small" color="quiet">
          {t('keepsakes.card.photosMissing', { count: missing })}
        </Text>
      )}
      <Button
        icon="share-outline"
        label={t('keepsakes.card.send')}
        busy={busy}
        disabled={pictures.some((picture) =>
          picture ? !drawn.includes(picture.uri) : picture === undefined,
        )}
        onPress={share}
      />
      <Button kind="plain" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
