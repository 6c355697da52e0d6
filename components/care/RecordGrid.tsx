import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '@/domain/entities/record';
import { recordName } from '@/lib/care/describe';
import { useIsRoomy } from '@/lib/kit/theme/look';
import { tintOf } from '@/lib/kit/theme/tints';
import { Icon } from '../kit/Icon';
import { CARD_SURFACE, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { Pictogram } from './Pictogram';

interface RecordGridProps {
  label: string;
  types: RecordType[];
  /** On a card or a sheet, where a white tile would not show. */
  onCard?: boolean;
  /** Makes the tiles checkboxes, with these ticked. */
  checked?: RecordType[];
  onPick(type: RecordType): void;
}

/** A tile for each type of record. */
export const RecordGrid = memo(function RecordGrid({
  label,
  types,
  onCard,
  checked,
  onPick,
}: RecordGridProps): ReactElement {
  const { t } = useTranslation();
  const [columns, flexBasis] = useIsRoomy() ? ([4, '22%'] as const) : ([3, '30%'] as const);
  const blanks = (columns - (types.length % columns)) % columns;
  return (
    <Row role="group" aria-label={label} flexWrap="wrap" alignItems="stretch" gap="tight">
      {types.map((type) => {
        const ticked = checked?.includes(type);
        return (
          <Tappable
            key={type}
            {...(onCard
              ? { backgroundColor: ticked === false ? 'ground' : tintOf(type).wash }
              : CARD_SURFACE)}
            springs
            role={checked ? 'checkbox' : 'button'}
            checked={ticked}
            label={recordName(type)}
            onPress={() => onPick(type)}
            flexGrow={1}
            flexBasis={flexBasis}
            alignItems="center"
            justifyContent="center"
            gap="hair"
            paddingVertical={onCard ? 'snug' : 'tight'}
            borderRadius="field"
          >
            {checked ? (
              <Row gap="hair">
                <Icon
                  name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
                  color={ticked ? 'accent' : 'outline'}
                />
                <Pictogram type={type} />
              </Row>
            ) : (
              <Pictogram type={type} />
            )}
            <Text size="small" bold textAlign="center">
              {t(`care.tiles.${type}`, { defaultValue: recordName(type) })}
            </Text>
          </Tappable>
        );
      })}
      {Array.from({ length: blanks }, (_, index) => (
        <Column key={index} flexGrow={1} flexBasis={flexBasis} />
      ))}
    </Row>
  );
});
