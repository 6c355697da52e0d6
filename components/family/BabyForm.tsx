import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BABY_DEFAULTS } from '@/domain/entities/baby';
import { BLANK_BABY, parseBaby, type TypedBaby } from '@/domain/family/baby-form';
import { createEntry, editEntry } from '@/lib/core/db/edits';
import { newId } from '@/lib/core/device/ids';
import { useFamily } from '@/lib/core/session/state';
import { useBabies, type Baby } from '@/lib/family/babies';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { today } from '@/lib/kit/live/clock';
import { formatDate } from '@/lib/kit/text/format';
import { passGate } from '@/lib/membership/gate';
import { FormPage } from '../kit/FormPage';
import { OtherVersion } from '../kit/OtherVersion';
import { BabyFields } from './BabyFields';

interface BabyFormProps {
  /** The baby to edit; without one, the form adds a baby. */
  baby?: Baby;
  backTo?: Href;
  /** Stands above the fields, and `children` below them. */
  notice?: ReactNode;
  children?: ReactNode;
}

export function BabyForm({ baby, backTo, notice, children }: BabyFormProps): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const family = useFamily();
  const babies = useBabies();
  const [id] = useState(() => baby?.id ?? newId());
  const draft = useDraft<TypedBaby, Baby>({
    key: `baby.${baby?.id ?? 'new'}`,
    href: baby ? `/settings/babies/edit/${id}` : '/settings/babies/new',
    entry: baby,
    typed: (saved) => (saved ? { name: saved.name, sex: saved.sex, birthDate: saved.birthDate } : BLANK_BABY),
    contentFields: ['name', 'birthDate'],
  });
  const { values: typed, opened } = draft;

  async function save(): Promise<void> {
    const { values, problems: found } = parseBaby(typed, today(), opened?.birthDate);
    if (found) return draft.refuse(found);
    if (!baby && !passGate('babies', babies.filter((other) => other.id !== id).length)) return;
    await draft.commit((tx) =>
      opened
        ? editEntry(tx, 'baby', opened, values)
        : createEntry(tx, 'baby', id, { ...BABY_DEFAULTS, ...values, familyId: family.id }),
    );
    showSnackbar({ message: t('family.baby.saved', { name: values.name }) });
    if (backTo) exit.back(backTo);
  }

  return (
    <FormPage
      title={t(baby ? 'family.baby.edit' : 'family.baby.add')}
      backTo={backTo}
      draft={draft}
      save={save}
    >
      {notice}
      <BabyFields baby={typed} problems={draft.problems} onChange={draft.update} />
      <OtherVersion draft={draft} fields={['name']} />
      <OtherVersion draft={draft} fields={['sex']} show={({ sex }) => sex && t(`family.baby.${sex}`, sex)} />
      <OtherVersion draft={draft} fields={['birthDate']} show={({ birthDate }) => formatDate(birthDate)} />
      {children}
    </FormPage>
  );
}
