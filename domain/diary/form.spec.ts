import { afterEach, expect, test, vi } from 'vitest';
import { localDateOf } from '../calendar';
import { excerptOf, blankDiary, parseDiary } from './form';

const NOW = Date.parse('2024-06-10T08:00:00Z');
const typed = (fields) => ({ ...blankDiary(localDateOf(NOW)), ...fields });

afterEach(() => void vi.unstubAllEnvs());

test('an entry needs text, a mood or a photo', () => {
  expect(parseDiary(typed({ text: ' \n', placeName: 'Paris' }), NOW).problems).toEqual({
    text: { code: 'diary.problems.empty' },
  });
  for (const fields of [{ text: 'Hi' }, { mood: 'calm' }, { photoIds: ['a'] }]) {
    expect(parseDiary(typed(fields), NOW).values).toMatchObject(fields);
  }
});

test('a future day and an overlong place are refused under their fields', () => {
  const { problems } = parseDiary(
    typed({ mood: 'calm', date: '2024-06-12', placeName: 'x'.repeat(201) }),
    NOW,
  );
  expect(problems).toMatchObject({ date: { code: 'dateFuture' }, placeName: { code: 'tooLong' } });
});

test.each(['Pacific/Kiritimati', 'America/New_York', 'Pacific/Pago_Pago'])(
  'in %s, today is now, and an earlier day is its noon',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(parseDiary(typed({ mood: 'calm' }), NOW).values.date).toBe('2024-06-10T08:00:00.000Z');
    const { date } = parseDiary(typed({ mood: 'calm', date: '2024/3/10' }), NOW).values;
    expect([localDateOf(date), new Date(date).getHours()]).toEqual(['2024-03-10', 12]);
  },
);

test.each(['2024-03-06T23:59:30.123Z', '2024-06-11T20:00:00.000Z'])(
  'editing the text leaves %s as it is',
  (stored) => {
    expect(parseDiary(typed({ text: 'Edited', date: localDateOf(stored) }), NOW, stored).values.date).toBe(
      stored,
    );
  },
);

test('an excerpt is one line, and is not cut inside an emoji', () => {
  expect(excerptOf('One\n\ntwo')).toBe('One two');
  expect(excerptOf(`a${'👶'.repeat(200)}`)).toBe(`a${'👶'.repeat(159)}…`);
});
