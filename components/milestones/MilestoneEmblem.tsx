import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../Icon';
import { Column } from '../Stacks';
import { emblemOf } from './icons';

/** Stands in the place of the large photo. */
export function MilestoneEmblem({
  sourceKey,
  children,
}: {
  sourceKey: string | null;
  children: ReactNode;
}): ReactElement {
  const { name, tone } = emblemOf(sourceKey);
  return (
    <Column
      alignItems="center"
      gap="cozy"
      padding="roomy"
      borderRadius="card"
      backgroundColor={`${tone}Wash`}
    >
      <Icon name={name} color={tone} size="thumbnail" />
      {children}
    </Column>
  );
}
