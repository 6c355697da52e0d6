import { parseDayKey, type ComputedDay } from '@/domain/milestones/days';
import { firstOfKey, type First } from '@/domain/milestones/firsts';
import type { IconName } from '../Icon';

export const FIRST_ICONS: Record<First, IconName> = {
  heartbeat: 'pulse',
  scan: 'scan',
  kick: 'heart',
  home: 'home',
  bath: 'water',
  outing: 'leaf',
  grandparents: 'people',
  cord: 'ribbon',
  bottle: 'pint',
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

export const DAY_ICONS: Record<ComputedDay['kind'], IconName> = {
  months: 'balloon',
  dayNumber: 'sunny',
  birthday: 'gift',
  anniversary: 'repeat',
};

/** The emblem of a milestone or a computed day. The baby's own days are amber. */
export function emblemOf(sourceKey: string | null): { name: IconName; tone: 'accent' | 'warm' } {
  const day = sourceKey && parseDayKey(sourceKey);
  if (day) return { name: DAY_ICONS[day.kind], tone: day.kind === 'anniversary' ? 'accent' : 'warm' };
  const first = firstOfKey(sourceKey);
  return { name: first ? FIRST_ICONS[first] : 'star', tone: 'accent' };
}
