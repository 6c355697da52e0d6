import type { ReactElement } from 'react';
import { Column } from './Stacks';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height="dot"
      borderRadius="pill"
      backgroundColor="accentWash"
    >
      <Column width={`${percent}%`} height="dot" borderRadius="pill" backgroundColor="accent" />
    </Column>
  );
}
