import { memo, type ReactElement } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import { isSameValue } from '@/domain/entities';
import { opensChapter } from '@/domain/milestones/chapters';
import type { StoryRow } from '@/domain/milestones/story';
import type { Baby } from '@/lib/family/babies';
import type { Milestone } from '@/lib/milestones/coming-days';
import { chapterHeading, titleSaysAge } from '@/lib/milestones/words';
import { Column, Row } from '../kit/Stacks';
import { Overline } from '../kit/Text';
import { BirthCard } from './BirthCard';
import { MilestoneCard } from './MilestoneCard';

interface StoryItemProps {
  row: StoryRow<Milestone>;
  baby: Baby;
  today: CalendarDate;
  excerpt?: string;
}

function Item({ row, baby, today, excerpt }: StoryItemProps): ReactElement {
  if (row.kind === 'birth') return <BirthCard baby={baby} today={today} />;
  if (row.kind === 'milestone')
    return <MilestoneCard milestone={row.milestone} baby={baby} today={today} excerpt={excerpt} />;
  const { first } = row;
  const isSaidBelow = first && opensChapter(baby, first.date) && titleSaysAge(baby.birthDate, first);
  return (
    <Row gap="snug" marginTop="snug" marginBottom={isSaidBelow ? 'snug' : 0}>
      {!isSaidBelow && <Overline>{chapterHeading(row.chapter)}</Overline>}
      <Column flex={1} height={1} backgroundColor="rule" />
    </Row>
  );
}

/** Compared by value, since a save reads every row afresh. */
export const StoryItem = memo(Item, isSameValue);
