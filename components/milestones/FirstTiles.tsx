import type { ReactElement, ReactNode } from 'react';
import type { First } from '@/domain/milestones/firsts';
import { useLook } from '@/lib/kit/theme/look';
import { firstTitle } from '@/lib/milestones/suggestions';
import { Icon, type IconName } from '../kit/Icon';
import { Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { FIRST_ICONS } from './icons';

interface TileProps {
  label: string;
  icon: IconName;
  /** For the tile that leads on rather than picks. */
  soft?: boolean;
  onPress(): void;
}

export function Tile({ label, icon, soft, onPress }: TileProps): ReactElement {
  const { largeText } = useLook();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      width="49%"
      flexDirection="row"
      alignItems="center"
      gap="tight"
      paddingHorizontal="snug"
      paddingVertical="tight"
      borderRadius="field"
      borderWidth={1.5}
      borderColor={soft ? 'accentWash' : 'outline'}
      backgroundColor={soft ? 'accentWash' : 'card'}
    >
      {!largeText && <Icon name={icon} />}
      <Text size="small" bold color={soft ? 'accent' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}

interface FirstTilesProps {
  label: string;
  firsts: First[];
  onPick(first: First): void;
  /** A last tile. */
  children?: ReactNode;
}

export function FirstTiles({ label, firsts, onPick, children }: FirstTilesProps): ReactElement {
  return (
    <Row
      role="group"
      aria-label={label}
      flexWrap="wrap"
      justifyContent="space-between"
      alignItems="stretch"
      rowGap="tight"
    >
      {firsts.map((first) => (
        <Tile key={first} label={firstTitle(first)} icon={FIRST_ICONS[first]} onPress={() => onPick(first)} />
      ))}
      {children}
    </Row>
  );
}
