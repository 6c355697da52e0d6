import type { ReactElement } from 'react';
import { DiaryForm } from '@/components/diary/DiaryForm';
import { WithFormBaby } from '@/components/family/FormBaby';

export default function NewDiaryEntry(): ReactElement {
  return <WithFormBaby>{(baby) => <DiaryForm babyId={baby.id} />}</WithFormBaby>;
}
