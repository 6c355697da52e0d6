import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chosenBaby, useBabies, useBaby, type Baby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { ask } from '@/lib/kit/feedback/dialog';
import { Button } from '../kit/Button';

export interface BabyButtonProps {
  babyId: string;
  disabled?: boolean;
  onChoose(baby: Baby): Promise<void> | void;
}

/** Shows only when there is another baby to choose. With two, one tap swaps them. */
export function BabyButton({ babyId, disabled, onChoose }: BabyButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const babies = useBabies();
  const name = babies.find(({ id }) => id === babyId)?.name;
  const others = babies.filter(({ id }) => id !== babyId);
  if (others.length === 0) return null;

  async function choose(): Promise<void> {
    const choices = babies.map((baby) => ({ label: baby.name, answer: baby }));
    const baby =
      name && others.length === 1 ? others[0] : await ask({ title: t('common.chooseBaby'), choices });
    if (baby) await onChoose(baby);
  }

  return (
    <Button
      kind="soft"
      icon="swap-horizontal"
      alignSelf="flex-start"
      maxWidth="100%"
      text={name}
      label={name ? t('common.switchBaby', { name }) : t('common.formBaby.choose')}
      disabled={disabled}
      onPress={() => attempt(choose)}
    />
  );
}

/** Switches the baby that this phone shows. */
export function BabySwitcher(): ReactElement {
  return <BabyButton babyId={useBaby().id} onChoose={({ id }) => chosenBaby.set(id)} />;
}
