import type { ReactElement } from 'react';
import { WithFormBaby } from '@/components/family/FormBaby';
import { MilestoneForm } from '@/components/milestones/MilestoneForm';

export default function NewMilestone(): ReactElement {
  return <WithFormBaby>{(baby) => <MilestoneForm babyId={baby.id} />}</WithFormBaby>;
}
