import type { CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import { groupByAge } from '@/domain/milestones/chapters';
import type { Dimensions } from '@/domain/photos';
import { markup, type Html } from '@/lib/kit/documents/html';
import type { Printable } from '@/lib/kit/documents/page';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { chapterHeading } from '@/lib/milestones/words';
import { BOOK_STYLE, COVER_NAME_ROOM, COVER_PHOTO_ROOM, PHOTO_ROOM } from './book-style';
import { frameFor, typeSizeFor } from './fit';
import { BACKDROP, FLOURISH, LOVE, WREATH, type Drawing } from './ornaments';
import type { Picture } from './pictures';
import { ageInWords } from './words';

type Baby = Entry<'baby'>;

export interface Moment {
  date: CalendarDate;
  title: string;
  note: string;
  picture: Picture | null;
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

function framed(picture: Picture, room: Dimensions, description: string): Html {
  const { width, height } = frameFor(picture, room);
  return markup`<img src="${picture.uri}" alt="${description}" style="width: ${width}pt; height: ${height}pt">`;
}

function cover(baby: Baby, picture: Picture | null, moments: Moment[]): Html {
  const dates = [baby.birthDate, ...moments.map(({ date }) => date)];
  const from = formatDate(
    dates.reduce((a, b) => (a < b ? a : b)),
    'month',
  );
  const to = formatDate(
    dates.reduce((a, b) => (a > b ? a : b)),
    'month',
  );
  return markup`<header class="cover">
    <div class="panel">${drawn(BACKDROP)}<div class="front">
      ${picture ? framed(picture, COVER_PHOTO_ROOM, baby.name) : markup`<div class="wreath">${drawn(WREATH)}${drawn(LOVE)}</div>`}
      <p class="label">${t('keepsakes.book.storyOf')}</p>
      <h1 dir="auto" style="font-size: ${typeSizeFor(baby.name, COVER_NAME_ROOM, LARGEST_NAME)}pt">${baby.name}</h1>
      <p>${t('keepsakes.book.born', { date: formatDate(baby.birthDate) })}</p>
    </div></div>
    <p class="quiet">${from === to ? from : t('keepsakes.book.span', { from, to })}</p>
  </header>`;
}

/** What stays on one page, and what may run on after it. */
interface Block {
  date: CalendarDate;
  head: Html;
  rest?: Html | false;
}

function birthBlock({ name, birthDate }: Baby): Block {
  return {
    date: birthDate,
    head: markup`<div class="plain birth">${drawn(LOVE)}
      <p class="label">${formatDate(birthDate, 'full')}</p>
      <h3>${t('keepsakes.book.birth', { name })}</h3>
    </div>`,
  };
}

function momentBlock(baby: Baby, { date, title, note, picture }: Moment, turned: boolean): Block {
  const isShort = note.length <= SHORT_NOTE.characters && note.split('\n').length <= SHORT_NOTE.lines;
  const typed = note !== '' && markup`<p class="typed" dir="auto">${note}</p>`;
  const words = markup`<div class="words">
    <p class="label">${formatDate(date)}</p>
    <h3 dir="auto">${title}</h3>
    <p class="quiet">${ageInWords(baby.birthDate, date)}</p>
    ${isShort && typed}
  </div>`;
  return {
    date,
    head: picture
      ? markup`<div class="spread ${turned && 'turned'}">${framed(picture, PHOTO_ROOM, title)}${words}</div>`
      : markup`<div class="plain">${words}</div>`,
    rest: !isShort && typed,
  };
}

/** `moments` are oldest first. */
export function bookOf(baby: Baby, moments: Moment[], coverPicture: Picture | null): Printable {
  let photos = 0;
  const blocks = moments.map((moment) =>
    momentBlock(baby, moment, moment.picture !== null && photos++ % 2 === 1),
  );
  blocks.splice(moments.filter(({ date }) => date < baby.birthDate).length, 0, birthBlock(baby));

  const flourish = drawn(FLOURISH);
  // WebKit ignores `break-after: avoid`, so a heading shares a box with its first entry.
  const chapters = groupByAge(baby.birthDate, blocks).map(({ chapter, items }) =>
    items.map(
      ({ head, rest }, index) => markup`<article class="entry"><div class="together">
        ${index === 0 && markup`<div class="chapter">${flourish}<h2>${chapterHeading(chapter)}</h2></div>`}
        ${head}
      </div>${rest}</article>`,
    ),
  );
  return {
    title: t('keepsakes.book.title', { name: baby.name }),
    style: BOOK_STYLE,
    body: markup`${cover(baby, coverPicture, moments)}<main>${chapters}</main>`,
  };
}
