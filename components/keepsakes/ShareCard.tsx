import type { ReactElement, Ref } from 'react';
import { Image, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { CARD, type CardWords } from '@/lib/keepsakes/card';
import { frameFor, typeSizeFor } from '@/lib/keepsakes/fit';
import { BACKDROP, LOVE, WREATH } from '@/lib/keepsakes/ornaments';
import type { Picture } from '@/lib/keepsakes/pictures';
import { INKS } from '@/lib/kit/documents/page';
import { FACES } from '@/lib/kit/theme/tokens';
import { Ornament } from './Ornament';

// All in the card's own pixels.
const MARGIN = 80;
const MOUNT = 18;
const TEXT_WIDTH = CARD.width - 2 * MARGIN;
const PHOTO_ROOM = { width: TEXT_WIDTH - 2 * MOUNT, height: 830 };
const TITLE_ROOM = { width: TEXT_WIDTH, height: 150 };
const WHO_ROOM = { width: TEXT_WIDTH, height: 64 };
const FIGURE_ROOM = { width: 380, height: 190 };

interface ShareCardProps {
  words: CardWords;
  picture: Picture | null;
  /** Points to one of the card's pixels. */
  scale: number;
  onPictureDrawn?(): void;
  ref?: Ref<View>;
}

/** A picture rather than a screen: it looks the same in every theme and at every text size. */
export function ShareCard({ words, picture, scale, onPictureDrawn, ref }: ShareCardProps): ReactElement {
  const frame = picture && frameFor(picture, PHOTO_ROOM);

  function line(text: string, size: number, color: string, style?: TextStyle): ReactElement {
    const type = { fontFamily: FACES.bold, fontSize: size * scale, lineHeight: size * scale * 1.25, color };
    return (
      <Text allowFontScaling={false} style={[type, styles.line, style]}>
        {text}
      </Text>
    );
  }
  const label = (text: string, size: number): ReactElement =>
    line(text.toUpperCase(), size, INKS.warm, { letterSpacing: 0.12 * size * scale });

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[
        styles.card,
        { width: CARD.width * scale, height: CARD.height * scale, padding: MARGIN * scale },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Ornament drawing={BACKDROP} scale={scale} />
      </View>
      {picture && frame ? (
        <View style={[styles.mount, { padding: MOUNT * scale, borderRadius: 44 * scale }]}>
          <Image
            key={picture.uri}
            source={{ uri: picture.uri }}
            fadeDuration={0}
            onLoadEnd={onPictureDrawn}
            style={{
              width: frame.width * scale,
              height: frame.height * scale,
              flexShrink: 1,
              borderRadius: 28 * scale,
            }}
          />
        </View>
      ) : (
        <View>
          <Ornament drawing={WREATH} scale={scale} />
          <View style={[StyleSheet.absoluteFill, styles.centred]}>
            {words.count ? (
              <>
                {label(words.count.label, 44)}
                {line(words.count.figure, typeSizeFor(words.count.figure, FIGURE_ROOM, 190), INKS.accent)}
              </>
            ) : (
              <Ornament drawing={LOVE} scale={scale * 2.4} />
            )}
          </View>
        </View>
      )}
      <View style={{ alignSelf: 'stretch', marginTop: 48 * scale, gap: 12 * scale }}>
        {label(words.date, 32)}
        {line(words.title, typeSizeFor(words.title, TITLE_ROOM, 96), INKS.accent)}
        {line(words.who, typeSizeFor(words.who, WHO_ROOM, 42), INKS.ink, { fontFamily: FACES.regular })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: INKS.accentWash,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  // The photo gives way to a title that takes more lines than were reckoned.
  mount: { flexShrink: 1, backgroundColor: INKS.card },
  line: { alignSelf: 'stretch', textAlign: 'center' },
});
