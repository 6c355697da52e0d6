import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryToEdit } from '@/components/kit/EntryToEdit';
import { MilestoneForm } from '@/components/milestones/MilestoneForm';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import { birthHref } from '@/lib/milestones/birth';

export default function EditMilestone(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryToEdit entity="milestone" title={t('milestones.one.title')} backTo="/milestones">
      {(milestone) =>
        milestone.sourceKey === BIRTH_KEY ? (
          <Redirect href={birthHref(milestone.babyId, 'edit')} />
        ) : (
          <MilestoneForm babyId={milestone.babyId} edited={milestone} />
        )
      }
    </EntryToEdit>
  );
}
