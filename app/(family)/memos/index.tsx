import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { ListPage } from '@/components/kit/ListPage';
import { Column } from '@/components/kit/Stacks';
import { Overline } from '@/components/kit/Text';
import { MemoRow } from '@/components/memos/MemoRow';
import { DeliveryNotice } from '@/components/reminders/DeliveryNotice';
import { SyncBadge } from '@/components/sync-status/SyncBadge';
import { useNow } from '@/lib/kit/live/clock';
import { useMemos } from '@/lib/memos/memos';

export default function Memos(): ReactElement {
  const { t } = useTranslation();
  const { items, loadMore } = useMemos();
  const now = useNow();
  const add = { label: t('memos.add'), onPress: () => router.push('/memos/new') };
  const notifies = items?.some(({ done, dueAt }) => !done && dueAt !== null && Date.parse(dueAt) > now);

  return (
    <ListPage
      title={t('memos.title')}
      backTo="/more"
      actions={<SyncBadge />}
      items={items}
      loadMore={loadMore}
      top={notifies ? <DeliveryNotice /> : undefined}
      renderItem={(memo, index) => (
        <Column gap="snug">
          {memo.done && !items?.[index - 1]?.done && (
            <Overline marginTop="tight">{t('memos.doneHeading')}</Overline>
          )}
          <MemoRow memo={memo} />
        </Column>
      )}
      empty={
        <EmptyState
          icon="checkbox-outline"
          title={t('memos.empty.title')}
          body={t('memos.empty.body')}
          action={add}
        />
      }
      footer={items?.length ? <Button icon="add" {...add} /> : undefined}
    />
  );
}
