import { expect, vi } from 'vitest';
import { Wakeups } from '@/server/sync/wakeups';

/** Sends a `GET /sync?wait=` with nothing new, and returns once an in-process server is holding it. */
export async function holdSync(user) {
  const { cursor } = (await user.send('GET', '/sync')).body;
  const listening = vi.spyOn(Wakeups.prototype, 'next');
  const answer = user.send('GET', `/sync?since=${cursor}&wait=25`);
  await expect.poll(() => listening.mock.calls.length, { timeout: 20_000, interval: 5 }).toBe(1);
  const [[, hold]] = listening.mock.calls;
  const [{ value: ended }] = listening.mock.results;
  listening.mockRestore();
  // The call's own read comes before that of a later one, so by now it has found nothing.
  await user.send('GET', `/sync?since=${cursor}`);
  let ranOut = false;
  void ended.then(() => (ranOut = hold.aborted && hold.reason === 'ran out'));
  return {
    async answer() {
      const response = await answer;
      expect(ranOut, 'the held call ran out, and was not woken').toBe(false);
      return response;
    },
  };
}
