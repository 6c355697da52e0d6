import type { ReactElement } from 'react';
import { BirthPage } from '@/components/birth/BirthPage';
import { WithBirth } from '@/components/birth/WithBirth';

export default function TheBirth(): ReactElement {
  return <WithBirth>{(stored) => <BirthPage {...stored} />}</WithBirth>;
}
