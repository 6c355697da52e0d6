import { ageOn, dayNumberOn, pregnancyWeekOn } from '@/domain/age';
import type { Entry } from '@/domain/entities';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { joinDetails } from '@/lib/milestones/words';
import { ageInWords, isTitledByAge } from './words';

/** In pixels. */
export const CARD = { width: 1080, height: 1350 } as const;
export const CARD_MARGIN = 80;
export const CARD_TEXT_WIDTH = CARD.width - 2 * CARD_MARGIN;
export const CARD_QUALITY = 0.92;

export interface WreathCount {
  above: string;
  figure: string;
  below: string;
}

interface Caption {
  title: string;
  /** The name and the age, as far as nothing else on the card says them. */
  who: string;
}

export interface CardWords extends Caption {
  date: string;
  /** For a card without a photo. Its wreath holds the count, or else a heart. */
  wreathed: Caption & { count: WreathCount | null };
}

/** Sets the one number large. Words with none, or with several, stay together. */
function countIn(words: string): WreathCount {
  const [, above = '', figure = words, below = ''] = /^(\D*?)\s*(\d\S*)\s*(\D*)$/.exec(words) ?? [];
  return { above, figure, below };
}

/** `birthFacts` are the time, weight and length, for the card of the birth. */
export function cardWords(baby: Entry<'baby'>, milestone: Entry<'milestone'>, birthFacts = ''): CardWords {
  const { name, birthDate, born } = baby;
  const title = milestone.title.replace(/[\r\n]+/g, ' ');
  const date = formatDate(milestone.date);
  if (born && milestone.sourceKey === BIRTH_KEY) {
    const caption = { title: t('keepsakes.book.birth', { name }), who: birthFacts };
    return { ...caption, date, wreathed: { ...caption, count: null } };
  }
  if (isTitledByAge(baby, milestone))
    return { title, who: name, date, wreathed: { title: name, who: '', count: countIn(title) } };

  const words = { title, who: joinDetails(name, ageInWords(baby, milestone.date)), date };
  const { stage } = ageOn(birthDate, milestone.date);
  if (stage === 'earlier') return { ...words, wreathed: { ...words, count: null } };
  if (born && stage === 'born') {
    const day = t('keepsakes.card.day', { day: dayNumberOn(birthDate, milestone.date) });
    return { ...words, wreathed: { ...words, count: countIn(day) } };
  }
  const week = t('keepsakes.card.week', { week: pregnancyWeekOn(birthDate, milestone.date) });
  return { ...words, wreathed: { title, who: name, count: countIn(week) } };
}
