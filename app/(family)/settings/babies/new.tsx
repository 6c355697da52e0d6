import type { ReactElement } from 'react';
import { BabyForm } from '@/components/family/BabyForm';

export default function NewBaby(): ReactElement {
  return <BabyForm backTo="/settings" />;
}
