import { evenRows, shapeOf, type Dimensions, type Shaped } from '@/domain/photos';

export interface Frame extends Dimensions {
  left: number;
  top: number;
}

export interface Collage<Photo> extends Dimensions {
  tiles: { photo: Photo; frame: Frame }[];
}

// Paper has the height for a camera's upright 2:3, which a screen has not.
const TALLEST = 2 / 3;
const MOST_LINES = 6;
// Beside the average photo, which weighs 1.
const COVER_WEIGHT = 0.25;
const SMALLEST_WEIGHT = 0.3;

/** Photos that fill a rectangle, whose width is `shape` times its height, plus `extra` for the gaps. */
interface Block extends Shaped {
  extra: number;
  frames(left: number, top: number, height: number): Frame[];
}

const widthOf = ({ shape, extra }: Block, height: number): number => shape * height + extra;
const heightOf = ({ shape, extra }: Block, width: number): number => (width - extra) / shape;
const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

function single(shape: number): Block {
  return { shape, extra: 0, frames: (left, top, height) => [{ left, top, width: shape * height, height }] };
}

function beside(blocks: Block[], gap: number): Block {
  return {
    shape: sum(blocks.map(({ shape }) => shape)),
    extra: sum(blocks.map(({ extra }) => extra + gap)) - gap,
    frames(left, top, height) {
      const steps = blocks.map((block) => widthOf(block, height) + gap);
      return blocks.flatMap((block, index) => block.frames(left + sum(steps.slice(0, index)), top, height));
    },
  };
}

function stacked(blocks: Block[], gap: number): Block {
  const shape = 1 / sum(blocks.map((block) => 1 / block.shape));
  const extra = shape * (sum(blocks.map((block) => block.extra / block.shape - gap)) + gap);
  return {
    shape,
    extra,
    frames(left, top, height) {
      const width = shape * height + extra;
      const steps = blocks.map((block) => heightOf(block, width) + gap);
      return blocks.flatMap((block, index) =>
        block.frames(left, top + sum(steps.slice(0, index)), heightOf(block, width)),
      );
    },
  };
}

/** The photos in one row, in two, and so on. */
function inRows(photos: Block[], gap: number, most = MOST_LINES): Block[] {
  return photos.slice(0, most).map((_, index) =>
    stacked(
      evenRows(photos, index + 1).map((row) => beside(row, gap)),
      gap,
    ),
  );
}

/** The cover at the top left, the next few photos beside it, and the others in rows below. */
function arrangements(cover: Block, others: Block[], gap: number): Block[] {
  return Array.from({ length: Math.min(others.length, MOST_LINES) + 1 }, (_, count) => {
    const tops = count
      ? inRows(others.slice(0, count), gap, 3).map((near) => beside([cover, near], gap))
      : [cover];
    const bottoms = inRows(others.slice(count), gap);
    return bottoms.length ? tops.flatMap((top) => bottoms.map((rest) => stacked([top, rest], gap))) : tops;
  }).flat();
}

/** In logarithms, so that no photo is made a stamp for another's sake. None should be larger than the cover. */
function merit(frames: Frame[]): number {
  const sizes = frames.map(({ width, height }) => Math.log(width * height));
  const [cover = 0] = sizes;
  // A pair looks best side by side, whichever is the wider.
  const outshone = sizes.length > 2 ? Math.max(...sizes) - cover : 0;
  return sum(sizes) / sizes.length + COVER_WEIGHT * cover + SMALLEST_WEIGHT * Math.min(...sizes) - outshone;
}

/** Fits photos edge to edge inside `room`, in their order and each in its own shape, so that no face is cropped away. */
export function collageOf<Photo extends Dimensions>(
  photos: Photo[],
  room: Dimensions,
  gap = 0,
): Collage<Photo> {
  const [cover, ...others] = photos.map((photo) => single(shapeOf(photo, TALLEST)));
  if (!cover) return { width: 0, height: 0, tiles: [] };
  const { width, height, frames } = arrangements(cover, others, gap)
    .map((block) => {
      const fitted = Math.min(room.height, heightOf(block, room.width));
      const placed = block.frames(0, 0, fitted);
      return { width: widthOf(block, fitted), height: fitted, frames: placed, merit: merit(placed) };
    })
    .reduce((best, other) => (other.merit > best.merit ? other : best));
  return { width, height, tiles: photos.map((photo, index) => ({ photo, frame: frames[index]! })) };
}
