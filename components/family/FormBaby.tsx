import { createContext, useContext, useState, type ReactElement } from 'react';
import { chosenBaby, useBabies, useBaby, useHasBaby, type Baby } from '@/lib/family/babies';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { t } from '@/lib/kit/text/i18n';
import { FieldFrame } from '../kit/FieldFrame';
import { Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { BabyButton, type BabyButtonProps } from './BabySwitcher';

const GONE = { code: 'common.formBaby.gone' };

const SwitchContext = createContext<(baby: Baby) => void>(() => {});

/** Goes around a new entry's form, which keeps the baby that it opened with until the user switches. */
export function WithFormBaby({ children }: { children(baby: Baby): ReactElement }): ReactElement {
  const [kept, setKept] = useState(useBaby());
  const baby = useBabies().find(({ id }) => id === kept.id) ?? kept;
  return (
    <SwitchContext key={baby.id} value={setKept}>
      {children(baby)}
    </SwitchContext>
  );
}

interface NewEntryBabyProps {
  babyId: string;
  disabled?: boolean;
  onSwitch?(babyId: string): void;
}

function BabyChoice(props: BabyButtonProps): ReactElement {
  const button = <BabyButton {...props} />;
  if (useHasBaby(props.babyId)) return button;
  return (
    <FieldFrame label={t('common.formBaby.label')} problem={GONE}>
      {button}
    </FieldFrame>
  );
}

/** Names the baby of a screen inside `WithFormBaby`. Switching it switches the phone's baby too. */
export function NewEntryBaby({ onSwitch, ...props }: NewEntryBabyProps): ReactElement {
  const switchForm = useContext(SwitchContext);
  function switchTo(baby: Baby): Promise<void> {
    onSwitch?.(baby.id);
    switchForm(baby);
    return chosenBaby.set(baby.id);
  }
  return <BabyChoice {...props} onChoose={switchTo} />;
}

interface FormBabyProps<Values> {
  draft: FormDraft<Values>;
  /** While photos are on their way into this baby's draft. */
  disabled?: boolean;
}

/** Names a form's baby when there are several. A switch takes a new entry's draft along, and moves a saved entry. */
export function FormBaby<Values extends { babyId: string }>({
  draft,
  disabled,
}: FormBabyProps<Values>): ReactElement | null {
  const babies = useBabies();
  const { babyId } = draft.values;
  const baby = babies.find(({ id }) => id === babyId);
  if (baby && babies.length < 2 && babyId === draft.untouched.babyId) return null;
  if (!draft.opened) return <NewEntryBaby babyId={babyId} disabled={disabled} onSwitch={draft.carryTo} />;
  return (
    <Column gap="tight">
      <BabyChoice babyId={babyId} onChoose={({ id }) => draft.update({ babyId: id } as Partial<Values>)} />
      {baby && babyId !== draft.untouched.babyId && (
        <Text size="small" color="quiet">
          {t('common.formBaby.moving', { name: baby.name })}
        </Text>
      )}
    </Column>
  );
}

/** What to say after a save that took the entry out of the list that the phone shows. */
export function movedMessage(babies: Baby[], fromId: string, toId: string): string | undefined {
  const baby = babies.find(({ id }) => id === toId && id !== fromId);
  return baby && t('common.formBaby.moved', { name: baby.name });
}
