import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_BABY, parseBaby, type TypedBaby } from '@/domain/family/baby-form';
import { createEntry, editEntry } from '@/lib/core/db/edits';
import { newId } from '@/lib/core/device/ids';
import { useFamily } from '@/lib/core/session/state';
import { useBabies, type Baby } from '@/lib/family/babies';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { useExit } from '@/lib/kit/forms/navigation';
import { today } from '@/lib/kit/live/clock';
import { passGate } from '@/lib/membership/gate';
import { FormPage } from '../kit/FormPage';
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
    showSnackbar({ message: t('family.baby.saved', { name: values.name }) });
    if (backTo) exit.back(backTo);
  }

  return (
    <FormPage
      title={t(baby ? 'family.baby.edit' : 'family.baby.add')}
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
