import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/family/babies';
import { usePassedDays } from '@/lib/milestones/day-lists';
import { LinkRow } from '../kit/LinkRow';
import { Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { BirthCard } from './BirthCard';
import { Tile } from './FirstTiles';
import { PassedDaysLink } from './PassedDaysLinks';

const fillFromPhotos = (): void => router.push('/milestones/from-photos');

/** Above a story that has begun. */
export function PhotoShortcuts(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justifyContent="space-between" alignItems="stretch">
      <Tile soft icon="images" label={t('fromPhotos.title')} onPress={fillFromPhotos} />
      <Tile
        soft
        icon="grid"
        label={t('keepsakes.months.title')}
        onPress={() => router.push('/milestones/months')}
      />
    </Row>
  );
}

/** A story with nothing but the birth, and the quick ways to fill it. */
export function EmptyStory({ baby, today }: { baby: Baby; today: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const passed = usePassedDays(baby, today);
  if (!passed) return null;
  return (
    <Column gap="snug">
      <Column gap="tight" padding="snug">
        <Text size="lead" bold textAlign="center">
          {t('milestones.story.emptyTitle', { name: baby.name })}
        </Text>
        <Text color="quiet" textAlign="center">
          {t('milestones.story.emptyBody')}
        </Text>
      </Column>
      <LinkRow
        icon="images"
        title={t('fromPhotos.title')}
        detail={t('milestones.story.fromPhotosHint')}
        onPress={fillFromPhotos}
      />
      <PassedDaysLink passed={passed} />
      <BirthCard baby={baby} today={today} />
    </Column>
  );
}
