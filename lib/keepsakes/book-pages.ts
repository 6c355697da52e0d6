import type { Entry } from '@/domain/entities';
import { MOST_MILESTONE_PHOTOS } from '@/domain/entities/milestone';
import { groupByAge } from '@/domain/milestones/chapters';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import { inGroupsOf, type Dimensions } from '@/domain/photos';
import { formatBornOrDue } from '@/lib/family/ages';
import { markup, type Html } from '@/lib/kit/documents/html';
import type { Printable } from '@/lib/kit/documents/page';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { chapterHeading } from '@/lib/milestones/words';
import { BOOK_STYLE, COLLAGE_GAP, COVER_NAME_ROOM, COVER_PHOTO_ROOM, roomFor } from './book-style';
import { collageOf, type Collage } from './collage';
import { typeSizeFor } from './fit';
import { BACKDROP, FLOURISH, LOVE, WREATH, type Drawing } from './ornaments';
import type { Picture } from './pictures';
import { ageInWords, isTitledByAge } from './words';

type Baby = Entry<'baby'>;

export interface Moment extends Pick<Entry<'milestone'>, 'date' | 'title' | 'note' | 'sourceKey'> {
  pictures: Picture[];
}

const LARGEST_NAME = 54;
// A longer note runs on under the photo, where it can turn the page.
const SHORT_NOTE = { characters: 160, lines: 4 };

function drawn({ width, height, shapes }: Drawing): Html {
  const paths = shapes.map(
    ({ d, fill, transform }) => markup`<path d="${d}" fill="${fill}" transform="${transform}"/>`,
  );
  return markup`<svg viewBox="0 0 ${width} ${height}" aria-hidden="true">${paths}</svg>`;
}

/** How one milestone's photos are printed. More than a page holds go on in a collage of their own. */
export function collagesOf<Photo extends Dimensions>(photos: Photo[]): Collage<Photo>[] {
  return inGroupsOf(MOST_MILESTONE_PHOTOS, photos).map((group) =>
    collageOf(group, roomFor(group.length), COLLAGE_GAP),
  );
}

function framed({ width, height, tiles }: Collage<Picture>, description: string): Html {
  const part = (length: number, whole: number): string => `${((100 * length) / whole).toFixed(2)}%`;
  const images = tiles.map(
    ({ photo, frame }) => markup`<img src="${photo.uri}" alt="${description}"
      style="left: ${part(frame.left, width)}; top: ${part(frame.top, height)};
        width: ${part(frame.width, width)}; height: ${part(frame.height, height)}">`,
  );
  return markup`<div class="photos" style="width: ${Math.round(width)}pt; height: ${Math.round(height)}pt">${images}</div>`;
}

function cover(baby: Baby, picture: Picture | null, moments: Moment[]): Html {
  const [from = '', to = ''] = [moments[0], moments.at(-1)].map(
    (moment) => moment && formatDate(moment.date, 'month'),
  );
  return markup`<header class="cover">
    <div class="panel">${drawn(BACKDROP)}<div class="front">
      ${picture ? framed(collageOf([picture], COVER_PHOTO_ROOM), baby.name) : markup`<div class="wreath">${drawn(WREATH)}${drawn(LOVE)}</div>`}
      <p class="label">${t('keepsakes.book.storyOf')}</p>
      <h1 dir="auto" style="font-size: ${typeSizeFor(baby.name, COVER_NAME_ROOM, LARGEST_NAME)}pt">${baby.name}</h1>
      <p>${formatBornOrDue(baby)}</p>
    </div></div>
    <p class="quiet">${from === to ? from : t('keepsakes.book.span', { from, to })}</p>
  </header>`;
}

/** A moment with its words as they are printed. */
interface Told extends Moment {
  /** Under the title: the age, or the facts of the birth. */
  detail: string;
}

/** An age is said once: by the chapter's heading, or else by the title, or else under it. */
function told(baby: Baby, moment: Moment, heading: string, opensChapter: boolean): Told {
  const age = ageInWords(baby, moment.date);
  const isSaid = isTitledByAge(baby, moment) || age === heading.toLowerCase();
  const hasMore = moment.pictures.length > 0 || moment.note !== '';
  const title = opensChapter && hasMore && moment.title === heading ? '' : moment.title;
  return { ...moment, title, detail: isSaid ? '' : age };
}

function entry(
  { date, title, note, sourceKey, pictures, detail }: Told,
  heading: string,
  turned: boolean,
): Html {
  const isBirth = sourceKey === BIRTH_KEY;
  const isShort = note.length <= SHORT_NOTE.characters && note.split('\n').length <= SHORT_NOTE.lines;
  const typed = note !== '' && markup`<p class="typed" dir="auto">${note}</p>`;
  const words = markup`<div class="words">
    ${isBirth && drawn(LOVE)}
    <p class="label">${formatDate(date, isBirth ? 'full' : 'long')}</p>
    ${title && markup`<h3 dir="auto">${title}</h3>`}
    ${detail && markup`<p class="quiet">${detail}</p>`}
    ${isShort && typed}
  </div>`;
  const [photos, ...morePhotos] = collagesOf(pictures).map((collage) => framed(collage, title || heading));
  const head =
    pictures.length === 1 && title
      ? markup`<div class="spread ${turned && 'turned'} ${isBirth && 'birth'}">${photos}${words}</div>`
      : markup`<div class="${photos ? 'centred' : 'plain'} ${isBirth && 'birth'}">${words}${photos}</div>`;
  // WebKit ignores `break-after: avoid`, so a heading shares a box with its first entry.
  return markup`<article class="entry"><div class="together">
    ${heading && markup`<div class="chapter">${drawn(FLOURISH)}<h2>${heading}</h2></div>`}
    ${head}
  </div>${morePhotos}${!isShort && typed}</article>`;
}

/** The birth is there once, whether it was saved or not. It leads its date, as a day that is named by its age does. */
function inOrder(baby: Baby, moments: Moment[], hasBirth: boolean): Moment[] {
  const saved = moments.find(({ sourceKey }) => sourceKey === BIRTH_KEY);
  const birth = {
    ...(saved ?? { note: '', pictures: [] }),
    sourceKey: BIRTH_KEY,
    date: baby.birthDate,
    title: t('keepsakes.book.birth', { name: baby.name }),
  };
  const others = moments
    .filter((moment) => moment !== saved)
    .map((moment) => ({ moment, place: `${moment.date}.${isTitledByAge(baby, moment) ? 1 : 2}` }));
  return [...(hasBirth ? [{ moment: birth, place: `${birth.date}.0` }] : []), ...others]
    .sort((a, b) => Number(a.place > b.place) - Number(a.place < b.place))
    .map(({ moment }) => moment);
}

/** `birthFacts` are its time, weight and length, or null for a book that the birth is no part of. */
export function bookOf(
  baby: Baby,
  saved: Moment[],
  coverPicture: Picture | null,
  birthFacts: string | null,
): Printable {
  const moments = inOrder(baby, saved, birthFacts !== null);
  let spreads = 0;
  const chapters = groupByAge(baby, moments).map(({ chapter, items }) => {
    const heading = chapterHeading(chapter);
    return items.map((moment, index) =>
      entry(
        moment.sourceKey === BIRTH_KEY
          ? { ...moment, detail: birthFacts ?? '' }
          : told(baby, moment, heading, index === 0),
        index === 0 ? heading : '',
        moment.pictures.length === 1 && spreads++ % 2 === 1,
      ),
    );
  });
  return {
    title: t('keepsakes.book.title', { name: baby.name }),
    style: BOOK_STYLE,
    body: markup`${cover(baby, coverPicture, moments)}<main>${chapters}</main>`,
  };
}
