import type { ReactElement } from 'react';
import { useLook } from '@/lib/kit/theme/look';
import { Text } from '../kit/Text';

/** A card's one big number: the digits of `text` are large, and the words around them small. */
export function Figure({ text }: { text: string }): ReactElement {
  // In large text, four giant digits and their words no longer fit one line.
  const size = useLook().largeText && text.replace(/\D/g, '').length > 3 ? 'figure' : 'giant';
  const parts = text.split(/(\d[\d.:]*)/);
  if (parts.length === 1) {
    return (
      <Text size="figure" bold>
        {text}
      </Text>
    );
  }
  return (
    <Text size={size} bold fontVariant={['tabular-nums']}>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          part
        ) : (
          <Text key={index} size="lead" lineHeight={size} color="quiet">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
