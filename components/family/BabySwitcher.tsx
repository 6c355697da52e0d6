import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chosenBaby, useBabies, useBaby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { ask } from '@/lib/kit/feedback/dialog';
import { Button } from '../kit/Button';

/** Shows only in a family with several babies. With two, one tap swaps them. */
export function BabySwitcher({ onSwitch }: { onSwitch?(babyId: string): void }): ReactElement | null {
  const { t } = useTranslation();
  const babies = useBabies();
  const shown = useBaby();
  if (babies.length < 2) return null;

  async function switchBaby(): Promise<void> {
    const choices = babies.map(({ id, name }) => ({ label: name, answer: id }));
    const babyId =
      babies.length === 2
        ? babies.find(({ id }) => id !== shown.id)?.id
        : await ask({ title: t('common.chooseBaby'), choices });
    if (!babyId) return;
    onSwitch?.(babyId);
    await chosenBaby.set(babyId);
  }

  return (
    <Button
      kind="soft"
      icon="swap-horizontal"
      alignSelf="flex-start"
      maxWidth="100%"
      text={shown.name}
      label={t('common.switchBaby', { name: shown.name })}
      onPress={() => attempt(switchBaby)}
    />
  );
}
