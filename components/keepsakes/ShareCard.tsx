import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_TEXT_WIDTH, type CardWords, type WreathCount } from '@/lib/keepsakes/card';
import { collageOf } from '@/lib/keepsakes/collage';
import { typeSizeFor } from '@/lib/keepsakes/fit';
import { LOVE, WREATH } from '@/lib/keepsakes/ornaments';
import type { Picture } from '@/lib/keepsakes/pictures';
import { INKS } from '@/lib/kit/documents/page';
import { CardLine, CardPhoto, useCardScale } from './CardPaper';
import { Ornament } from './Ornament';

// All in the card's own pixels.
const MOUNT = 18;
const GAP = 12;
const PHOTO_ROOM = { width: CARD_TEXT_WIDTH - 2 * MOUNT, height: 830 };
const TITLE_ROOM = { width: CARD_TEXT_WIDTH, height: 150 };
const WHO_ROOM = { width: CARD_TEXT_WIDTH, height: 64 };
const WREATH_INSIDE = 320;
const FIGURE_ROOM = { width: 280, height: 190 };

function MountedPhotos({ pictures }: { pictures: Picture[] }): ReactElement {
  const scale = useCardScale();
  const { width, height, tiles } = collageOf(pictures, PHOTO_ROOM, GAP);
  const corner = 28 / Math.cbrt(pictures.length);
  return (
    <View style={[styles.mount, { padding: MOUNT * scale, borderRadius: (corner + MOUNT) * scale }]}>
      <View style={{ width: width * scale, height: height * scale, flexShrink: 1 }}>
        {tiles.map(({ photo, frame }) => (
          <CardPhoto
            key={photo.uri}
            uri={photo.uri}
            style={{
              position: 'absolute',
              left: frame.left * scale,
              width: frame.width * scale,
              top: `${(100 * frame.top) / height}%`,
              height: `${(100 * frame.height) / height}%`,
              borderRadius: corner * scale,
            }}
          />
        ))}
      </View>
    </View>
  );
}

function Wreath({ count }: { count: WreathCount | null }): ReactElement {
  const scale = useCardScale();
  return (
    <View>
      <Ornament drawing={WREATH} scale={scale} />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {count ? (
          <View style={{ width: WREATH_INSIDE * scale }}>
            <CardLine kind="label" text={count.above} size={44} />
            <CardLine text={count.figure} size={typeSizeFor(count.figure, FIGURE_ROOM, 190)} />
            <CardLine kind="label" text={count.below} size={30} />
          </View>
        ) : (
          <Ornament drawing={LOVE} scale={scale * 2.4} />
        )}
      </View>
    </View>
  );
}

/** What stands on a milestone's card. */
export function ShareCard({ words, pictures }: { words: CardWords; pictures: Picture[] }): ReactElement {
  const scale = useCardScale();
  const { title, who } = pictures.length > 0 ? words : words.wreathed;
  return (
    <>
      {pictures.length > 0 ? <MountedPhotos pictures={pictures} /> : <Wreath count={words.wreathed.count} />}
      <View style={{ alignSelf: 'stretch', marginTop: 48 * scale, gap: 12 * scale }}>
        <CardLine kind="label" text={words.date} size={32} />
        <CardLine text={title} size={typeSizeFor(title, TITLE_ROOM, 96)} />
        <CardLine kind="plain" text={who} size={typeSizeFor(who, WHO_ROOM, 42)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  // The photos give way to a title that takes more lines than were reckoned.
  mount: { flexShrink: 1, backgroundColor: INKS.card },
});
