import { createContext, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Problem } from '@/domain/input/parsed';
import { formatProblem } from '@/lib/kit/text/format';
import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

/** Lets a refused field ask its page to scroll to it, with `above` points of what comes before it in sight. */
export const RevealContext = createContext<(field: View, above?: number) => void>(() => {});

export function ProblemText({ problem }: { problem: Problem }): ReactElement {
  return (
    <Row role="alert" aria-live="polite" gap="tight" alignItems="flex-start">
      <Icon name="alert-circle" color="alert" />
      <Text size="small" color="alert" paddingTop="hair">
        {formatProblem(problem)}
      </Text>
    </Row>
  );
}

export interface FieldFrameProps {
  label: string;
  problem?: Problem;
  /** Shown under the field while there is no problem. */
  hint?: string;
  /** Shown across from the label. */
  aside?: ReactNode;
}

/** A label above a control, and its hint below, or its problem with the `remedies` for it. */
export function FieldFrame({
  label,
  problem,
  hint,
  aside,
  remedies,
  children,
}: FieldFrameProps & { remedies?: ReactNode; children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (problem && frame.current) reveal(frame.current);
  }, [problem, reveal]);

  return (
    <View ref={frame} collapsable={false}>
      <Column gap="tight">
        <Row justifyContent="space-between" gap="snug">
          <Text bold>{label}</Text>
          {aside}
        </Row>
        {children}
        {problem && <ProblemText problem={problem} />}
        {remedies}
        {!problem && hint ? (
          <Text size="small" color="quiet">
            {hint}
          </Text>
        ) : null}
      </Column>
    </View>
  );
}
