import sharp from 'sharp';
import type { Random } from './random';

export const PICTURE_SIZE = { width: 2048, height: 1536 };

const SCENES = [
  ['#FCE3C8', '#F6A77A', '#6FB39B', '#2F7D69'],
  ['#CFE9F5', '#FFD773', '#9CCB86', '#4C9A6A'],
  ['#F9DDE3', '#FFFFFF', '#C9A7D8', '#7E68A8'],
  ['#20385C', '#FFF1C2', '#3F6283', '#16293F'],
  ['#FFF3CF', '#F4895F', '#7CC6D6', '#2E8CA6'],
];

/** A drawn landscape in place of a family's photo, at the size that the app uploads. */
export function samplePicture(random: Random): Promise<Buffer> {
  const [sky, sun, far, near] = random.pick(SCENES);
  const hill = (top: number): string => {
    const y = (): number => top + random.whole(-9, 9);
    return `M0 ${y()}C25 ${y() - 8} 40 ${y()} 55 ${y()}S85 ${y() - 6} 100 ${y()}V75H0Z`;
  };
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE.width}" height="${PICTURE_SIZE.height}" viewBox="0 0 100 75">
    <rect width="100" height="75" fill="${sky}"/>
    <circle cx="${random.whole(30, 70)}" cy="${random.whole(20, 28)}" r="10" fill="${sun}"/>
    <path d="${hill(44)}" fill="${far}"/><path d="${hill(60)}" fill="${near}"/></svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 85 }).toBuffer();
}
