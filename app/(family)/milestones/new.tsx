import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithFormBaby } from '@/components/family/FormBaby';
import { MilestoneForm } from '@/components/milestones/MilestoneForm';
import { FIRSTS } from '@/domain/milestones/firsts';

export default function NewMilestone(): ReactElement {
  const asked = useLocalSearchParams<{ first?: string; plan?: string }>();
  const first = FIRSTS.find((known) => known === asked.first);
  return (
    <WithFormBaby>
      {(baby) => <MilestoneForm babyId={baby.id} first={first} plans={Boolean(asked.plan)} />}
    </WithFormBaby>
  );
}
