import { ageOn, dayNumberOn } from '@/domain/age';
import type { Entry } from '@/domain/entities';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { ageInWords } from './words';

/** In pixels. */
export const CARD = { width: 1080, height: 1350 } as const;
export const CARD_QUALITY = 0.92;

export interface CardWords {
  title: string;
  /** The name and the age. */
  who: string;
  date: string;
  /** Stands in the wreath of a card without a photo. */
  count: { label: string; figure: string } | null;
}

function countOn({ birthDate }: Entry<'baby'>, { date }: Entry<'milestone'>): CardWords['count'] {
  const age = ageOn(birthDate, date);
  if (age.stage === 'earlier') return null;
  const value = age.stage === 'born' ? dayNumberOn(birthDate, date) : age.week;
  return {
    label: t(age.stage === 'born' ? 'keepsakes.card.day' : 'keepsakes.card.week'),
    figure: t('keepsakes.card.number', { value }),
  };
}

export function cardWords(baby: Entry<'baby'>, milestone: Entry<'milestone'>): CardWords {
  return {
    title: milestone.title.replace(/[\r\n]+/g, ' '),
    who: t('keepsakes.card.who', { name: baby.name, age: ageInWords(baby.birthDate, milestone.date) }),
    date: formatDate(milestone.date),
    count: countOn(baby, milestone),
  };
}
