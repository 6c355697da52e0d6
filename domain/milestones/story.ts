import type { CalendarDate } from '../calendar';
import { groupByAge, type Chapter } from './chapters';
import type { Dated } from './days';

export type StoryRow<Milestone> = { id: string } & (
  { kind: 'chapter'; chapter: Chapter } | { kind: 'birth' } | { kind: 'milestone'; milestone: Milestone }
);

/** Lays out milestones, newest first, under their chapters. While older pages are unread, the birth waits to be reached. */
export function storyRows<Milestone extends Dated>(
  birthDate: CalendarDate,
  milestones: Milestone[],
  birth: 'shown' | 'whenReached' | 'hidden',
): StoryRow<Milestone>[] {
  const dated: { date: CalendarDate; row: StoryRow<Milestone> }[] = milestones.map((milestone) => ({
    date: milestone.date,
    row: { id: milestone.id, kind: 'milestone', milestone },
  }));
  const sinceBirth = milestones.filter(({ date }) => date >= birthDate).length;
  if (birth === 'shown' || (birth === 'whenReached' && sinceBirth < milestones.length)) {
    dated.splice(sinceBirth, 0, { date: birthDate, row: { id: 'birth', kind: 'birth' } });
  }
  return groupByAge(birthDate, dated).flatMap(({ key, chapter, items }) => [
    { id: key, kind: 'chapter' as const, chapter },
    ...items.map(({ row }) => row),
  ]);
}
