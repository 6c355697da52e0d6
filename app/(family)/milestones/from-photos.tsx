import type { ReactElement } from 'react';
import { WithFormBaby } from '@/components/family/FormBaby';
import { RollPage } from '@/components/milestones/from-photos/RollPage';

export default function FillInFromPhotos(): ReactElement {
  return <WithFormBaby>{(baby) => <RollPage baby={baby} />}</WithFormBaby>;
}
