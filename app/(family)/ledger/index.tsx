import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { ListPage } from '@/components/kit/ListPage';
import { Column } from '@/components/kit/Stacks';
import { Overline } from '@/components/kit/Text';
import { CategoryPie } from '@/components/ledger/CategoryPie';
import { LedgerRow } from '@/components/ledger/LedgerRow';
import { MonthSwitcher } from '@/components/ledger/MonthSwitcher';
import { TotalsCard } from '@/components/ledger/TotalsCard';
import { daysOfMonth, linkedMonth, totalsOf } from '@/domain/ledger/month';
import { useSession } from '@/lib/core/session/state';
import { useAction } from '@/lib/kit/feedback/actions';
import { useToday } from '@/lib/kit/live/clock';
import { usePagedEntries, useStored } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { passLedgerGate, readCategoryTotals } from '@/lib/ledger/ledger';

export default function Ledger(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const month = linkedMonth(useLocalSearchParams().month, useToday());
  const categories = useStored(['ledger'], ['totals', month], (db) => readCategoryTotals(db, month));
  const { items, loadMore } = usePagedEntries('ledger', daysOfMonth(month));
  const [add] = useAction(async () => {
    if (await passLedgerGate(store, month)) router.push({ pathname: '/ledger/new', params: { month } });
  });
  const addAction = { label: t('ledger.add'), onPress: add };
  const hasEntries = Boolean(items?.length);

  return (
    <ListPage
      title={t('ledger.title')}
      backTo="/more"
      items={items}
      loadMore={loadMore}
      renderItem={(entry) => <LedgerRow entry={entry} />}
      top={
        <Column gap="cozy">
          <Column>
            <MonthSwitcher month={month} onChange={(chosen) => router.setParams({ month: chosen })} />
            {categories && <TotalsCard totals={totalsOf(categories)} />}
          </Column>
          {categories && <CategoryPie categories={categories} />}
          {hasEntries && <Overline>{t('ledger.entries')}</Overline>}
        </Column>
      }
      empty={
        <EmptyState
          icon="wallet-outline"
          title={t('ledger.empty.title', { month: formatDate(month, 'month') })}
          body={t('ledger.empty.body')}
          action={addAction}
        />
      }
      footer={hasEntries && <Button icon="add" {...addAction} />}
    />
  );
}
