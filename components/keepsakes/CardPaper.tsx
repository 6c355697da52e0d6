import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { Image, StyleSheet, Text, View, type ImageStyle, type TextStyle } from 'react-native';
import { CARD, CARD_MARGIN } from '@/lib/keepsakes/card';
import { BACKDROP } from '@/lib/keepsakes/ornaments';
import { INKS } from '@/lib/kit/documents/page';
import { FACES } from '@/lib/kit/theme/tokens';
import { Ornament } from './Ornament';

interface Paper {
  /** Points to one of the card's pixels. */
  scale: number;
  onPictureDrawn?(uri: string): void;
}

const PaperContext = createContext<Paper>({ scale: 1 });

export function useCardScale(): number {
  return useContext(PaperContext).scale;
}

/** A picture rather than a screen: it looks the same in every theme and at every text size. */
export function CardPaper({
  ref,
  children,
  ...paper
}: Paper & { ref?: Ref<View>; children: ReactNode }): ReactElement {
  const { scale } = paper;
  const size = { width: CARD.width * scale, height: CARD.height * scale, padding: CARD_MARGIN * scale };
  return (
    <View ref={ref} collapsable={false} style={[styles.paper, size]}>
      <View style={StyleSheet.absoluteFill}>
        <Ornament drawing={BACKDROP} scale={scale} />
      </View>
      <PaperContext value={paper}>{children}</PaperContext>
    </View>
  );
}

interface CardLineProps {
  text: string;
  /** In the card's pixels. */
  size: number;
  kind?: 'title' | 'label' | 'plain';
}

export function CardLine({ text, size, kind = 'title' }: CardLineProps): ReactElement | null {
  const fontSize = size * useCardScale();
  if (!text) return null;
  const type: TextStyle = {
    title: { fontFamily: FACES.bold, color: INKS.accent },
    label: { fontFamily: FACES.bold, color: INKS.warm, letterSpacing: 0.12 * fontSize },
    plain: { fontFamily: FACES.regular, color: INKS.ink },
  }[kind];
  return (
    <Text allowFontScaling={false} style={[styles.line, type, { fontSize, lineHeight: fontSize * 1.25 }]}>
      {kind === 'label' ? text.toUpperCase() : text}
    </Text>
  );
}

export function CardPhoto({ uri, style }: { uri: string; style: ImageStyle }): ReactElement {
  const { onPictureDrawn } = useContext(PaperContext);
  return (
    <Image
      key={uri}
      source={{ uri }}
      fadeDuration={0}
      onLoadEnd={onPictureDrawn && (() => onPictureDrawn(uri))}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: INKS.accentWash,
  },
  line: { alignSelf: 'stretch', textAlign: 'center' },
});
