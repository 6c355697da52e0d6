import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ERROR_STATUS } from '@/domain/protocol';
import { change, ownerWithBaby } from '@/e2e/support/caller';
import { startMailbox } from '@/e2e/support/mailbox';
import { startServer } from '@/e2e/support/server';
import { noisyJpeg } from '@/e2e/support/uploads';

const SEEDED = { seed: 2024, numRuns: Number(process.env.FUZZ_RUNS ?? 150) };

const AWKWARD_TEXT = [
  '\0',
  'a\0b',
  '\ud800',
  'x\udc00',
  "'; --",
  '%',
  '../..',
  '__proto__',
  'constructor',
  '',
];
const AWKWARD_TIMES = [
  '2023-02-29',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2024-01-01T24:00:00Z',
];

const awkward = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT, ...AWKWARD_TIMES, 1e308, -1, 0.5, null, [], { toString: 1 }, [null]),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** `valid`, with some of its fields spoiled or left out. */
const spoiled = (valid) =>
  fc
    .dictionary(fc.constantFrom(...Object.keys(valid)), fc.option(awkward, { nil: undefined }), {
      maxKeys: 2,
    })
    .map((faults) => ({ ...valid, ...faults }));

function expectNoFault({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status < 400) return;
  expect(ERROR_STATUS[body.error.code]).toBe(status);
  expect(body.error.message).toMatch(/\w+ \w+/);
}

let server, owner;
beforeAll(async () => {
  server = await startServer();
  owner = await ownerWithBaby(server.url);
});
afterAll(() => server.stop());

async function sendRaw(method, path, contentType, body?) {
  const headers = { authorization: `Bearer ${owner.tokens.accessToken}`, 'content-type': contentType };
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, body: await response.json() };
}

describe('a bad request is told its cause', () => {
  it.each([
    ['/sync', 'application/json', '{"changes": [', 400, /not valid JSON/],
    ['/sync', 'application/json', '', 400, /expected object/],
    ['/sync', 'application/json', '{"changes": {}}', 400, /^changes: /],
    ['/sync', 'application/json', `{"changes": ${'['.repeat(99_999)}}`, 400, /not valid JSON/],
    ['/sync', 'text/plain', '{"changes": []}', 415, /application\/json/],
    ['/auth/verify', 'application/json', '{"email": "a@b.c", "code": 0}', 400, /^code: /],
    ['/family/join', 'application/json', '{"inviteCode": "AB\\u0000CDE"}', 400, /^inviteCode: /],
    ['/photos', 'application/json', '{}', 415, /multipart/],
    ['/photos', 'multipart/form-data', 'x', 400, /Boundary/],
    ['/photos', 'multipart/form-data; boundary=b', '--b--', 400, /^id: .*; file: /],
    ['/nowhere', 'application/json', '{}', 404, /no such call/],
    ['/%zz', 'application/json', '{}', 400, /not a valid url/],
  ])('%# POST %s as %s', async (path, contentType, body, status, cause) => {
    const answer = await sendRaw('POST', path, contentType, body);
    expect([answer.status, answer.body.error.message]).toEqual([status, expect.stringMatching(cause)]);
  });

  it('but an empty body is no fault where none is needed', async () => {
    expect((await sendRaw('POST', '/family', 'application/json', '')).status).toBe(200);
  });
});

it.each(AWKWARD_TEXT.filter(Boolean))(
  'keeps the text %j exactly, and knows it when sent again',
  async (text) => {
    const memo = change('memo', { familyId: owner.family.id, text, done: false });
    await owner.store([memo, memo]);
    await owner.store([memo]);
    expect((await owner.entries('memo')).at(-1).text).toBe(text);
  },
);

describe('nothing makes the server fault', () => {
  it.each(['local', 'serve'] as const)('in a body, in %s mode', async (mode) => {
    const mailbox = await startMailbox();
    const own = await startServer({ SMTP_URL: mailbox.url, CALLS_PER_MINUTE: '1000000' }, mode);
    const user = mode === 'serve' ? await mailbox.signIn(own.url) : await ownerWithBaby(own.url);
    const bodies = {
      '/auth/code': { email: 'a@example.com' },
      '/auth/verify': { email: 'a@example.com', code: '123456' },
      '/auth/refresh': { refreshToken: 'x' },
      '/auth/sign-out': { refreshToken: 'x' },
      '/family/join': { inviteCode: 'ABCDEF' },
      '/membership': { plan: 'monthly' },
      '/sync': { changes: [] },
    };
    const calls = Object.entries(bodies).map(([path, valid]) =>
      fc.tuple(fc.constant(path), fc.oneof({ weight: 4, arbitrary: spoiled(valid) }, awkward)),
    );
    await fc
      .assert(
        fc.asyncProperty(fc.oneof(...calls), async ([path, body]) =>
          expectNoFault(await user.send('POST', path, body)),
        ),
        SEEDED,
      )
      .finally(() => Promise.all([own.stop(), mailbox.stop()]));
  });

  it('in a path or a query', async () => {
    const starts = [
      '/photos/',
      `/photos/${randomUUID()}?size=`,
      '/sync?since=',
      '/sync?since=&since=',
      '/sync?since=x&wait=',
      '/places?q=',
      '/places?q=a&lat=',
      '/',
    ];
    const ending = fc.oneof(
      fc.constantFrom('%00', '%ed%a0%80', '%', '-1', 'NaN', '1e999', 'x'.repeat(2000)),
      fc.string({ unit: 'grapheme' }).map(encodeURIComponent),
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...starts), ending, async (start, end) => {
        expectNoFault(await owner.send('GET', start + end));
        expectNoFault(await owner.send('DELETE', `/family/members/x${end}`));
      }),
      SEEDED,
    );
  });

  it('in a change, and the good change beside it is stored', async () => {
    const [ids, time] = [{ familyId: owner.family.id, babyId: owner.babyId }, '2024-03-06T09:15:00.000Z'];
    const payloads = [
      ['baby', { name: 'Mia', sex: 'girl', birthDate: '2024-01-01' }],
      ['record', { type: 'sleep', time, endTime: '2024-03-06T10:00:00.000Z', note: '' }],
      ['record', { type: 'breast', time, leftSec: 60, rightSec: 0 }],
      ['milestone', { title: 'First smile', date: '2024-02-12', photoId: null, sourceKey: null }],
      ['diary', { date: time, text: 'Hello', photoIds: [], lat: 1, placeName: 'Home' }],
      ['photo', { width: 1, height: 1, uploadState: 'pending', objectKey: '' }],
      ['memo', { text: 'Wipes', done: false, dueAt: time }],
      ['ledger', { kind: 'expense', amount: 1.5, category: 'food', date: '2024-02-12' }],
      ['reminder', { userId: owner.userId, intervalMin: 120, enabled: true }],
      ['timer', { type: 'sleep', stretches: [{ from: time }] }],
    ] as const;
    const good = () => payloads.map(([entity, payload]) => change(entity, { ...ids, ...payload }));
    await owner.store(good());
    const bad = good().flatMap((valid) => [
      spoiled({ ...valid, baseUpdatedAt: null }),
      spoiled(valid.payload).map((payload) => ({ ...valid, id: randomUUID(), payload })),
    ]);
    await fc.assert(
      fc.asyncProperty(fc.array(fc.oneof(awkward, ...bad), { minLength: 10 }), async (changes) => {
        const { body } = await owner.send('POST', '/sync', { changes: [...changes, good()[0]] });
        expect(body.results).toHaveLength(changes.length + 1);
        expect(body.results.at(-1).status).toBe(200);
        for (const result of body.results) if (result.error) expectNoFault({ ...result, body: result });
      }),
      SEEDED,
    );
    expect((await owner.send('GET', '/sync')).status).toBe(200);
  });

  it('in a form that is cut short or damaged', async () => {
    const whole = Buffer.concat([
      Buffer.from(`--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n${randomUUID()}\r\n`),
      Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'),
      (await noisyJpeg()).subarray(0, 30),
      Buffer.from('\r\n--b--\r\n'),
    ]);
    const upload = (bytes) => sendRaw('POST', '/photos', 'multipart/form-data; boundary=b', bytes);
    expect((await upload(whole)).status).toBe(200);
    for (let at = 0; at < whole.length; at++) {
      expectNoFault(await upload(whole.subarray(0, at)));
      expectNoFault(await upload(Buffer.from(whole).fill(0, at, at + 1)));
    }
  });
});
