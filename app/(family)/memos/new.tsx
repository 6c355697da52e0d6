import type { ReactElement } from 'react';
import { MemoForm } from '@/components/memos/MemoForm';

export default function NewMemo(): ReactElement {
  return <MemoForm />;
}
