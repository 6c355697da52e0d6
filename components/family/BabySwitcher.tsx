import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chosenBaby, useBabies, useBaby, type Baby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { ask } from '@/lib/kit/feedback/dialog';
import { Portrait } from '../birth/Portrait';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

export interface BabyButtonProps {
  babyId: string;
  disabled?: boolean;
  onChoose(baby: Baby): Promise<void> | void;
}

/** Shows only when there is another baby to choose. With two, one tap swaps them. */
export function BabyButton({ babyId, disabled, onChoose }: BabyButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const babies = useBabies();
  const shown = babies.find(({ id }) => id === babyId);
  const others = babies.filter(({ id }) => id !== babyId);
  if (others.length === 0) return null;

  async function choose(): Promise<void> {
    const choices = babies.map((baby) => ({ label: baby.name, answer: baby }));
    const baby =
      shown && others.length === 1 ? others[0] : await ask({ title: t('common.chooseBaby'), choices });
    if (baby) await onChoose(baby);
  }

  return (
    <Tappable
      label={shown ? t('common.switchBaby', { name: shown.name }) : t('common.formBaby.choose')}
      disabled={disabled}
      onPress={() => attempt(choose)}
      flexDirection="row"
      alignItems="center"
      alignSelf="flex-start"
      maxWidth="100%"
      gap="snug"
      padding="tight"
      paddingRight="cozy"
      borderRadius="pill"
      backgroundColor="accentWash"
    >
      {shown && <Portrait baby={shown} size="emblem" />}
      <Text bold color="accent" paddingLeft={shown ? 0 : 'snug'}>
        {shown?.name ?? t('common.formBaby.choose')}
      </Text>
      <Icon name="swap-horizontal" />
    </Tappable>
  );
}

/** Switches the baby that this phone shows. */
export function BabySwitcher(): ReactElement {
  return <BabyButton babyId={useBaby().id} onChoose={({ id }) => chosenBaby.set(id)} />;
}
