import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { excerptOf, type DiaryEntry } from '@/domain/diary/form';
import { formatBabyAge } from '@/lib/family/ages';
import type { Baby } from '@/lib/family/babies';
import { formatDate } from '@/lib/kit/text/format';
import { useNotSent } from '@/lib/sync-status/summary';
import { CARD_SURFACE, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { StoredPhoto } from '../photos/StoredPhoto';
import { NotSentMark } from '../sync-status/NotSent';
import { MoodLine } from './MoodLine';

interface DiaryCardProps {
  entry: DiaryEntry;
  baby: Baby;
}

export const DiaryCard = memo(function DiaryCard({ entry, baby }: DiaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, mood, subject, placeName, photoIds } = entry;
  const notSent = useNotSent(id);
  const day = localDateOf(entry.date);
  const [date, age, excerpt] = [formatDate(day), formatBabyAge(baby, day), excerptOf(entry.text)];
  const moodName = mood && t(`diary.moods.${mood}`);
  const details = [
    subject !== 'baby' && t(`diary.subjects.${subject}`),
    placeName,
    photoIds.length > 1 && t('diary.photoCount', { count: photoIds.length }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Tappable
      {...CARD_SURFACE}
      label={[date, age, moodName, excerpt, details, notSent].filter(Boolean).join(', ')}
      onPress={() => router.push(`/diary/${id}`)}
      padding="cozy"
      gap="tight"
    >
      <Row gap="snug" alignItems="flex-start">
        <Column flex={1} gap="hair">
          <Text bold>{date}</Text>
          <Text size="small" color="quiet">
            {age}
          </Text>
          {mood && <MoodLine mood={mood} />}
        </Column>
        {photoIds[0] && (
          <StoredPhoto id={photoIds[0]} width="thumbnail" height="thumbnail" borderRadius="field" />
        )}
      </Row>
      {excerpt !== '' && <Text numberOfLines={3}>{excerpt}</Text>}
      {details !== '' && (
        <Text size="small" color="quiet" numberOfLines={2}>
          {details}
        </Text>
      )}
      <NotSentMark text={notSent} />
    </Tappable>
  );
});
