import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '@/lib/session/state';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ICONS = {
  synced: 'cloud-done-outline',
  offline: 'cloud-offline-outline',
  pending: 'cloud-upload-outline',
} as const;

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const state = useStore(sync.status, ({ waiting, failing }) =>
    waiting > 0 ? 'pending' : failing ? 'offline' : 'synced',
  );
  return (
    <Tappable
      label={t(`common.sync.${state}`)}
      onPress={() => sync.syncNow()}
      minWidth="target"
      paddingHorizontal="tight"
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={ICONS[state]} color={state === 'pending' ? 'warm' : 'quiet'} />
      {state === 'pending' && (
        <Text size="small" bold color="warm">
          {t('common.sync.pending')}
        </Text>
      )}
    </Tappable>
  );
}
