import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePicking, type PickingOptions } from '@/lib/photos/picking';
import { FieldFrame } from '../kit/FieldFrame';
import { RemovablePhoto } from './RemovablePhoto';
import { SourceButtons } from './SourceButtons';

interface PhotoFieldProps extends PickingOptions {
  photoId: string | null;
  onRemove(): void;
}

/** A form's one photo. Picking again replaces it. */
export function PhotoField({ photoId, onRemove, ...options }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const picking = usePicking(options);
  return (
    <FieldFrame label={t('photos.photo')} problem={picking.problem}>
      {photoId && (
        <RemovablePhoto
          id={photoId}
          aspectRatio={3 / 2}
          removeLabel={t('photos.remove')}
          onRemove={onRemove}
        />
      )}
      <SourceButtons picking={picking} onPress={picking.pick} />
    </FieldFrame>
  );
}
