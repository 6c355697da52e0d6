import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { PATIENCE_MS, PhotoFetching, SLOW_MS } from './fetching';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Reads 50 photos from a server on which those sizes hang. */
function bookWhere(...hanging) {
  const held = new Map();
  const onSlow = vi.fn();
  const fetching = new PhotoFetching(async (id, size, mayFetch) => {
    if (mayFetch && hanging.includes(size)) return new Promise(() => {});
    if (mayFetch) held.set(id, size);
    return held.get(id) ?? null;
  }, onSlow);
  const got = [];
  void (async () => {
    for (let id = 0; id < 50; id++) got.push(await fetching.read(String(id), 'full'));
  })();
  return { fetching, got, onSlow };
}

it('fetches every full photo in silence while they arrive', async () => {
  const { fetching, got, onSlow } = bookWhere();
  await vi.advanceTimersByTimeAsync(PATIENCE_MS);
  expect([got, fetching.gaveUp, onSlow.mock.calls]).toEqual([Array(50).fill('full'), false, []]);
});

it('says that it waits for a hanging photo, and then makes do with thumbnails', async () => {
  const { got, onSlow } = bookWhere('full');
  await vi.advanceTimersByTimeAsync(SLOW_MS);
  expect([got, onSlow.mock.calls.length]).toEqual([[], 1]);
  await vi.advanceTimersByTimeAsync(PATIENCE_MS - SLOW_MS);
  expect(got).toEqual(Array(50).fill('thumb'));
});

it('waits 20 seconds in all for a server that answers nothing', async () => {
  const { got } = bookWhere('full', 'thumb');
  await vi.advanceTimersByTimeAsync(20_000);
  expect(got).toEqual(Array(50).fill(null));
});

it('goes on at once when it is told to', async () => {
  const { fetching, got } = bookWhere('full', 'thumb');
  fetching.giveUp();
  await vi.advanceTimersByTimeAsync(0);
  expect(got).toHaveLength(50);
});
