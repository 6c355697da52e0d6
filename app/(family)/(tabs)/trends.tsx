import { router, useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { EmptyState } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { Segments } from '@/components/kit/Segments';
import { Text } from '@/components/kit/Text';
import { SyncBadge } from '@/components/sync-status/SyncBadge';
import { Headlines } from '@/components/trends/Headlines';
import { TrendCard } from '@/components/trends/TrendCard';
import { TREND_LENGTHS } from '@/domain/trends/days';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { useUnits } from '@/lib/kit/text/units';
import { readTrends, trendsOf, type TrendRecords } from '@/lib/trends/trends';

function NoTrends({ days }: { days: number }): ReactElement {
  const { t } = useTranslation();
  const { name, born } = useBaby();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={born ? t('trends.empty.title', { days }) : t('trends.empty.expected', { name })}
      body={t('trends.empty.body')}
      action={born ? { label: t('trends.empty.action'), onPress: () => router.navigate('/') } : undefined}
    />
  );
}

function Charts({ stored }: { stored: TrendRecords }): ReactElement {
  const { t } = useTranslation();
  const { dates, headlines, sections } = trendsOf(stored, useUnits());
  // Only the first chart is in view, so it does not wait for the others.
  const drawn = useDeferredValue(Infinity, 1);
  if (sections.length === 0) return <NoTrends days={dates.length} />;
  return (
    <>
      <Headlines headlines={headlines} days={dates.length} />
      {sections.slice(0, drawn).map((section) => (
        <TrendCard key={section.name} section={section} dates={dates} />
      ))}
      <Text size="small" color="quiet" textAlign="center">
        {t('trends.tapADay')}
      </Text>
    </>
  );
}

export default function Trends(): ReactElement {
  const { t } = useTranslation();
  const { id: babyId } = useBaby();
  const today = useToday();
  const [length, setLength] = useState<number>(TREND_LENGTHS[0]);
  const stored = useStored(
    ['record'],
    ['trends', babyId, length, today],
    (db) => readTrends(db, babyId, length, today),
    {
      paused: !useIsFocused(),
    },
  );
  return (
    <Page inTabs title={t('common.tabs.trends')} actions={<SyncBadge />}>
      <BabySwitcher />
      <Segments
        size="small"
        options={TREND_LENGTHS.map((days) => ({ value: days, label: t('trends.length', { days }) }))}
        value={length}
        onChange={setLength}
      />
      {stored?.babyId === babyId && <Charts stored={stored} />}
    </Page>
  );
}
