import type { ReactElement } from 'react';
import { WithBirth } from '@/components/birth/WithBirth';
import { BabyForm } from '@/components/family/BabyForm';

export default function BabyIsHere(): ReactElement {
  return (
    <WithBirth expected>{(_, baby) => <BabyForm key={baby.id} baby={baby} arriving backTo="/" />}</WithBirth>
  );
}
