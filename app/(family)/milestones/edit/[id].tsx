import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryToEdit } from '@/components/kit/EntryToEdit';
import { MilestoneForm } from '@/components/milestones/MilestoneForm';

export default function EditMilestone(): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryToEdit entity="milestone" title={t('milestones.one.title')} backTo="/milestones">
      {(milestone) => <MilestoneForm babyId={milestone.babyId} edited={milestone} />}
    </EntryToEdit>
  );
}
