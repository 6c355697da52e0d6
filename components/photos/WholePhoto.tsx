import type { ComponentProps, ReactElement } from 'react';
import { useEntry } from '@/lib/kit/live/queries';
import { StoredPhoto } from './StoredPhoto';

const TALLEST = 3 / 4;
const WIDEST = 2;

/** A photo at full size and full width, as tall as its own proportions ask within reason. */
export function WholePhoto(props: ComponentProps<typeof StoredPhoto>): ReactElement {
  const photo = useEntry('photo', props.id);
  const ratio = photo ? photo.width / photo.height : 1;
  return (
    <StoredPhoto
      size="full"
      badge="retry"
      width="100%"
      aspectRatio={Math.min(Math.max(ratio, TALLEST), WIDEST)}
      borderRadius="card"
      {...props}
    />
  );
}
