import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayNumberOn, notBeforeBirth } from '@/domain/age';
import { useBaby } from '@/lib/babies';
import { useToday } from '@/lib/clock';
import { formatAge } from '@/lib/text/format';
import { Logo } from '../Logo';
import { Column, Row } from '../Stacks';
import { Text } from '../Text';

export function HomeHeading(): ReactElement {
  const { t } = useTranslation();
  const { name, birthDate } = useBaby();
  const day = notBeforeBirth(birthDate, useToday());
  return (
    <Row gap="snug">
      <Logo />
      <Column flex={1}>
        <Text role="heading" aria-level={1} size="title" bold numberOfLines={1}>
          {name}
        </Text>
        <Text size="small" color="quiet">
          {t('common.ageAndDay', { age: formatAge(birthDate, day), day: dayNumberOn(birthDate, day) })}
        </Text>
      </Column>
    </Row>
  );
}
