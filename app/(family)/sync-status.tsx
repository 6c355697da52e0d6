import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetachedCard } from '@/components/family/DetachedCard';
import { Button } from '@/components/kit/Button';
import { ListPage } from '@/components/kit/ListPage';
import { Column } from '@/components/kit/Stacks';
import { Overline, Text } from '@/components/kit/Text';
import { ClockNotice } from '@/components/sync-status/ClockNotice';
import { NoticeCard } from '@/components/sync-status/NoticeCard';
import { NotSentList } from '@/components/sync-status/NotSent';
import { SyncSummary } from '@/components/sync-status/SyncSummary';
import { useAccount, useSession } from '@/lib/core/session/state';
import { listNotices } from '@/lib/core/db/notices';
import { useCall } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useStored } from '@/lib/kit/live/queries';
import { retryUploads } from '@/lib/photos/stored';

export default function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const { sync, exchange } = useSession();
  const { detached } = useAccount();
  const notices = useStored(['notices'], ['notices'], listNotices);
  useEffect(() => sync.syncNow(), [sync]);

  const [syncNow, busy] = useCall(async () => {
    sync.syncNow();
    retryUploads();
    await exchange.catchUp();
    showSnackbar({ message: t('sync.checked') });
  });

  return (
    <ListPage
      title={t('sync.title')}
      backTo="/"
      items={notices}
      renderItem={(notice) => <NoticeCard notice={notice} />}
      top={
        <Column gap="snug">
          <ClockNotice />
          <DetachedCard />
          <SyncSummary />
          <NotSentList />
          <Overline paddingTop="tight">{t('sync.notices.title')}</Overline>
        </Column>
      }
      empty={<Text color="quiet">{t('sync.notices.none')}</Text>}
      footer={!detached && <Button icon="sync" label={t('sync.now')} busy={busy} onPress={syncNow} />}
    />
  );
}
