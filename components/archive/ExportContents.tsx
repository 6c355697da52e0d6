import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Emblem } from '../kit/Icon';
import { Section } from '../kit/Section';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

const PARTS = [
  ['page', 'book-outline'],
  ['photos', 'images-outline'],
  ['sheets', 'grid-outline'],
  ['data', 'archive-outline'],
] as const;

export function ExportContents(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('archive.holds.label')}>
      {/* Nothing else here takes the focus, and a keyboard needs it to scroll. */}
      <Card tabIndex={0}>
        {PARTS.map(([part, icon]) => (
          <Row key={part} accessible gap="snug">
            <Emblem name={icon} />
            <Column flex={1}>
              <Text bold>{t(`archive.holds.${part}.title`)}</Text>
              <Text size="small" color="quiet">
                {t(`archive.holds.${part}.detail`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Text size="small" color="quiet">
        {t('archive.unlocked')}
      </Text>
    </Section>
  );
}
