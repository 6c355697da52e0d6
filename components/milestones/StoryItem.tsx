import { memo, type ReactElement } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import { isSameValue } from '@/domain/entities';
import type { StoryRow } from '@/domain/milestones/story';
import type { Baby } from '@/lib/family/babies';
import type { Milestone } from '@/lib/milestones/coming-days';
import { chapterHeading } from '@/lib/milestones/words';
import { Column, Row } from '../kit/Stacks';
import { Overline } from '../kit/Text';
import { BirthCard } from './BirthCard';
import { MilestoneCard } from './MilestoneCard';

interface StoryItemProps {
  row: StoryRow<Milestone>;
  baby: Baby;
  today: CalendarDate;
}

function Item({ row, baby, today }: StoryItemProps): ReactElement {
  if (row.kind === 'birth') return <BirthCard baby={baby} today={today} />;
  if (row.kind === 'milestone')
    return <MilestoneCard milestone={row.milestone} birthDate={baby.birthDate} today={today} />;
  return (
    <Row gap="snug" marginTop="snug">
      <Overline>{chapterHeading(row.chapter)}</Overline>
      <Column flex={1} height={1} backgroundColor="rule" />
    </Row>
  );
}

/** Compared by value, since a save reads every row afresh. */
export const StoryItem = memo(Item, isSameValue);
