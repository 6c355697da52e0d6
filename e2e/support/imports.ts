import type { Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURES = path.resolve('domain/imports/fixtures');

/** The made-up files of a folder, by name. */
export function madeUpFiles(folder): Record<string, Buffer> {
  const names = readdirSync(path.join(FIXTURES, folder));
  return Object.fromEntries(names.map((name) => [name, readFileSync(path.join(FIXTURES, folder, name))]));
}

/** Presses the button that opens the picker, and picks these files, given by name. */
export async function chooseFiles(page: Page, files: Record<string, string | Uint8Array>) {
  const picker = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (more )?files$/ }).press('Enter');
  await (
    await picker
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export const ZONE = 'America/New_York';

const wallClock = (instant) => new Date(instant).toLocaleString('sv', { timeZone: ZONE }).slice(5, 16);

/** A record or a milestone in one line, without its note and what it leaves empty. */
export function gist({
  id,
  babyId,
  authorId,
  note,
  type,
  time,
  endTime,
  ...fields
}: Record<string, unknown>) {
  if (!type) return `milestone ${fields.date} ${fields.title}`;
  const filled = Object.entries(fields).filter(([, value]) => value);
  const values = filled.map(([name, value]) => (value === true ? name : `${name}=${value}`)).sort();
  return [type, wallClock(time), ...(endTime ? ['to', wallClock(endTime)] : []), ...values].join(' ');
}

/** What each folder gives on a phone in New York, in 2025. */
export const RIGHT_RESULTS: Record<
  string,
  { app: string; mia: string[]; leo?: string[]; leftOut?: [file: string, line: number, reason: string] }
> = {
  huckleberry: {
    app: 'Huckleberry',
    mia: [
      'sleep 03-08 20:00 to 03-09 07:00',
      'formula 03-08 15:00 ml=140',
      'bottle 03-08 18:30 milk=breast ml=133',
      'breast 03-08 11:00 leftSec=360 rightSec=420',
      'breast 03-08 08:00 lastSide=left leftSec=540',
      'pump 03-08 06:30 to 03-08 06:45 eitherMl=90',
      'weight 03-09 10:00 kg=7.031',
      'height 03-09 10:00 cm=68.58',
      'head 03-09 10:00 cm=43.18',
      'temp 03-10 07:55 celsius=38.2',
      'diaper 03-08 07:50 color=yellow dirty wet',
      'diaper 03-08 07:00',
      'medicine 03-10 08:00 dose=2.5ml name=Paracetamol',
      'solids 03-10 12:10 foods=Pear,Oats reaction=loved',
      'activity 03-07 16:00 to 03-07 16:05 name=Tummy time',
      'activity 03-07 15:00 name=Story time',
    ],
    leftOut: ['export.csv', 9, 'It has no amount, or an amount of 0.'],
  },
  nara: {
    app: 'Nara',
    mia: [
      'sleep 03-12 16:00 to 03-12 17:30',
      'bottle 03-10 09:00 milk=breast ml=59',
      'formula 03-10 09:00 ml=40',
      'breast 03-10 06:00 lastSide=right leftSec=600 rightSec=300',
      'pump 03-10 05:00 eitherMl=110',
      'diaper 03-10 04:00 dirty wet',
      'medicine 03-09 22:00 dose=1 (ML) name=Vitamin D',
      'temp 03-09 22:00 celsius=38',
      'weight 03-09 10:00 kg=7.031',
      'milestone 2025-03-01 Rolled from back to front and then straight off…',
    ],
    leftOut: [
      'export_narababy_mia_20250312.csv',
      2,
      'It has no length. A timer may still have been running.',
    ],
  },
  'baby-tracker-a': {
    app: 'Baby Tracker',
    mia: [
      'breast 02-23 20:04 leftSec=420 rightSec=480',
      'breast 02-03 09:00 lastSide=right rightSec=540',
      'bottle 02-04 08:38 milk=breast ml=74',
      'sleep 02-05 13:00 to 02-05 14:35',
      'height 01-02 12:22 cm=62',
      'weight 01-02 12:22 kg=6.07',
      'pump 02-06 07:00 eitherMl=89',
      'pump 02-06 15:55 to 02-06 16:38',
    ],
    leftOut: ['Mia_sleep.csv', 2, 'It has no length. A timer may still have been running.'],
  },
  'baby-tracker-b': {
    app: 'Baby Tracker',
    mia: [
      'formula 02-08 10:57 ml=80',
      'formula 02-14 00:05 ml=95',
      'bottle 02-09 13:20 milk=breast ml=60',
      'sleep 02-09 14:00 to 02-09 15:52',
      'diaper 02-09 16:00 dirty wet',
      'height 02-01 14:04 cm=62.87',
      'weight 02-01 14:04 kg=6.52',
    ],
    leftOut: ['Mia_sleep.csv', 3, 'It lasts over 20 hours.'],
  },
  'baby-buddy': {
    app: 'Baby Buddy',
    mia: [
      'breast 03-10 03:00 eitherSec=720',
      'breast 03-10 06:00 lastSide=left leftSec=480',
      'formula 03-10 09:00 ml=120',
      'diaper 03-10 03:20 wet',
      'diaper 03-10 07:20',
      'weight 03-09 12:00 kg=7.03',
    ],
    leo: ['bottle 03-10 09:05 milk=breast ml=90'],
  },
  glow: {
    app: 'Glow Baby',
    mia: [
      'formula 03-10 20:34 ml=115',
      'bottle 03-10 00:10 milk=breast ml=89',
      'sleep 03-10 23:39 to 03-11 04:53',
      'diaper 03-10 18:43 color=green dirty wet',
    ],
  },
  'baby-connect': {
    app: 'Baby Connect',
    mia: [
      'sleep 03-10 19:47 to 03-11 06:17',
      'formula 03-10 19:05 ml=177',
      'breast 03-10 04:32 leftSec=240 rightSec=540',
      'diaper 03-10 04:20 dirty wet',
      'milestone 2025-03-01 Mia rolled over',
    ],
    leo: ['bottle 03-10 19:05 milk=breast ml=150'],
    leftOut: ['export.csv', 5, 'Its amount is outside 1 ml to 400 ml.'],
  },
};

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

/** A Huckleberry export with the usual mix of rows, 45 minutes apart and newest first. */
export function longExport(rows: number) {
  const lines = Array.from({ length: rows }, (_, index) => {
    const at = (minutes) =>
      new Date(Date.UTC(2025, 5) + (minutes - index * 45) * 60_000)
        .toISOString()
        .slice(0, 16)
        .replace('T', ' ');
    const length = 10 + (index % 19);
    const cells = [
      `Sleep,${at(0)},${at(length)},00:${length},,,`,
      `Feed,${at(0)},${at(length + 5)},00:${length + 5},00:05R,Breast,00:${length}L`,
      `Diaper,${at(0)},,,,,Pee`,
      `Feed,${at(0)},,,Formula,Bottle,${length * 5}ml`,
      `Diaper,${at(0)},,yellow,Loose,,Both`,
    ][index % 5];
    return `${cells},${index % 12 === 0 ? `Note ${index}` : ''}`;
  });
  return [HUCKLEBERRY_HEADER, ...lines].join('\n');
}
