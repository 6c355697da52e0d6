import type { ReactElement } from 'react';
import { MilestoneForm } from '@/components/milestones/MilestoneForm';
import { WithMilestone } from '@/components/milestones/WithMilestone';

export default function EditMilestone(): ReactElement {
  return (
    <WithMilestone outlastsDeletion>
      {(milestone, baby) => <MilestoneForm key={milestone.id} baby={baby} edited={milestone} />}
    </WithMilestone>
  );
}
