import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countNotices } from '@/lib/core/db/notices';
import { useStored } from '@/lib/kit/live/queries';
import { SYNC_ICONS, useRefusedCount, useSyncState } from '@/lib/sync-status/summary';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const state = useSyncState();
  const count = useStored(['notices'], ['noticeCount'], countNotices) ?? 0;
  const notices = count > 0 && t('sync.notices.badge', { count });
  const refused = useRefusedCount();
  const status =
    refused > 0 && state === 'pending'
      ? t('sync.notSent.badge', { count: refused })
      : t(`sync.state.${state}`);
  const words = state === 'pending' || state === 'detached' ? status : notices;
  return (
    <Tappable
      label={[status, notices].filter(Boolean).join(', ')}
      onPress={() => router.push('/sync-status')}
      minWidth="target"
      // With large text the words wrap, so that the title beside them need not.
      maxWidth="33%"
      paddingHorizontal="tight"
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={SYNC_ICONS[state]} color={words ? 'warm' : 'quiet'} />
      {words && (
        <Text size="small" bold color="warm" textAlign="center">
          {words}
        </Text>
      )}
    </Tappable>
  );
}
