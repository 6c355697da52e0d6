import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { isKnownType, type RecordType } from '@/domain/entities/record';
import { useLook } from '@/lib/kit/theme/look';
import { tintOf } from '@/lib/kit/theme/tints';
import { SIZE } from '@/lib/kit/theme/tokens';
import { Icon, type IconName } from '../kit/Icon';
import { Column } from '../kit/Stacks';

// What Ionicons lacks is drawn in its manner: round outlines of 1.5 on a grid of 24.
const BOTTLE = {
  outline:
    'M9 7.5c0-1.6 1.6-1.7 1.6-3V3.4a1.4 1.4 0 0 1 2.8 0v1.1c0 1.3 1.6 1.4 1.6 3M7.5 7.5h9v2.5h-9zM8 10l-1 2v8a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-8l-1-2M7 14.5h3.5M7 18h3.5',
};
const PICTURES: Record<RecordType, IconName | { outline: string }> = {
  breast: 'heart-outline',
  formula: BOTTLE,
  diaper: {
    outline:
      'M3.5 5h17a1 1 0 0 1 1 1v4.5a9.5 9.5 0 0 1-19 0V6a1 1 0 0 1 1-1zM2.5 8.5H7M17 8.5h4.5M2.7 12.3c4 0 6.5 2.8 6.5 7.2M21.3 12.3c-4 0-6.5 2.8-6.5 7.2',
  },
  sleep: 'moon-outline',
  urine: 'water-outline',
  stool: {
    outline:
      'M5.75 15h12.5a2.75 2.75 0 0 1 0 5.5H5.75a2.75 2.75 0 0 1 0-5.5zM8 15a2.4 2.4 0 0 1 0-4.8h8a2.4 2.4 0 0 1 0 4.8M9.5 10.2C7.5 7 12.5 7 11.5 3.5c3.5 1 5.5 4 3.5 6.7',
  },
  pump: {
    outline:
      'M3 2.5v8l5-2.75h3V11M3 2.5l5 2.75h5.5a1.5 1.5 0 0 1 1.5 1.5V11M15 6.5c3.5 0 5.5 2 6 6M10 11h6l1 2.5V20a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2v-6.5zM9 17h8',
  },
  temp: 'thermometer-outline',
  weight: 'scale-outline',
  height: {
    outline:
      'M9 2h6a1.5 1.5 0 0 1 1.5 1.5v17A1.5 1.5 0 0 1 15 22H9a1.5 1.5 0 0 1-1.5-1.5v-17A1.5 1.5 0 0 1 9 2zM7.5 6H12M7.5 10h3M7.5 14H12M7.5 18h3',
  },
  head: {
    outline:
      'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM4.5 7h15M3.2 10.5h17.6M9 13.5v.5M15 13.5v.5M10 17q2 1.4 4 0',
  },
  jaundice: 'sunny-outline',
  bottle: BOTTLE,
  solids: {
    outline: 'M3 12h18a8 8 0 0 1-5 7.4V21H8v-1.6A8 8 0 0 1 3 12zM13.5 12l6.5-8.5M6 12a3.8 3.8 0 0 1 7.5 0',
  },
  medicine: {
    outline: 'M4.5 13l8.5-8.5a4.6 4.6 0 0 1 6.5 6.5L11 19.5A4.6 4.6 0 0 1 4.5 13zM8.75 8.75l6.5 6.5',
  },
  vaccine: {
    outline:
      'M14 6l4 4-8.5 8.5h-4v-4zM12.5 4.5l7 7M16 8l3.5-3.5M17.5 2.5l4 4M5.5 18.5l-3 3M11 9l1.7 1.7M8.3 11.7l1.7 1.7',
  },
  activity: 'balloon-outline',
};

/** Decoration only, like `Icon`. */
export function Pictogram({ type }: { type: RecordType }): ReactElement {
  const { colors } = useLook();
  const { ink } = tintOf(type);
  const picture = isKnownType(type) ? PICTURES[type] : 'help-outline';
  if (typeof picture === 'string') return <Icon name={picture} color={ink} />;
  return (
    <Svg width={SIZE.icon} height={SIZE.icon} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={picture.outline}
        fill="none"
        stroke={colors[ink]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function RecordEmblem({ type }: { type: RecordType }): ReactElement {
  return (
    <Column
      width="emblem"
      height="emblem"
      borderRadius="field"
      backgroundColor={tintOf(type).wash}
      alignItems="center"
      justifyContent="center"
    >
      <Pictogram type={type} />
    </Column>
  );
}
