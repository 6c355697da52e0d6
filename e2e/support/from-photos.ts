import type { FileChooser, Page } from '@playwright/test';
import { addDays, addMonths } from '@/domain/calendar';
import { button } from './browser';
import { jpeg } from './pictures';

export const ROLL_PATH = '/milestones/from-photos';

/** A date for each month of a baby born on 2024-01-01, up to two days late. */
export const MONTHLY = Array.from({ length: 12 }, (_, index) =>
  addDays(addMonths('2024-01-01', index + 1), index % 3),
);

export const exifTimeOn = (date: string) => `${date.replace(/-/g, ':')} 23:30:00`;

/** A different picture for each date. Null gives one with no date. */
export function takenOn(...dates: (string | null)[]) {
  return Promise.all(
    dates.map(async (date, index) => ({
      name: `IMG_${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await jpeg({
        color: `hsl(${(index * 47) % 360}, 50%, 60%)`,
        takenAt: date ? exifTimeOn(date) : '',
      }),
    })),
  );
}

export async function chooseRoll(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (more )?photos/).click();
  await (await chooser).setFiles(files);
}
