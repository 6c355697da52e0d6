import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOODS, type Mood } from '@/domain/entities/diary';
import { deleteEntry } from '@/lib/core/db/edits';
import { newId } from '@/lib/core/device/ids';
import { useSession } from '@/lib/core/session/state';
import { addQuickMood } from '@/lib/diary/entries';
import { useBaby } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Row } from '../kit/Stacks';
import { MOOD_ICONS } from './moods';

/** Saves a mood alone, in two taps. */
export function QuickMood(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const baby = useBaby();
  const [open, setOpen] = useState(false);

  const [save] = useAction(async (mood: Mood) => {
    const id = newId();
    setOpen(false);
    await store.write((tx) => addQuickMood(tx, id, baby, mood));
    const undo = (): Promise<void> => store.write((tx) => deleteEntry(tx, 'diary', id));
    showSnackbar({ message: t('diary.moodSaved'), action: { label: t('common.undo'), run: undo } });
  });

  return (
    <>
      <Button kind="soft" flexGrow={1} label={t('diary.quickMood')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('diary.quickMood')} onClose={() => setOpen(false)}>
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
          <Button kind="plain" label={t('common.cancel')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
