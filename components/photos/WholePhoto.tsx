import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shapeOf } from '@/domain/photos';
import { usePhotoDimensions } from '@/lib/photos/stored';
import { Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { StoredPhoto } from './StoredPhoto';

/** A photo at full size and full width, as tall as its own proportions ask within reason. */
export function WholePhoto(props: ComponentProps<typeof StoredPhoto>): ReactElement {
  const [photo] = usePhotoDimensions([props.id]);
  return (
    <StoredPhoto
      size="full"
      badge="retry"
      width="100%"
      aspectRatio={shapeOf(photo)}
      borderRadius="card"
      {...props}
    />
  );
}

/** A word or two on a photo's lower corner. */
export function PhotoTag({ text }: { text: string }): ReactElement {
  return (
    <Column
      position="absolute"
      left={0}
      bottom={0}
      margin="tight"
      paddingHorizontal="tight"
      paddingVertical="hair"
      borderRadius="small"
      backgroundColor="card"
      pointerEvents="none"
    >
      <Text size="small" bold>
        {text}
      </Text>
    </Column>
  );
}

/** The first of an entry's photos, for a card in a list. The list's items go through `useWithCoverSizes`. */
export function CoverPhoto({ photoIds, label }: { photoIds: string[]; label: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!photoIds[0]) return null;
  return (
    <Column margin="tight" marginBottom={0}>
      <WholePhoto id={photoIds[0]} size="thumb" badge="mark" label={label} borderRadius="field" />
      {photoIds.length > 1 && <PhotoTag text={t('photos.count', { count: photoIds.length })} />}
    </Column>
  );
}
