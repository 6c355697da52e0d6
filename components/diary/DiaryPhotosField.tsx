import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_DIARY_PHOTOS } from '@/domain/entities/diary';
import type { PhotoSource } from '@/lib/core/device/photo-picker';
import { passGate, roomFor } from '@/lib/membership/gate';
import { usePicking } from '@/lib/photos/picking';
import { FieldFrame } from '../kit/FieldFrame';
import { Column } from '../kit/Stacks';
import { inRows, PhotoRow } from '../photos/PhotoGrid';
import { RemovablePhoto } from '../photos/RemovablePhoto';
import { SourceButtons } from '../photos/SourceButtons';

interface DiaryPhotosFieldProps {
  photoIds: string[];
  /** Photos arrive one by one, also after the form was left, so `edit` is given the list as it is by then. */
  onChange(edit: (photoIds: string[]) => string[]): void;
  onBusy(busy: boolean): void;
}

export function DiaryPhotosField({ photoIds, onChange, onBusy }: DiaryPhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const picking = usePicking({
    onBusy,
    onPicked: ({ id }) => onChange((ids) => [...ids, id]),
    // Without premium, it was the free limit that left them out.
    onLeftOut: () => passGate('diaryPhotos', MOST_DIARY_PHOTOS),
  });
  const room = MOST_DIARY_PHOTOS - photoIds.length;

  function add(source: PhotoSource): void {
    if (!passGate('diaryPhotos', photoIds.length)) return;
    picking.pick(source, Math.min(room, roomFor('diaryPhotos', photoIds.length)));
  }

  const tiles = photoIds.map((id, index) => (
    <RemovablePhoto
      key={id}
      id={id}
      aspectRatio={1}
      label={t('photos.numbered', { number: index + 1 })}
      removeLabel={t('photos.removeNumbered', { number: index + 1 })}
      onRemove={() => onChange((ids) => ids.filter((other) => other !== id))}
    />
  ));
  return (
    <FieldFrame
      label={t('photos.photos')}
      problem={picking.problem}
      hint={room > 0 ? undefined : t('diary.photosFull', { max: MOST_DIARY_PHOTOS })}
    >
      <Column gap="snug">
        {inRows(tiles).map((row, index) => (
          <PhotoRow key={index} tiles={row} />
        ))}
        {room > 0 && <SourceButtons picking={picking} onPress={add} />}
      </Column>
    </FieldFrame>
  );
}
