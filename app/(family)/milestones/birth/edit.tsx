import type { ReactElement } from 'react';
import { BirthForm } from '@/components/birth/BirthForm';
import { WithBirth } from '@/components/birth/WithBirth';

export default function EditBirth(): ReactElement {
  return <WithBirth>{({ birth }) => <BirthForm key={birth.id} birth={birth} />}</WithBirth>;
}
