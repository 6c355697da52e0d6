import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fileName } from '@/lib/core/device/file-names';
import { markup } from './html';
import { pageSource, paperOf } from './page';

const anyText = fc.oneof(fc.string({ unit: 'binary', size: 'large' }), fc.string());

describe('markup', () => {
  it('keeps values as text, in content and attributes', () => {
    const typed = `<b>Tom & "Jerry's"</b>`;
    const escaped = '&lt;b&gt;Tom &amp; &quot;Jerry&#39;s&quot;&lt;/b&gt;';
    expect(markup`<p title="${typed}">${typed}</p>`.source).toBe(`<p title="${escaped}">${escaped}</p>`);
  });

  it('nests templates and lists without escaping twice, and shows zero but not a gap', () => {
    const items = ['a&b', 0].map((item) => markup`<li>${item}</li>`);
    expect(markup`<ul>${items}${false}${null}${undefined}</ul>`.source).toBe(
      '<ul><li>a&amp;b</li><li>0</li></ul>',
    );
  });

  it('lets no text add a tag or end an attribute', () => {
    fc.assert(
      fc.property(anyText, (typed) => {
        expect(markup`${typed}`.source).not.toMatch(/[<>"']/);
      }),
      { seed: 1 },
    );
  });
});

describe('the page', () => {
  it('keeps its title as text', () => {
    const source = pageSource({ title: '</title><b>', body: markup`` }, paperOf('GB'), 0);
    expect(source).toContain('<title>&lt;/title&gt;&lt;b&gt;</title>');
  });

  it('is Letter where that is the paper in the printer, and A4 elsewhere', () => {
    expect(['US', 'DE', null].map((region) => paperOf(region).width)).toEqual([612, 595, 595]);
  });
});

describe('file names', () => {
  it.each([
    ['Mia’s story', 'Mias-story.pdf'],
    ['Mia 100% 会走路了', 'Mia-100-会走路了.pdf'],
    ['Zoë आरव', 'Zoë-आरव.pdf'],
    ['../../a/b\\c: [d]?', 'a-b-c-d.pdf'],
    ['❤️🎉', 'export.pdf'],
  ])('%s becomes %s', (title, name) => {
    expect(fileName(title, 'pdf')).toBe(name);
  });

  it('fit every file system, whatever the title', () => {
    fc.assert(
      fc.property(anyText, (title) => {
        const name = fileName(title, 'csv');
        expect(name).toMatch(/^[^\s./\\:*?"<>|%#[\]\p{C}]+\.csv$/u);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }),
      { seed: 1, examples: [['𠮷'.repeat(100)]] },
    );
  });
});
