import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { PhotoSource } from '@/lib/core/device/photo-picker';
import { CAMERA_DENIED, describeBatch, type Picking } from '@/lib/photos/picking';
import { Button } from '../kit/Button';
import { Row } from '../kit/Stacks';

const SOURCES = [
  ['camera', 'camera-outline'],
  ['library', 'images-outline'],
] as const;

interface SourceButtonsProps {
  picking: Picking;
  onPress(source: PhotoSource): void;
}

export function SourceButtons({ picking, onPress }: SourceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const step = picking.batch ? describeBatch(picking.batch) : picking.choosing && t('photos.choosing');
  if (step) return <Button kind="soft" busy disabled label={step} onPress={() => {}} />;
  return (
    <Row gap="tight" flexWrap="wrap">
      {SOURCES.map(([source, icon]) => (
        <Button
          key={source}
          kind="outlined"
          flexGrow={1}
          icon={icon}
          text={t(`photos.${source}.text`)}
          label={t(`photos.${source}.label`)}
          onPress={() => onPress(source)}
        />
      ))}
      {picking.problem?.code === CAMERA_DENIED && (
        <Button
          kind="soft"
          width="100%"
          label={t('photos.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Row>
  );
}
