import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListPage } from '@/components/ListPage';
import { Column } from '@/components/Stacks';
import { NoticeCard } from '@/components/sync/NoticeCard';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { Overline, Text } from '@/components/Text';
import { useCall } from '@/lib/api/useCall';
import { retryUploads } from '@/lib/photos/stored';
import { useStored } from '@/lib/queries';
import { useSession } from '@/lib/session/state';
import { listNotices } from '@/lib/sync/notices';
import { showToast } from '@/lib/toasts';

export default function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const { sync, exchange } = useSession();
  const notices = useStored(['notices'], ['notices'], listNotices);
  useEffect(() => sync.syncNow(), [sync]);

  const [syncNow, busy] = useCall(async () => {
    sync.syncNow();
    retryUploads();
    await exchange.catchUp();
    showToast({ message: t('sync.checked') });
  });

  return (
    <ListPage
      title={t('sync.title')}
      backTo="/"
      items={notices}
      renderItem={(notice) => <NoticeCard notice={notice} />}
      top={
        <Column gap="snug">
          <SyncSummary />
          <Overline paddingTop="tight">{t('sync.notices.title')}</Overline>
        </Column>
      }
      empty={<Text color="quiet">{t('sync.notices.none')}</Text>}
      footer={<Button icon="sync" label={t('sync.now')} busy={busy} onPress={syncNow} />}
    />
  );
}
