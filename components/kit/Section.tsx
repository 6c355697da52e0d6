import type { ReactElement, ReactNode } from 'react';
import { Column } from './Stacks';
import { Overline } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="snug" paddingTop="tight">
      <Overline>{title}</Overline>
      {children}
    </Column>
  );
}
