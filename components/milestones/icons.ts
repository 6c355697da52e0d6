import { parseDayKey, type Day } from '@/domain/milestones/days';
import type { First } from '@/domain/milestones/firsts';
import type { Milestone } from '@/lib/milestones/coming-days';
import { firstOf } from '@/lib/milestones/suggestions';
import type { IconName } from '../kit/Icon';

export const FIRST_ICONS: Record<First, IconName> = {
  heartbeat: 'pulse',
  scan: 'scan',
  kick: 'heart',
  home: 'home',
  bath: 'water',
  outing: 'leaf',
  grandparents: 'people',
  cord: 'ribbon',
  bottle: 'baby-bottle',
  story: 'book',
  smile: 'happy',
  coo: 'chatbubble',
  headUp: 'arrow-up-circle',
  laugh: 'happy',
  grasp: 'cube',
  roll: 'refresh',
  night: 'moon',
  trip: 'airplane',
  swim: 'help-buoy',
  food: 'nutrition',
  sitting: 'accessibility',
  tooth: 'sparkles',
  standingHelped: 'body',
  crawling: 'paw',
  swing: 'sunny',
  wave: 'hand-left',
  clap: 'hand-right',
  walkingHelped: 'walk',
  standing: 'body',
  word: 'chatbubble-ellipses',
  walking: 'footsteps',
  shoes: 'footsteps',
  haircut: 'cut',
  dance: 'musical-notes',
  spoon: 'restaurant',
  drawing: 'color-palette',
  nursery: 'school',
  run: 'walk',
  sentence: 'chatbubbles',
  jump: 'rocket',
  potty: 'trophy',
  song: 'musical-note',
  friend: 'people',
  bed: 'bed',
  bike: 'bicycle',
};

const DAY_ICONS: Record<Day['kind'], IconName> = {
  months: 'balloon',
  dayNumber: 'sunny',
  birthday: 'gift',
  anniversary: 'repeat',
  plan: 'flag',
};

export interface EmblemLook {
  name: IconName;
  tone: 'accent' | 'warm';
}

/** The baby's own days and plans are amber. */
export function emblemOfDay(kind: Day['kind']): EmblemLook {
  return { name: DAY_ICONS[kind], tone: kind === 'anniversary' ? 'accent' : 'warm' };
}

export function emblemOf(milestone: Milestone): EmblemLook {
  const day = milestone.sourceKey && parseDayKey(milestone.sourceKey);
  if (day) return emblemOfDay(day.kind);
  const first = firstOf(milestone);
  return { name: first ? FIRST_ICONS[first] : 'star', tone: 'accent' };
}
