import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openNotificationSettings } from '@/lib/core/device/notifications';
import { useAction } from '@/lib/kit/feedback/actions';
import { allowExactAlarms, useRemindersMayBeLate } from '@/lib/reminders/exact-alarms';
import { askForPermission, usePermission } from '@/lib/reminders/permission';
import { Button } from '../kit/Button';
import { Icon, type IconName } from '../kit/Icon';
import { Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

interface BannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; run(): Promise<void> };
}

function Banner({ icon, message, action }: BannerProps): ReactElement {
  const [run] = useAction(async () => action?.run());
  return (
    <Column backgroundColor="warmWash" borderRadius="field" padding="snug" gap="snug">
      <Row gap="snug" alignItems="flex-start">
        <Icon name={icon} color="warm" />
        <Text size="small" flex={1} paddingTop="hair">
          {message}
        </Text>
      </Row>
      {action && <Button kind="outlined" label={action.label} onPress={run} />}
    </Column>
  );
}

/** Shows while notifications are not allowed, with the way to allow them. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission } = usePermission();
  if (permission === 'unasked') {
    const action = { label: t('reminders.permission.allow'), run: askForPermission };
    return (
      <Banner icon="notifications-outline" message={t('reminders.permission.unasked')} action={action} />
    );
  }
  if (permission !== 'denied') return null;
  const run = openNotificationSettings;
  return (
    <Banner
      icon="notifications-off-outline"
      message={t(run ? 'reminders.permission.denied' : 'reminders.permission.deniedInBrowser')}
      action={run ? { label: t('reminders.permission.openSettings'), run } : undefined}
    />
  );
}

/** Whatever would keep a reminder from arriving on time, the gravest first. */
export function DeliveryNotice(): ReactElement {
  const { t } = useTranslation();
  const { permission } = usePermission();
  const mayBeLate = useRemindersMayBeLate();
  if (permission !== 'granted' || !mayBeLate) return <PermissionBanner />;
  const action = { label: t('reminders.exactAlarms.allow'), run: allowExactAlarms };
  return <Banner icon="alarm-outline" message={t('reminders.exactAlarms.body')} action={action} />;
}
