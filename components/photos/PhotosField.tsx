import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { evenRows, shapeOf, spanOf } from '@/domain/photos';
import { usePicking, type PickedPhoto } from '@/lib/photos/picking';
import { usePhotoDimensions } from '@/lib/photos/stored';
import { FieldFrame } from '../kit/FieldFrame';
import { Column, Row } from '../kit/Stacks';
import { RemovablePhoto } from './RemovablePhoto';
import { SourceButtons } from './SourceButtons';
import { PhotoTag } from './WholePhoto';

// Three upright photos, or two landscape ones.
const ROW_SPAN = 2.4;
// A row of less than this stays narrower than the form, so that one upright photo does not fill the screen.
const LEAST_SPAN = 4 / 3;

interface PhotosFieldProps {
  /** The first is the cover. */
  photoIds: string[];
  most: number;
  /** Photos arrive one by one, also after the form was left, so `edit` is given the list as it is by then. */
  onChange(edit: (photoIds: string[]) => string[], picked?: PickedPhoto): void;
  onBusy(busy: boolean): void;
}

/** A form's photos, each in its own shape. A tap on one makes it the cover. */
export function PhotosField({ photoIds, most, onChange, onBusy }: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const picking = usePicking({ onBusy, onPicked: (photo) => onChange((ids) => [...ids, photo.id], photo) });
  const dimensions = usePhotoDimensions(photoIds);
  const photos = photoIds.map((id, index) => ({ id, number: index + 1, shape: shapeOf(dimensions[index]) }));
  const several = photos.length > 1;
  const room = most - photos.length;
  const hint = room > 0 ? t('photos.coverHint') : t('photos.full', { max: most });

  function tile({ id, number, shape }: (typeof photos)[number], span: number): ReactElement {
    const others = (ids: string[]): string[] => ids.filter((other) => other !== id);
    const makeCover = {
      label: t('photos.makeCover', { number }),
      onPress: () => onChange((ids) => [id, ...others(ids)]),
    };
    return (
      <Column key={id} width={`${(100 * shape) / Math.max(span, LEAST_SPAN)}%`} flexShrink={1}>
        <RemovablePhoto
          id={id}
          aspectRatio={shape}
          label={several ? t('photos.numbered', { number }) : undefined}
          removeLabel={several ? t('photos.removeNumbered', { number }) : t('photos.remove')}
          onRemove={() => onChange(others)}
          tap={number > 1 ? makeCover : undefined}
        />
        {several && number === 1 && <PhotoTag text={t('photos.cover')} />}
      </Column>
    );
  }

  return (
    <FieldFrame label={t('photos.photos')} problem={picking.problem} hint={several ? hint : undefined}>
      {evenRows(photos, Math.round(spanOf(photos) / ROW_SPAN)).map((row, index) => (
        <Row key={index} gap="tight">
          {row.map((photo) => tile(photo, spanOf(row)))}
        </Row>
      ))}
      {room > 0 && <SourceButtons picking={picking} onPress={(source) => picking.pick(source, room)} />}
    </FieldFrame>
  );
}
