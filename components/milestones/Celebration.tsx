import type { ReactElement, ReactNode } from 'react';
import { Column } from '../kit/Stacks';
import { Confetti } from './Confetti';
import type { EmblemLook } from './icons';

/** A tinted card under an emblem and confetti, for a day that has no photo. */
export function Celebration({ children, ...emblem }: EmblemLook & { children: ReactNode }): ReactElement {
  return (
    <Column
      alignItems="center"
      gap="tight"
      padding="cozy"
      borderRadius="card"
      backgroundColor={`${emblem.tone}Wash`}
    >
      <Confetti {...emblem} />
      {children}
    </Column>
  );
}
