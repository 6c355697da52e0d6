import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { CalendarDate } from '@/domain/calendar';
import { MILESTONE_TITLE } from '@/domain/entities/milestone';
import { parseForm, refuse } from '@/domain/input/parsed';
import { parseText } from '@/domain/input/text';
import { parseDateOrAge } from '@/domain/milestones/form';
import type { PhotoDay } from '@/domain/milestones/from-photos/days';
import type { Revision } from '@/domain/milestones/from-photos/revise';
import type { Titled } from '@/domain/milestones/from-photos/roll';
import { shapeOf } from '@/domain/photos';
import type { Baby } from '@/lib/family/babies';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { SIZE, SPACE } from '@/lib/kit/theme/tokens';
import { usePhotoDimensions } from '@/lib/photos/stored';
import { Button } from '../../kit/Button';
import { Sheet } from '../../kit/Sheet';
import { Row } from '../../kit/Stacks';
import { RemovablePhoto } from '../../photos/RemovablePhoto';
import { TitleField } from '../TitleField';
import { WhenField } from '../WhenField';
import { TitleTiles } from './PhotoDayCard';

const PHOTO_HEIGHT = 1.5 * SIZE.thumbnail;

function PhotoStrip({
  photoIds,
  onRemove,
  onCover,
}: {
  photoIds: string[];
  onRemove(id: string): void;
  onCover(id: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const dimensions = usePhotoDimensions(photoIds);
  return (
    <FlatList
      horizontal
      data={photoIds}
      keyExtractor={(id) => id}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: SPACE.tight }}
      renderItem={({ item: id, index }) => (
        <RemovablePhoto
          id={id}
          width={PHOTO_HEIGHT * shapeOf(dimensions[index])}
          height={PHOTO_HEIGHT}
          label={t('photos.numbered', { number: index + 1 })}
          removeLabel={t('photos.removeNumbered', { number: index + 1 })}
          onRemove={() => onRemove(id)}
          tap={
            index > 0
              ? { label: t('photos.makeCover', { number: index + 1 }), onPress: () => onCover(id) }
              : undefined
          }
        />
      )}
    />
  );
}

interface Changes extends Partial<Titled> {
  date?: string;
  coverId?: string;
  removed?: string[];
}

interface PhotoDaySheetProps {
  baby: Baby;
  today: CalendarDate;
  day: PhotoDay;
  /** Without a revision, the day stays as it was. */
  onClose(revision?: Revision): void;
}

/** Changes one day's photos, title and date. A day with a question is asked for its date alone. */
export function PhotoDaySheet({ baby, today, day, onClose }: PhotoDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Changes>();
  const { problems, show, clear } = useProblems<'title' | 'date'>();
  const { destination } = day;
  const likelyTitle = destination && !destination.plain ? destination.title : '';
  const {
    title = likelyTitle,
    sourceKey = null,
    date = day.takenOn ?? '',
    coverId,
    removed = [],
  } = changes ?? {};
  const kept = day.photoIds.filter((id) => !removed.includes(id));
  const photoIds = [...kept.filter((id) => id === coverId), ...kept.filter((id) => id !== coverId)];
  const parsedDate = parseDateOrAge(date, baby.birthDate);
  const takenOn = parsedDate.value ?? today;

  function change(more: Changes): void {
    setChanges((made) => ({ ...made, ...more }));
    clear(more);
  }

  function finish(picked?: Titled): void {
    if (photoIds.length === 0) return onClose({ date: takenOn, photoIds });
    const { values, problems: found } = parseForm({
      title: parseText(picked?.title ?? title, { ...MILESTONE_TITLE, min: 0 }),
      date: takenOn > today ? refuse('fromPhotos.question.future') : parsedDate,
    });
    if (found) return show(found);
    const typed = title === likelyTitle ? undefined : { title: values.title, sourceKey };
    onClose({ date: values.date, titled: picked ?? typed, photoIds });
  }

  return (
    <Sheet
      title={t(destination ? 'fromPhotos.day.sheet' : 'fromPhotos.question.title')}
      // A tap outside loses nothing that was typed.
      onClose={() => (changes ? finish() : onClose())}
      footer={
        <Row gap="tight">
          <Button kind="plain" flex={1} label={t('common.cancel')} onPress={() => onClose()} />
          <Button flex={1} label={t('common.done')} onPress={() => finish()} />
        </Row>
      }
    >
      <PhotoStrip
        photoIds={photoIds}
        onRemove={(id) => change({ removed: [...removed, id] })}
        onCover={(id) => change({ coverId: id })}
      />
      {destination && (
        <TitleField baby={baby} date={takenOn} value={title} problem={problems.title} onChange={change} />
      )}
      <TitleTiles otherDays={day.otherDays} firsts={[]} onPick={finish} />
      <WhenField
        baby={baby}
        today={today}
        value={date}
        problem={problems.date}
        onChange={(typed) => change({ date: typed })}
      />
    </Sheet>
  );
}
