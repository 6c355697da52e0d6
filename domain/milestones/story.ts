import type { BabyDates } from '../age';
import type { CalendarDate } from '../calendar';
import { groupByAge, type Chapter } from './chapters';
import type { Dated } from './days';

export type StoryRow<Milestone> = { id: string } & (
  | { kind: 'chapter'; chapter: Chapter; /** The one just under the heading. */ first?: Milestone }
  | { kind: 'birth' }
  | { kind: 'milestone'; milestone: Milestone }
);

/** Lays out milestones, newest first, under their chapters. While older pages are unread, the birth waits to be reached. */
export function storyRows<Milestone extends Dated>(
  { birthDate, born }: Pick<BabyDates, 'birthDate' | 'born'>,
  milestones: Milestone[],
  birth: 'shown' | 'whenReached' | 'hidden',
): StoryRow<Milestone>[] {
  const dated: { date: CalendarDate; row: StoryRow<Milestone> }[] = milestones.map((milestone) => ({
    date: milestone.date,
    row: { id: milestone.id, kind: 'milestone', milestone },
  }));
  const sinceBirth = milestones.filter(({ date }) => date >= birthDate).length;
  if (born && (birth === 'shown' || (birth === 'whenReached' && sinceBirth < milestones.length))) {
    dated.splice(sinceBirth, 0, { date: birthDate, row: { id: 'birth', kind: 'birth' } });
  }
  return groupByAge({ birthDate, born }, dated).flatMap(({ key, chapter, items }) => {
    const rows = items.map(({ row }) => row);
    const first = rows[0]?.kind === 'milestone' ? rows[0].milestone : undefined;
    return [{ id: key, kind: 'chapter' as const, chapter, first }, ...rows];
  });
}
