import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BABY_DEFAULTS } from '@/domain/entities/baby';
import { BLANK_BABY, shareDueDate, typedBaby, type TypedBaby } from '@/domain/family/baby-form';
import { createEntry } from '@/lib/core/db/edits';
import { newId } from '@/lib/core/device/ids';
import { useFamily } from '@/lib/core/session/state';
import { useBabies, type Baby } from '@/lib/family/babies';
import { changeBaby } from '@/lib/family/birth-records';
import { checkBaby } from '@/lib/family/changes';
import { offerUndo, showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useDraft } from '@/lib/kit/forms/drafts';
import { useExit } from '@/lib/kit/forms/navigation';
import { formatDate } from '@/lib/kit/text/format';
import { passGate } from '@/lib/membership/gate';
import { birthHref } from '@/lib/milestones/birth';
import { Button } from '../kit/Button';
import { FormPage } from '../kit/FormPage';
import { OtherVersion } from '../kit/OtherVersion';
import { BabyFields } from './BabyFields';

interface BabyFormProps {
  /** The baby to edit; without one, the form adds a baby. */
  baby?: Baby;
  /** Asks for the birth of that baby, who is expected. */
  arriving?: boolean;
  backTo?: Href;
  /** Stands above the fields, and `children` below them. */
  notice?: ReactNode;
  children?: ReactNode;
}

export function BabyForm({ baby, arriving, backTo, notice, children }: BabyFormProps): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const family = useFamily();
  const [id] = useState(() => baby?.id ?? newId());
  const siblings = useBabies().filter((other) => other.id !== id);
  const youngest = siblings.at(-1);

  function typedFrom(saved?: Baby): TypedBaby {
    if (!saved) return BLANK_BABY;
    if (!arriving || saved.born) return typedBaby(saved);
    const twin = siblings.find((other) => other.born && shareDueDate(other, saved));
    return { ...typedBaby(saved), born: true, birthDate: twin?.birthDate ?? '' };
  }

  const place = arriving
    ? { key: `baby.arrival.${id}`, href: birthHref(id, 'new') }
    : {
        key: `baby.${baby?.id ?? 'new'}`,
        href: baby ? `/settings/babies/edit/${id}` : '/settings/babies/new',
      };
  const draft = useDraft<TypedBaby, Baby>({
    ...place,
    entry: baby,
    typed: typedFrom,
    contentFields: ['name', 'birthDate', 'dueDate'],
  });
  const { values: typed, opened } = draft;

  async function save(): Promise<void> {
    const { values, problems } = checkBaby(typed, opened);
    if (problems) return draft.refuse(problems);
    if (!baby && !passGate('babies', siblings.length)) return;
    await draft.commit((tx) =>
      opened
        ? changeBaby(tx, opened, values)
        : createEntry(tx, 'baby', id, { ...BABY_DEFAULTS, ...values, familyId: family.id }),
    );
    if (baby?.born === false && values.born) {
      const { born, birthDate, dueDate, sex } = baby;
      offerUndo(t('birth.expecting.welcome', { name: values.name }), (tx) =>
        changeBaby(tx, { ...baby, ...values }, { born, birthDate, dueDate, sex }),
      );
    } else showSnackbar({ message: t('family.baby.saved', { name: values.name }) });
    if (arriving) exit.to(birthHref(id));
    else if (backTo) exit.back(backTo);
  }

  function takeDatesOf(twin: Baby): void {
    const { born, birthDate, dueDate } = typedBaby(twin);
    draft.update({ born, birthDate, dueDate });
  }

  const title = arriving ? t('birth.expecting.arrived') : t(baby ? 'family.baby.edit' : 'family.baby.add');
  return (
    <FormPage title={title} backTo={backTo} draft={draft} save={save}>
      {notice}
      {!baby && youngest && (
        <Button
          kind="soft"
          icon="people-outline"
          label={t('birth.form.twinOf', { name: youngest.name })}
          onPress={() => takeDatesOf(youngest)}
        />
      )}
      <BabyFields
        baby={typed}
        problems={draft.problems}
        arriving={arriving}
        // Only a baby who was once expected can have been announced by mistake.
        settled={arriving || (baby?.born && !baby.dueDate)}
        onChange={draft.update}
      />
      <OtherVersion draft={draft} fields={['name']} />
      <OtherVersion draft={draft} fields={['sex']} show={({ sex }) => sex && t(`family.baby.${sex}`, sex)} />
      {(['birthDate', 'dueDate'] as const).map((name) => (
        <OtherVersion
          key={name}
          draft={draft}
          fields={[name]}
          show={(theirs) => theirs[name] && formatDate(theirs[name])}
        />
      ))}
      {children}
    </FormPage>
  );
}
