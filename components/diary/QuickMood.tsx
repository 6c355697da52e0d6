import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOODS, type Mood } from '@/domain/entities/diary';
import { newId } from '@/lib/core/device/ids';
import { useSession } from '@/lib/core/session/state';
import { addQuickMood } from '@/lib/diary/entries';
import { useBabies, useBaby } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { deleteKeeping } from '@/lib/kit/forms/recently-deleted';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Row } from '../kit/Stacks';
import { MOOD_ICONS } from './moods';

/** Saves a mood alone, in two taps. */
export function QuickMood(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const baby = useBaby();
  const hasSiblings = useBabies().length > 1;
  // The sheet closes if its baby goes.
  const [openFor, setOpenFor] = useState<string>();

  const [save] = useAction(async (mood: Mood) => {
    const id = newId();
    setOpenFor(undefined);
    await store.write((tx) => addQuickMood(tx, id, baby, mood));
    offerUndo(t('diary.moodSaved'), (tx) => deleteKeeping(tx, 'diary', [id]));
  });

  return (
    <>
      <Button kind="soft" flexGrow={1} label={t('diary.quickMood')} onPress={() => setOpenFor(baby.id)} />
      {openFor === baby.id && (
        <Sheet
          title={t(hasSiblings ? 'diary.quickMoodFor' : 'diary.quickMood', { name: baby.name })}
          onClose={() => setOpenFor(undefined)}
        >
          <Row flexWrap="wrap" gap="snug">
            {MOODS.map((mood) => (
              <Button
                key={mood}
                kind="soft"
                flexGrow={1}
                flexBasis="45%"
                icon={MOOD_ICONS[mood]}
                label={t(`diary.moods.${mood}`)}
                onPress={() => save(mood)}
              />
            ))}
          </Row>
          <Button kind="plain" label={t('common.cancel')} onPress={() => setOpenFor(undefined)} />
        </Sheet>
      )}
    </>
  );
}
