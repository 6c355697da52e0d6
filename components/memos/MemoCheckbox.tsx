import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { useLook } from '@/lib/kit/theme/look';
import { SIZE } from '@/lib/kit/theme/tokens';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';

export interface MemoCheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** The box is too small for a thumb, so the target is the area around it. */
export function MemoCheckbox({ label, checked, onChange }: MemoCheckboxProps): ReactElement {
  const { colors } = useLook();
  return (
    <Tappable
      role="checkbox"
      label={label}
      checked={checked}
      onPress={() => onChange(!checked)}
      width="target"
      alignItems="center"
      justifyContent="center"
    >
      <Column pointerEvents="none" aria-hidden>
        <Checkbox
          value={checked}
          color={checked ? colors.outline : colors.accent}
          style={{ width: SIZE.icon, height: SIZE.icon }}
        />
      </Column>
    </Tappable>
  );
}
