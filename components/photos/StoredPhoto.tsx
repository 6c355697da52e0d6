import type { GetProps } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { PhotoSize } from '@/domain/photos';
import { usePhotoUri } from '@/lib/photos/stored';
import { Icon } from '../kit/Icon';
import { Column } from '../kit/Stacks';
import { UploadBadge } from './UploadBadge';

interface StoredPhotoProps extends Omit<GetProps<typeof Column>, 'children'> {
  id: string;
  size?: PhotoSize;
  /** The accessible name. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** How a waiting upload shows. `retry` is a button, so it may not be inside another control. */
  badge?: 'mark' | 'retry' | 'none';
}

/** A photo in a frame of the caller's size: a placeholder until it is on this phone, then the picture. */
export function StoredPhoto({
  id,
  size = 'thumb',
  label,
  fit = 'cover',
  badge = 'mark',
  ...frame
}: StoredPhotoProps): ReactElement {
  const { t } = useTranslation();
  const thumb = usePhotoUri(id, 'thumb');
  const full = usePhotoUri(size === 'full' ? id : null, 'full');
  // The thumbnail stays beneath, so that nothing blinks while the full size is decoded.
  const layers = [...new Set([thumb, full])].filter((uri) => uri !== undefined);

  return (
    <Column overflow="hidden" backgroundColor="accentWash" {...frame}>
      <Column
        accessible
        role="img"
        aria-label={layers.length > 0 ? (label ?? t('photos.photo')) : t('photos.notHere')}
        style={StyleSheet.absoluteFill}
        alignItems="center"
        justifyContent="center"
      >
        {layers.length === 0 && <Icon name="image-outline" color="quiet" />}
        {layers.map((uri) => (
          <Image
            key={uri}
            source={{ uri }}
            resizeMode={fit}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
            aria-hidden
          />
        ))}
      </Column>
      {badge !== 'none' && <UploadBadge id={id} retry={badge === 'retry'} />}
    </Column>
  );
}
