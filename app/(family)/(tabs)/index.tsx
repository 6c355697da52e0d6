import type { ReactElement } from 'react';
import { BabySwitcher } from '@/components/BabySwitcher';
import { HomeHeading } from '@/components/HomeHeading';
import { HomeMilestones } from '@/components/milestones/HomeMilestones';
import { NextReminder } from '@/components/reminders/NextReminder';
import { Page } from '@/components/Page';
import { SyncBadge } from '@/components/SyncBadge';

export default function Home(): ReactElement {
  return (
    <Page inTabs title={<HomeHeading />} actions={<SyncBadge />}>
      <BabySwitcher />
      <NextReminder />
      <HomeMilestones />
    </Page>
  );
}
