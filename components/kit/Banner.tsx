import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title: string;
  tone?: 'accent' | 'warm';
  children?: ReactNode;
}

/** The tinted card at the top of a screen, which says how things stand. */
export function Banner({ icon, title, tone = 'accent', children }: BannerProps): ReactElement {
  return (
    <Column backgroundColor={`${tone}Wash`} borderRadius="card" padding="cozy" gap="tight">
      <Icon name={icon} color={tone} />
      <Text size="lead" bold color={tone}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
