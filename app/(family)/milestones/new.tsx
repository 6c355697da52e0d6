import type { ReactElement } from 'react';
import { MilestoneForm } from '@/components/milestones/MilestoneForm';
import { useBaby } from '@/lib/family/babies';

export default function NewMilestone(): ReactElement {
  const baby = useBaby();
  return <MilestoneForm key={baby.id} baby={baby} />;
}
