import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { shapeOf } from '@/domain/photos';
import { SIZE, SPACE } from '@/lib/kit/theme/tokens';
import { usePhotoDimensions } from '@/lib/photos/stored';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { StoredPhoto } from './StoredPhoto';
import { UploadBadge } from './UploadBadge';
import { WholePhoto } from './WholePhoto';

interface PhotoGalleryProps {
  photoIds: string[];
  /** Names the cover. */
  label: string;
  onOpen(photoId: string): void;
}

/** An entry's cover, whole, above a strip of its other photos. */
export function PhotoGallery({ photoIds, label, onOpen }: PhotoGalleryProps): ReactElement {
  const { t } = useTranslation();
  const dimensions = usePhotoDimensions(photoIds);
  const [cover, ...others] = photoIds.map((id, index) => (
    <Column key={id}>
      <Tappable
        label={t('photos.open', { number: index + 1, total: photoIds.length })}
        onPress={() => onOpen(id)}
      >
        {index === 0 ? (
          <WholePhoto id={id} label={label} badge="none" />
        ) : (
          <StoredPhoto
            id={id}
            badge="none"
            height="thumbnail"
            width={SIZE.thumbnail * shapeOf(dimensions[index])}
            borderRadius="small"
          />
        )}
      </Tappable>
      <UploadBadge id={id} retry={index === 0} />
    </Column>
  ));
  return (
    <Column gap="tight">
      {cover}
      {others.length > 0 && (
        <ScrollView horizontal contentContainerStyle={{ gap: SPACE.tight }}>
          {others}
        </ScrollView>
      )}
    </Column>
  );
}
