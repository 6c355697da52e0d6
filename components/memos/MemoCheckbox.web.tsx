import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { isStrayTap } from '@/lib/kit/feedback/second-tap';
import { useLook } from '@/lib/kit/theme/look';
import { SIZE } from '@/lib/kit/theme/tokens';
import type { MemoCheckboxProps } from './MemoCheckbox';

/** The label widens the target. The name is set on the input, since expo-checkbox would give it to a wrapper. */
export function MemoCheckbox({ label, checked, onChange }: MemoCheckboxProps): ReactElement {
  const { colors, dark } = useLook();
  // The library's empty box is always white, which glares in the dark.
  const inverted = dark && !checked;
  const edge = inverted ? colors.card : colors.accent;
  return (
    <label
      ref={(element) => element?.control?.setAttribute('aria-label', label)}
      onClickCapture={(event) => {
        if (!isStrayTap(event, label)) return;
        event.preventDefault();
        event.stopPropagation();
      }}
      style={{ display: 'grid', placeItems: 'center', width: SIZE.target, minHeight: SIZE.target }}
    >
      <Checkbox
        value={checked}
        onValueChange={onChange}
        color={checked ? colors.outline : edge}
        style={{ width: SIZE.icon, height: SIZE.icon, filter: inverted ? 'invert(0.87)' : undefined }}
      />
    </label>
  );
}
