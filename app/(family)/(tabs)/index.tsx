import type { ReactElement } from 'react';
import { BabySwitcher } from '@/components/BabySwitcher';
import { FeedSection } from '@/components/home/FeedSection';
import { HomeHeading } from '@/components/home/HomeHeading';
import { HomeTotals } from '@/components/home/HomeTotals';
import { SleepTimer } from '@/components/home/SleepTimer';
import { HomeMilestones } from '@/components/milestones/HomeMilestones';
import { Page } from '@/components/Page';
import { RecordGrid } from '@/components/records/RecordGrid';
import { SyncBadge } from '@/components/SyncBadge';
import { useBaby } from '@/lib/babies';
import { openRecordForm } from '@/lib/records/actions';

export default function Home(): ReactElement {
  const { id } = useBaby();
  return (
    <Page inTabs title={<HomeHeading />} actions={<SyncBadge />}>
      <BabySwitcher />
      <FeedSection babyId={id} />
      <SleepTimer babyId={id} />
      <RecordGrid onPick={openRecordForm} />
      <HomeMilestones />
      <HomeTotals babyId={id} />
    </Page>
  );
}
