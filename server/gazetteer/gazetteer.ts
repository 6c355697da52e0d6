import type { Place, Position } from '@/domain/diary/places';
import { Lines } from './lines';
import { namesOfRegion } from './regions';
import type { TownColumns } from './towns';

const MOST_RESULTS = 6;
// More are ranked than are shown, since towns of one name in one region show as one.
const MOST_RANKED = 30;

// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  þ: 'th',
  ə: 'e',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The words without case, accents or punctuation, and with a space before every word. */
function plainWords(text: string): string {
  return ` ${text}`
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/ saint\b/g, ' st');
}

interface Region {
  label: string;
  words: string;
}

function regionOf(code: string): Region {
  const { label, names } = namesOfRegion(code);
  return { label, words: `${plainWords(names)} ` };
}

/** How well a town fits the typed words, 0 being best; or nothing, where one of them is neither in its name nor its region. */
function misfitOf(name: string, region: Region, typed: string, words: string[]): number | undefined {
  const ofRegion = words.filter((word) => !name.includes(word));
  if (!ofRegion.every((word) => region.words.includes(word))) return undefined;
  // MI is Michigan before it is the start of Mississippi.
  const unfinished = ofRegion.every((word) => region.words.includes(`${word} `)) ? 0 : 1;
  if (`${typed} `.startsWith(`${name} `)) return unfinished;
  return ofRegion.length === 0 ? 2 : 3 + unfinished;
}

/** Finds towns by the starts of their words, or by nearness. */
export class Gazetteer {
  private readonly names: Lines;
  private readonly words: Lines;
  private readonly regions: Region[];
  private readonly coordinates: Float32Array;

  constructor({ names, regions, coordinates }: TownColumns) {
    this.names = new Lines(names);
    this.words = new Lines(names.split('\n').map(plainWords).join('\n'));
    const codes = regions.split('\n');
    const byCode = new Map([...new Set(codes)].map((code) => [code, regionOf(code)]));
    this.regions = codes.map((code) => byCode.get(code)!);
    this.coordinates = coordinates;
  }

  /** A part between commas that no town has, such as a county, is left out rather than finding nothing. */
  search(query: string, near?: Position): Place[] {
    const found = this.best(query, near);
    const [town, ...regions] = query.split(/[,，]/);
    if (found.length > 0 || regions.length === 0) return found;
    const inCountry = regions.length > 1 ? this.best(`${town} ${regions.at(-1)}`, near) : [];
    return inCountry.length > 0 ? inCountry : this.best(town!, near);
  }

  /** Whole names come first; then the nearest, or with no position the most populous. */
  private best(query: string, near?: Position): Place[] {
    const typed = plainWords(query).trimEnd();
    const [first, ...others] = new Set(typed.match(/ \S+/g));
    const ranked: { town: number; cost: number }[] = [];
    const remoteness = near ? this.distanceFrom(near) : (town: number) => town / this.names.count;

    const rank = (town: number, cost: number): void => {
      if (cost >= (ranked[MOST_RANKED - 1]?.cost ?? Infinity)) return;
      const place = ranked.findIndex((other) => other.cost > cost);
      ranked.splice(place < 0 ? ranked.length : place, 0, { town, cost });
      ranked.length = Math.min(ranked.length, MOST_RANKED);
    };

    if (first) {
      this.words.eachWith(first, (town) => {
        const misfit = misfitOf(this.words.at(town), this.regions[town]!, typed, others);
        if (misfit !== undefined) rank(town, remoteness(town) + misfit);
      });
    } else if (near) {
      for (let town = 0; town < this.names.count; town++) rank(town, remoteness(town));
    }

    const places = ranked.map(({ town }) => this.placeOf(town));
    return places
      .filter(({ name }, index) => places.findIndex((other) => other.name === name) === index)
      .slice(0, MOST_RESULTS);
  }

  /** A figure below 1 that grows with distance. The earth is taken as flat around the position, which ranks well enough. */
  private distanceFrom({ lat, lng }: Position): (town: number) => number {
    const narrowing = Math.cos((lat * Math.PI) / 180);
    return (town) => {
      const north = this.coordinates[town * 2]! - lat;
      const east = Math.abs(this.coordinates[town * 2 + 1]! - lng);
      return (north ** 2 + (Math.min(east, 360 - east) * narrowing) ** 2) / 360 ** 2;
    };
  }

  private placeOf(town: number): Place {
    const degrees = (index: number): number => Number(this.coordinates[index]!.toFixed(4));
    const name = `${this.names.at(town)}, ${this.regions[town]!.label}`;
    return { name, lat: degrees(town * 2), lng: degrees(town * 2 + 1) };
  }
}
