import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeftOut } from '@/domain/imports/incoming';
import { formatProblem } from '@/lib/kit/text/format';
import { Button } from '../kit/Button';
import { Section } from '../kit/Section';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';

const SHOWN = { atFirst: 5, more: 100 };

export function LeftOutList({ leftOut }: { leftOut: LeftOut[] }): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN.atFirst);
  if (leftOut.length === 0) return null;
  return (
    <Section title={t('imports.leftOut.label', { count: leftOut.length })}>
      <Card gap="cozy">
        {leftOut.slice(0, shown).map(({ file, line, text, problem, inPart }, index) => (
          <Column key={index} accessible>
            <Text size="small" bold>
              {line ? t('imports.leftOut.line', { file, line }) : file}
            </Text>
            <Text>
              {[formatProblem(problem), inPart && t('imports.leftOut.inPart')].filter(Boolean).join(' ')}
            </Text>
            {text ? (
              <Text size="small" color="quiet">
                {text}
              </Text>
            ) : null}
          </Column>
        ))}
        {leftOut.length > shown && (
          <Button
            kind="soft"
            label={t('imports.leftOut.more')}
            onPress={() => setShown(shown + SHOWN.more)}
          />
        )}
      </Card>
    </Section>
  );
}
