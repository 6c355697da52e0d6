import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DEFAULT_TILES, type RecordType } from '@/domain/entities/record';
import { recordName } from '@/lib/care/describe';
import { useLook } from '@/lib/kit/theme/look';
import { CARD_SURFACE, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { Pictogram } from './Pictogram';

// The screen width, at normal text size, below which the longest name no longer fits a quarter.
const FOUR_COLUMNS_FROM = 340;

/** A tile for each type of record. */
export const RecordGrid = memo(function RecordGrid({
  onPick,
}: {
  onPick(type: RecordType): void;
}): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / (useLook().textScale * fontScale) >= FOUR_COLUMNS_FROM;
  return (
    <Row role="group" aria-label={t('care.home.add')} flexWrap="wrap" alignItems="stretch" gap="tight">
      {DEFAULT_TILES.map((type) => (
        <Tappable
          key={type}
          {...CARD_SURFACE}
          label={recordName(type)}
          onPress={() => onPick(type)}
          flexGrow={1}
          flexBasis={roomy ? '22%' : '30%'}
          alignItems="center"
          justifyContent="center"
          gap="tight"
          paddingVertical="snug"
          borderRadius="field"
        >
          <Pictogram type={type} />
          <Text size="small" bold textAlign="center">
            {t(`care.tiles.${type}`, { defaultValue: recordName(type) })}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
});
