import { localDateOf, type CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import { formatBabyAge, formatBornOrDue } from '@/lib/family/ages';
import { markup, type Html } from '@/lib/kit/documents/html';
import { formatDate, formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { palettes } from '@/lib/kit/theme/palettes';

/** Lists are oldest first. */
export interface PageContents {
  babies: Entry<'baby'>[];
  milestones: Entry<'milestone'>[];
  diary: Entry<'diary'>[];
  /** Of the photos that are in the archive, by id. */
  photoPaths: Map<string, string>;
  today: CalendarDate;
}

const colorsOf = (theme: 'light' | 'dark'): string =>
  (['ground', 'card', 'ink', 'quiet', 'accent'] as const)
    .map((name) => `--${name}: ${palettes[theme][name]};`)
    .join(' ');

// It holds no quote, which `markup` would escape.
const STYLE = `
  :root { color-scheme: light dark; ${colorsOf('light')} }
  @media screen and (prefers-color-scheme: dark) { :root { ${colorsOf('dark')} } }
  * { box-sizing: border-box; margin: 0; }
  body {
    max-width: 720px; margin: auto; padding: 32px 18px; font: 17px/1.45 Inter, system-ui, sans-serif;
    background: var(--ground); color: var(--ink); overflow-wrap: anywhere;
  }
  a { color: var(--accent); font-weight: bold; }
  nav { display: flex; flex-wrap: wrap; gap: 12px 18px; margin-top: 12px; }
  h2 { margin-top: 32px; }
  article { margin-top: 18px; padding: 18px; border-radius: 18px; background: var(--card); break-inside: avoid; }
  img { display: block; width: 100%; border-radius: 12px; }
  .photos { display: grid; grid-template-columns: repeat(auto-fit, minmax(40%, 1fr)); gap: 6px; margin-top: 12px; }
  .quiet { color: var(--quiet); }
  .typed { margin-top: 6px; white-space: pre-wrap; }
`;

interface Article {
  title: string;
  details: (string | null)[];
  words: string;
  photoIds: string[];
}

function articleOf({ title, details, words, photoIds }: Article, paths: Map<string, string>): Html {
  const photos = photoIds.map((id) => {
    const path = paths.get(id);
    if (!path) return markup`<p class="quiet">${t('archive.page.missingPhoto')}</p>`;
    const address = encodeURI(path);
    return markup`<a href="${address}"><img src="${address}" alt="${title}" loading="lazy"></a>`;
  });
  return markup`<article>
<h3 dir="auto">${title}</h3>
<p class="quiet">${details.filter(Boolean).join(' · ')}</p>
${words && markup`<p class="typed" dir="auto">${words}</p>`}
${photos.length > 0 && markup`<div class="photos">${photos}</div>`}
</article>
`;
}

function sectionsOf(baby: Entry<'baby'>, contents: PageContents): { title: string; articles: Article[] }[] {
  const milestones = (planned: boolean): Article[] =>
    contents.milestones
      .filter((milestone) => milestone.babyId === baby.id && milestone.planned === planned)
      .map(({ title, date, note, photoIds }) => ({
        title,
        details: [formatDate(date), formatBabyAge(baby, date)],
        words: note,
        photoIds,
      }));
  const diary = contents.diary
    .filter(({ babyId }) => babyId === baby.id)
    .map(({ date, mood, placeName, text, photoIds }) => ({
      title: formatDate(localDateOf(date), 'full'),
      details: [
        formatTime(date),
        formatBabyAge(baby, localDateOf(date)),
        mood && t(`diary.moods.${mood}`),
        placeName,
      ],
      words: text,
      photoIds,
    }));
  const { name } = baby;
  return [
    { title: t('archive.page.story', { name }), articles: milestones(false) },
    { title: t('archive.page.plans', { name }), articles: milestones(true) },
    { title: t('archive.page.diary', { name }), articles: diary },
  ].filter(({ articles }) => articles.length > 0);
}

/** The story and the diary. The page can run nothing, and load only the photos beside it. */
export function pageOf(contents: PageContents): string {
  const { babies, photoPaths, today } = contents;
  const title = babies.map(({ name }) => name).join(' · ');
  const sections = babies.flatMap((baby) => sectionsOf(baby, contents));
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src 'self' file:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>
<header>
<h1>${title}</h1>
${babies.map((baby) => markup`<p>${babies.length > 1 && `${baby.name}: `}${formatBornOrDue(baby)}</p>`)}
<p class="quiet">${t('archive.page.exported', { app: t('common.appName'), date: formatDate(today) })}</p>
<nav>${sections.map((section, index) => markup`<a href="#part-${index + 1}">${section.title}</a>`)}</nav>
</header>
<main>
${sections.map(
  (section, index) => markup`<h2 id="part-${index + 1}">${section.title}</h2>
${section.articles.map((article) => articleOf(article, photoPaths))}`,
)}
</main>
</body>
</html>
`.source;
}
