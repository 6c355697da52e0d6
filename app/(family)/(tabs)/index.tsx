import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpectingHome } from '@/components/birth/ExpectingHome';
import { FeverLine } from '@/components/care/FeverLine';
import { RecordGrid } from '@/components/care/RecordGrid';
import { RemovalNews } from '@/components/family/RemovedBabies';
import { GlanceCard } from '@/components/home/GlanceCard';
import { HomeHeading } from '@/components/home/HomeHeading';
import { HomeTotals } from '@/components/home/HomeTotals';
import { MainButton } from '@/components/home/MainButton';
import { OtherRecords } from '@/components/home/OtherRecords';
import { Siblings } from '@/components/home/Siblings';
import { Page } from '@/components/kit/Page';
import { Column, Row } from '@/components/kit/Stacks';
import { HomeMilestones } from '@/components/milestones/HomeMilestones';
import { ClockNotice } from '@/components/sync-status/ClockNotice';
import { SyncBadge } from '@/components/sync-status/SyncBadge';
import { openRecordForm } from '@/lib/care/actions';
import { readGlance } from '@/lib/care/glance';
import { useHomeTiles } from '@/lib/care/tiles';
import { useBaby } from '@/lib/family/babies';
import { useNow, useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';

// After a switch, the other baby's facts only keep the tiles from moving until the new ones are read.
const HOLDING_PLACE = { opacity: 0, pointerEvents: 'none', 'aria-hidden': true } as const;

function DailyCare(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const tiles = useHomeTiles(baby.id);
  const glance = useStored(
    ['record', 'timer'],
    ['glance', baby.id, baby.birthDate, useToday(), useNow()],
    (db) => readGlance(db, baby, Date.now()),
    { paused: !useIsFocused() },
  );
  return (
    <>
      <Column gap="snug">
        {glance && (
          <Column gap="snug" {...(glance.babyId !== baby.id && HOLDING_PLACE)}>
            <GlanceCard glance={glance} />
            {glance.fever && <FeverLine reading={glance.fever.reading} />}
            <Row gap="tight" alignItems="stretch">
              <MainButton glance={glance} />
              <OtherRecords />
            </Row>
          </Column>
        )}
        <RecordGrid label={t('home.tiles.add')} types={tiles} onPick={openRecordForm} />
        <HomeMilestones />
      </Column>
      <ClockNotice />
      {glance && <HomeTotals glance={glance} tiles={tiles} />}
    </>
  );
}

export default function Home(): ReactElement {
  const { born } = useBaby();
  return (
    <Page inTabs title={<HomeHeading />} actions={<SyncBadge />}>
      <Siblings />
      <RemovalNews />
      {born ? <DailyCare /> : <ExpectingHome />}
    </Page>
  );
}
