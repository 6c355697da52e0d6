import { memo, type ReactElement } from 'react';
import { daysBetween } from '@/domain/calendar';
import { isSameValue } from '@/domain/entities';
import { MOST_MILESTONE_PHOTOS } from '@/domain/entities/milestone';
import { keyOfFirst } from '@/domain/milestones/firsts';
import { waitingIn, type PhotoDay } from '@/domain/milestones/from-photos/days';
import type { DayChoice, Titled } from '@/domain/milestones/from-photos/roll';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import { formatBabyAge } from '@/lib/family/ages';
import type { Baby } from '@/lib/family/babies';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { useLook } from '@/lib/kit/theme/look';
import { firstTitle } from '@/lib/milestones/suggestions';
import { joinDetails, titleSaysAge } from '@/lib/milestones/words';
import { Icon } from '../../kit/Icon';
import { Card, Column, Row } from '../../kit/Stacks';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { StoredPhoto } from '../../photos/StoredPhoto';
import { PhotoTag } from '../../photos/WholePhoto';
import { FirstTiles, Tile } from '../FirstTiles';

/** What the parent would not expect from the title and the date alone. */
function remarksOn(day: PhotoDay): string[] {
  const { question, takenOn, destination, saving } = day;
  if (day.skipped) return [t('fromPhotos.day.skipped')];
  if (!destination || !takenOn)
    return [
      t(`fromPhotos.question.${question ?? 'undated'}`, {
        date: takenOn ? formatDate(takenOn, 'short') : '',
      }),
    ];
  const later = daysBetween(destination.date, takenOn);
  const waiting = waitingIn([day]).length;
  return [
    later !== 0 &&
      t(`fromPhotos.day.${later > 0 ? 'takenLater' : 'takenEarlier'}`, { count: Math.abs(later) }),
    destination.saved && saving.length > 0 && t('fromPhotos.day.inStory'),
    waiting > 0 && t('fromPhotos.day.noRoom', { count: waiting, most: MOST_MILESTONE_PHOTOS }),
  ].filter((remark) => typeof remark === 'string');
}

interface TitleTilesProps extends Pick<PhotoDay, 'otherDays' | 'firsts'> {
  onPick(titled: Titled): void;
}

export function TitleTiles({ otherDays, firsts, onPick }: TitleTilesProps): ReactElement | null {
  if (otherDays.length + firsts.length === 0) return null;
  return (
    <FirstTiles
      label={t('fromPhotos.day.suggestions')}
      firsts={firsts}
      onPick={(first) => onPick({ title: firstTitle(first), sourceKey: keyOfFirst(first) })}
    >
      {otherDays.map((other, index) => (
        <Tile key={index} icon="calendar" label={other.title} onPress={() => onPick(other)} />
      ))}
    </FirstTiles>
  );
}

interface PhotoDayCardProps {
  baby: Baby;
  day: PhotoDay;
  onOpen(): void;
  onChoose(choice: DayChoice): void;
}

function DayCard({ baby, day, onOpen, onChoose }: PhotoDayCardProps): ReactElement {
  const { largeText } = useLook();
  const { destination, skipped, photoIds } = day;
  const title = destination?.title ?? t('fromPhotos.question.title');
  const when =
    destination &&
    joinDetails(
      formatDate(destination.date, 'short'),
      destination.sourceKey !== BIRTH_KEY &&
        !titleSaysAge(baby.birthDate, destination) &&
        formatBabyAge(baby, destination.date),
    );
  const remarks = remarksOn(day);
  const name = joinDetails(title, when);
  const side = largeText ? 'target' : 'thumbnail';
  return (
    <Card role="group" aria-label={name} padding="snug">
      <Row>
        <Tappable
          label={t('fromPhotos.day.change', {
            day: joinDetails(name, t('photos.count', { count: photoIds.length }), ...remarks),
          })}
          onPress={onOpen}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="snug"
        >
          <Column opacity={skipped ? 0.4 : 1}>
            <StoredPhoto
              id={photoIds[0]!}
              badge="none"
              fit="contain"
              width={side}
              height={side}
              borderRadius="small"
            />
            {photoIds.length > 1 && <PhotoTag text={String(photoIds.length)} />}
          </Column>
          <Column flex={1}>
            <Text bold color={skipped ? 'quiet' : 'ink'}>
              {title}
            </Text>
            {when && (
              <Text size="small" color="quiet">
                {when}
              </Text>
            )}
            {remarks.map((remark) => (
              <Text key={remark} size="small" color={waitingIn([day]).length > 0 ? 'warm' : 'quiet'}>
                {remark}
              </Text>
            ))}
          </Column>
        </Tappable>
        <Tappable
          role="checkbox"
          label={t('fromPhotos.day.keep', { day: name })}
          checked={!skipped}
          onPress={() => onChoose({ skipped: !skipped })}
          alignSelf="stretch"
          alignItems="center"
          justifyContent="center"
        >
          <Icon
            name={skipped ? 'square-outline' : 'checkbox'}
            color={skipped ? 'quiet' : destination ? 'accent' : 'warm'}
          />
        </Tappable>
      </Row>
      {destination?.plain && !skipped && (
        <TitleTiles otherDays={day.otherDays} firsts={day.firsts} onPick={(titled) => onChoose({ titled })} />
      )}
    </Card>
  );
}

/** All days are worked out again after each choice, and only the one that changed is drawn again. */
export const PhotoDayCard = memo(DayCard, (a, b) => a.baby === b.baby && isSameValue(a.day, b.day));
