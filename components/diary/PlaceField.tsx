import { useContext, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TypedDiary } from '@/domain/diary/form';
import type { Place } from '@/domain/diary/places';
import type { Problem } from '@/domain/input/parsed';
import { currentPosition } from '@/lib/core/device/location';
import { usePlaceSearch, type PlaceQuery } from '@/lib/diary/places';
import { IconButton } from '../kit/Button';
import { Chip } from '../kit/Chips';
import { RevealContext } from '../kit/FieldFrame';
import { Row } from '../kit/Stacks';
import { TextField } from '../kit/TextField';

interface PlaceFieldProps {
  placeName: string;
  problem?: Problem;
  onChange(place: Pick<TypedDiary, 'placeName' | 'lat' | 'lng'>): void;
}

/** What is typed is the place, until a search result is chosen. */
export function PlaceField({ placeName, problem, onChange }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState<PlaceQuery | null>(null);
  const [location, setLocation] = useState<'locating' | 'denied' | 'notLocated'>();
  const found = usePlaceSearch(query);

  // The field is last in its form, so its results would appear under the keyboard.
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  function showResults(): void {
    if ((found || location) && frame.current) reveal(frame.current);
  }

  function type(q: string): void {
    onChange({ placeName: q, lat: null, lng: null });
    setLocation(undefined);
    setQuery(q.trim() === '' ? null : { ...query, q });
  }

  function choose({ name, lat, lng }: Place): void {
    onChange({ placeName: name, lat, lng });
    setQuery(null);
  }

  async function searchNearby(): Promise<void> {
    setLocation('locating');
    const near = await currentPosition().catch(() => 'notLocated' as const);
    if (typeof near === 'string') return setLocation(near);
    setLocation(undefined);
    setQuery((typed) => ({ q: typed?.q ?? '', near }));
  }

  const status = location ?? (found === 'failed' ? found : found?.length === 0 ? 'none' : undefined);
  return (
    <View ref={frame} collapsable={false} onLayout={showResults}>
      <TextField
        label={t('diary.place.label')}
        placeholder={t('diary.place.placeholder')}
        value={placeName}
        onChangeText={type}
        problem={problem}
        hint={status && t(`diary.place.${status}`)}
        autoCorrect={false}
        accessory={
          <IconButton icon="navigate-outline" label={t('diary.place.nearMe')} onPress={searchNearby} />
        }
      />
      {Array.isArray(found) && (
        <Row flexWrap="wrap" gap="tight" paddingTop="tight">
          {found.map((place) => (
            <Chip key={place.name} label={place.name} onPress={() => choose(place)} />
          ))}
        </Row>
      )}
    </View>
  );
}
