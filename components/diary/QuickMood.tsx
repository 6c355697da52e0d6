import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOODS, type Mood } from '@/domain/entities/diary';
import { useAction } from '@/lib/actions';
import { useBaby } from '@/lib/babies';
import { deleteEntry } from '@/lib/db/edits';
import { newId } from '@/lib/device/ids';
import { addQuickMood } from '@/lib/diary/entries';
import { useSession } from '@/lib/session/state';
import { showToast } from '@/lib/toasts';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Row } from '../Stacks';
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
    showToast({ message: t('diary.moodSaved'), action: { label: t('common.undo'), run: undo } });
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
