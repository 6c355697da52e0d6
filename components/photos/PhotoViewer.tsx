import type { Href } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Linking, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { HAS_PHOTO_LIBRARY, saveToLibrary } from '@/lib/core/device/photo-library';
import { shareCopy } from '@/lib/core/device/share';
import { useExport } from '@/lib/kit/documents/exporting';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { SIZE, SPACE } from '@/lib/kit/theme/tokens';
import { usePhotoUri } from '@/lib/photos/stored';
import { IconButton } from '../kit/Button';
import { PageFrame } from '../kit/Page';
import { Column, Row } from '../kit/Stacks';
import { StoredPhoto } from './StoredPhoto';

const SLIDE_MS = 160;
// A flick counts for as far as it would carry in this time.
const FLICK_SECONDS = 0.15;

interface Turning<Photo> {
  id: string;
  previous?: Photo;
  next?: Photo;
  onTurn(photo: Photo): void;
  /** The photo's accessible name. */
  label: string;
}

/** Holds one full photo, between its neighbours' thumbnails. */
function Swiper<Photo extends { id: string }>({
  id,
  previous,
  next,
  onTurn,
  label,
}: Turning<Photo>): ReactElement {
  const width = Math.min(useWindowDimensions().width, SIZE.column);
  const stride = width + SPACE.cozy;
  const [shift] = useState(() => new Animated.Value(0));
  useLayoutEffect(() => shift.setValue(0), [shift, id, previous?.id, next?.id]);

  const revealedBy = (distance: number): Photo | undefined => (distance > 0 ? previous : next);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACE.snug, SPACE.snug])
    .onUpdate(({ translationX }) => shift.setValue(translationX / (revealedBy(translationX) ? 1 : 4)))
    .onEnd(({ translationX, velocityX }, completed) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      const isTurn = completed && reach * Math.sign(translationX) > width / 3;
      const photo = isTurn ? revealedBy(reach) : undefined;
      const toValue = photo ? Math.sign(reach) * stride : 0;
      Animated.timing(shift, { toValue, duration: SLIDE_MS, useNativeDriver: false }).start(
        () => photo && onTurn(photo),
      );
    });

  const ids = [previous?.id, id, next?.id];
  const slides = ids.map(
    (slide, place) =>
      slide && (
        <StoredPhoto
          // By id, so that a neighbour stays drawn as it moves to the middle. Two entries may share a photo.
          key={ids.indexOf(slide) === place ? slide : place}
          id={slide}
          {...(place === 1
            ? { size: 'full', badge: 'retry', label }
            : { badge: 'none', 'aria-hidden': true })}
          fit="contain"
          position="absolute"
          left={(place - 1) * stride}
          width={width}
          height="100%"
          backgroundColor="ground"
        />
      ),
  );
  return (
    <Column flex={1} overflow="hidden">
      <GestureDetector gesture={pan} touchAction="pinch-zoom">
        <Animated.View style={{ flex: 1, transform: [{ translateX: shift }] }}>{slides}</Animated.View>
      </GestureDetector>
    </Column>
  );
}

function SaveAndShare({ id, fileTitle }: { id: string; fileTitle: string }): ReactElement {
  const { t } = useTranslation();
  const full = usePhotoUri(id, 'full');
  const [send] = useExport(async (to: 'library' | 'sheet') => {
    if (!full) return showSnackbar({ message: t('photos.viewer.notHere'), failed: true });
    if (to === 'sheet') return shareCopy(fileTitle, 'jpg', full);
    if (await saveToLibrary(fileTitle, full)) return showSnackbar({ message: t('photos.viewer.saved') });
    const action = { label: t('photos.openSettings'), run: () => Linking.openSettings() };
    showSnackbar({ message: t('photos.viewer.denied'), failed: true, action });
  });
  return (
    <>
      <IconButton icon="download-outline" label={t('photos.viewer.save')} onPress={() => send('library')} />
      {HAS_PHOTO_LIBRARY && (
        <IconButton icon="share-outline" label={t('photos.viewer.share')} onPress={() => send('sheet')} />
      )}
    </>
  );
}

interface PhotoViewerProps<Photo> extends Turning<Photo> {
  title: string;
  backTo: Href;
  /** Names the file when the photo leaves the app. */
  fileTitle: string;
  /** Stands between the arrows. */
  children: ReactNode;
}

/** A screen for one photo, whole, which turns to its neighbours by a swipe or by the arrows. */
export function PhotoViewer<Photo extends { id: string }>({
  title,
  backTo,
  fileTitle,
  children,
  ...turning
}: PhotoViewerProps<Photo>): ReactElement {
  const { t } = useTranslation();
  const { id, previous, next, onTurn } = turning;
  const turnTo = (photo?: Photo) => ({ disabled: !photo, onPress: () => photo && onTurn(photo) });
  return (
    <PageFrame
      title={title}
      backTo={backTo}
      actions={<SaveAndShare id={id} fileTitle={fileTitle} />}
      footer={
        <Row gap="tight">
          <IconButton icon="chevron-back" label={t('photos.viewer.previous')} {...turnTo(previous)} />
          <Column flex={1}>{children}</Column>
          <IconButton icon="chevron-forward" label={t('photos.viewer.next')} {...turnTo(next)} />
        </Row>
      }
    >
      <Swiper {...turning} />
    </PageFrame>
  );
}
