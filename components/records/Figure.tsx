import type { ReactElement } from 'react';
import { Text } from '../Text';

/** A card's one big number: the digits of `text` are large, and the words around them small. */
export function Figure({ text }: { text: string }): ReactElement {
  const parts = text.split(/(\d[\d.:]*)/);
  if (parts.length === 1) {
    return (
      <Text size="figure" bold>
        {text}
      </Text>
    );
  }
  return (
    <Text size="giant" bold fontVariant={['tabular-nums']}>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          part
        ) : (
          <Text key={index} size="lead" lineHeight="giant" color="quiet">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
