import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_DIARY_PHOTOS } from '@/domain/entities/diary';
import type { PhotoSource } from '@/lib/device/photo-picker';
import { passGate, roomFor } from '@/lib/membership/gate';
import { usePicking } from '@/lib/photos/picking';
import { FieldFrame } from '../FieldFrame';
import { inRows, PhotoRow } from '../photos/PhotoGrid';
import { RemovablePhoto } from '../photos/RemovablePhoto';
import { SourceButtons } from '../photos/SourceButtons';
import { Column } from '../Stacks';

interface DiaryPhotosFieldProps {
  photoIds: string[];
  onChange(photoIds: string[]): void;
  onBusy(busy: boolean): void;
}

export function DiaryPhotosField({ photoIds, onChange, onBusy }: DiaryPhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  // Photos arrive one by one, also after the form was left, and each must join those before it.
  const gathered = useRef(photoIds);
  useEffect(() => {
    gathered.current = photoIds;
  }, [photoIds]);

  function change(ids: string[]): void {
    gathered.current = ids;
    onChange(ids);
  }

  const picking = usePicking({
    onBusy,
    onPicked: ({ id }) => change([...gathered.current, id]),
    onLeftOut: () => passGate('diaryPhotos', gathered.current.length),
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
      onRemove={() => change(gathered.current.filter((other) => other !== id))}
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
