import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { WREATH } from '@/lib/keepsakes/ornaments';
import { SIZE, SPACE } from '@/lib/kit/theme/tokens';
import { FieldFrame } from '../kit/FieldFrame';
import { Icon } from '../kit/Icon';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { StoredPhoto } from '../photos/StoredPhoto';
import { Ornament } from './Ornament';

export interface CoverOption {
  /** Null for the wreath. */
  id: string | null;
  label: string;
}

interface BookCoverFieldProps {
  options: CoverOption[];
  value: string | null;
  onChange(id: string | null): void;
  loadMore(): void;
}

/** A strip of the photos that could stand on the book's cover. */
export function BookCoverField({ options, value, onChange, loadMore }: BookCoverFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('photos.cover')}>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={t('photos.cover')}
        data={options}
        extraData={value}
        keyExtractor={({ id }, index) => `${id}.${index}`}
        initialNumToRender={6}
        windowSize={3}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { id, label } }) => (
          <Tappable
            role="radio"
            label={label}
            checked={id === value}
            onPress={() => onChange(id)}
            marginRight={SPACE.tight}
          >
            {id ? (
              <StoredPhoto
                id={id}
                badge="none"
                fit="contain"
                width="thumbnail"
                height="thumbnail"
                borderRadius="small"
              />
            ) : (
              <Column borderRadius="small" backgroundColor="accentWash">
                <Ornament drawing={WREATH} scale={SIZE.thumbnail / WREATH.width} />
              </Column>
            )}
            {id === value && (
              <Column
                position="absolute"
                width="100%"
                height="100%"
                borderWidth={3}
                borderColor="accent"
                borderRadius="small"
                alignItems="flex-start"
              >
                <Column backgroundColor="accent" borderBottomRightRadius="small">
                  <Icon name="checkmark" color="onAccent" />
                </Column>
              </Column>
            )}
          </Tappable>
        )}
      />
    </FieldFrame>
  );
}
