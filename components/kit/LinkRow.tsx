import type { ReactElement, ReactNode } from 'react';
import { Emblem, Icon, type IconName } from './Icon';
import { CARD_SURFACE, Column } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  onPress(): void;
}

/** A card that leads somewhere. */
export function LinkRow({ title, detail, icon, trailing, onPress }: LinkRowProps): ReactElement {
  return (
    <Tappable
      {...CARD_SURFACE}
      label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="snug"
      paddingHorizontal="cozy"
      paddingVertical="snug"
      borderRadius="field"
    >
      {icon && <Emblem name={icon} />}
      <Column flex={1}>
        <Text bold>{title}</Text>
        {detail ? (
          <Text size="small" color="quiet">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing ?? <Icon name="chevron-forward" color="quiet" />}
    </Tappable>
  );
}
