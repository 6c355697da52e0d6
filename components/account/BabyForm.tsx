import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_BABY, parseBaby, type TypedBaby } from '@/domain/baby-form';
import { useBabies, type Baby } from '@/lib/babies';
import { today } from '@/lib/clock';
import { createEntry, editEntry } from '@/lib/db/edits';
import { newId } from '@/lib/device/ids';
import { useDraft } from '@/lib/drafts';
import { passGate } from '@/lib/membership/gate';
import { useExit } from '@/lib/navigation';
import { useProblems } from '@/lib/problems';
import { useFamily } from '@/lib/session/state';
import { showToast } from '@/lib/toasts';
import { FormPage } from '../FormPage';
import { BabyFields } from './BabyFields';

interface BabyFormProps {
  /** The baby to edit; without one, the form adds a baby. */
  baby?: Baby;
  backTo?: Href;
  children?: ReactNode;
}

export function BabyForm({ baby, backTo, children }: BabyFormProps): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const family = useFamily();
  const babies = useBabies();
  const [id] = useState(() => baby?.id ?? newId());
  // The draft holds only what was changed, so it never undoes another caregiver's edit of the rest.
  const draft = useDraft<Partial<TypedBaby>>(`baby.${baby?.id ?? 'new'}`, () => ({}));
  const typed = { ...(baby ?? BLANK_BABY), ...draft.values };
  const { problems, show, clear } = useProblems<keyof TypedBaby>();

  async function save(): Promise<void> {
    const { values, problems: found } = parseBaby(typed, today(), baby?.birthDate);
    if (found) return show(found);
    if (!baby && !passGate('babies', babies.filter((other) => other.id !== id).length)) return;
    await draft.commit((tx) =>
      baby
        ? editEntry(tx, 'baby', baby, values)
        : createEntry(tx, 'baby', id, { ...values, familyId: family.id }),
    );
    showToast({ message: t('account.baby.saved', { name: values.name }) });
    if (backTo) exit.back(backTo);
  }

  return (
    <FormPage
      title={t(baby ? 'account.baby.edit' : 'account.baby.add')}
      backTo={backTo}
      restored={draft.restored}
      startOver={() => draft.reset({})}
      save={save}
    >
      <BabyFields
        baby={typed}
        problems={problems}
        onChange={(changes) => {
          draft.update(changes);
          clear(changes);
        }}
      />
      {children}
    </FormPage>
  );
}
