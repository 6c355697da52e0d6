import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import type { DiaryEntry } from '@/domain/diary/form';
import { formatBabyAge } from '@/lib/family/ages';
import { useBaby } from '@/lib/family/babies';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { inRows, PhotoRow } from '../photos/PhotoGrid';
import { AlbumTile } from './AlbumTile';
import { MoodLine } from './MoodLine';

/** An entry's whole text, and all of its photos. */
export function DiaryReading({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby(entry.babyId);
  const { mood, subject, text, placeName, photoIds } = entry;
  const details = [
    baby.name,
    formatBabyAge(baby, localDateOf(entry.date)),
    subject !== 'baby' && t(`diary.subjects.${subject}`),
    placeName,
  ];
  const tiles = photoIds.map((id) => <AlbumTile key={id} id={id} entry={entry} />);
  return (
    <>
      <Card>
        <Column>
          <Text size="small" color="quiet">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {mood && <MoodLine mood={mood} />}
        </Column>
        {text !== '' && <Text userSelect="text">{text}</Text>}
      </Card>
      <Column gap="snug">
        {tiles.length === 1 ? tiles : inRows(tiles).map((row, index) => <PhotoRow key={index} tiles={row} />)}
      </Column>
    </>
  );
}
