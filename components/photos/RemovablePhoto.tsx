import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../kit/Icon';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { StoredPhoto } from './StoredPhoto';

interface RemovablePhotoProps extends ComponentProps<typeof StoredPhoto> {
  removeLabel: string;
  onRemove(): void;
  /** What a tap on the photo itself does. */
  tap?: { label: string; onPress(): void };
}

/** A photo in a form, with a cross in its corner. */
export function RemovablePhoto({ removeLabel, onRemove, tap, ...photo }: RemovablePhotoProps): ReactElement {
  const picture = <StoredPhoto borderRadius="field" {...photo} />;
  return (
    <Column>
      {tap ? <Tappable {...tap}>{picture}</Tappable> : picture}
      <Tappable
        label={removeLabel}
        onPress={onRemove}
        position="absolute"
        top={0}
        right={0}
        minHeight="compact"
        alignItems="flex-end"
        padding="hair"
      >
        <Column margin="hair" padding="hair" borderRadius="pill" backgroundColor="card">
          <Icon name="close" color="ink" />
        </Column>
      </Tappable>
    </Column>
  );
}
