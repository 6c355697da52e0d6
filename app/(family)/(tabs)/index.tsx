import type { ReactElement } from 'react';
import { RecordGrid } from '@/components/care/RecordGrid';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { RemovalNews } from '@/components/family/RemovedBabies';
import { FeedSection } from '@/components/home/FeedSection';
import { HomeHeading } from '@/components/home/HomeHeading';
import { HomeTotals } from '@/components/home/HomeTotals';
import { SleepTimer } from '@/components/home/SleepTimer';
import { Page } from '@/components/kit/Page';
import { HomeMilestones } from '@/components/milestones/HomeMilestones';
import { ClockNotice } from '@/components/sync-status/ClockNotice';
import { SyncBadge } from '@/components/sync-status/SyncBadge';
import { openRecordForm } from '@/lib/care/actions';
import { useBaby } from '@/lib/family/babies';

export default function Home(): ReactElement {
  const { id } = useBaby();
  return (
    <Page inTabs title={<HomeHeading />} actions={<SyncBadge />}>
      <BabySwitcher />
      <RemovalNews />
      <FeedSection babyId={id} />
      <SleepTimer babyId={id} />
      <RecordGrid onPick={openRecordForm} />
      <ClockNotice />
      <HomeMilestones />
      <HomeTotals babyId={id} />
    </Page>
  );
}
