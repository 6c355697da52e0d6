import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Emblem, type IconName } from './Icon';
import { Card } from './Stacks';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactElement {
  return (
    <Card padding="roomy" alignItems="center">
      <Emblem name={icon} />
      <Text size="lead" bold textAlign="center">
        {title}
      </Text>
      {body && (
        <Text color="quiet" textAlign="center">
          {body}
        </Text>
      )}
      {action && <Button icon="add" alignSelf="stretch" marginTop="tight" {...action} />}
    </Card>
  );
}

/** For an address that leads to no screen or entry. */
export function Missing(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-outline"
      title={t('common.missing.title')}
      body={t('common.missing.body')}
      action={{ label: t('common.missing.action'), icon: 'home', onPress: () => router.dismissTo('/') }}
    />
  );
}
