import type { ReactElement } from 'react';
import { DiaryForm } from '@/components/diary/DiaryForm';

export default function NewDiaryEntry(): ReactElement {
  return <DiaryForm />;
}
