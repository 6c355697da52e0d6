import { describe, expect, test } from 'vitest';
import { acknowledge, contestedFields, draftFrom, NO_DRAFT, openedOf, touch, wordsOfDraft } from './drafts';
import { blankDiary, typedDiary } from './diary/form';
import { typedMemo } from './memos/form';

const [MONDAY, FRIDAY] = ['2024-03-04', '2024-03-08'];
const ENTRY = {
  ...blankDiary(MONDAY),
  id: 'e',
  date: '2024-03-04T12:00:00.000Z',
  text: 'Park',
  mood: 'calm',
};

const diaryForm = (entry?, today = MONDAY) => ({
  entry,
  typed: (saved) => (saved ? typedDiary(saved) : blankDiary(today)),
  contentFields: ['text', 'placeName', 'photoIds'],
  dateField: 'date',
});
const typeInto = (form, ...steps) =>
  steps.reduce((draft, step) => touch(draft, step, form, MONDAY), NO_DRAFT);

describe('a draft of a saved entry', () => {
  const draft = typeInto(diaryForm(ENTRY), { text: 'Park, ducks' });

  test('holds only what was touched, and takes the rest as it is now', () => {
    const later = diaryForm({ ...ENTRY, placeName: 'Paris', later: 1 });
    expect(draft.touched).toEqual({ text: 'Park, ducks' });
    expect(openedOf(draft, later)).toEqual(later.entry);
    expect(contestedFields(touch(draft, { placeName: 'Paris 11' }, later, FRIDAY), later)).toEqual([]);
  });

  test('knows that a touched field has changed, until the user has answered', () => {
    const later = diaryForm({ ...ENTRY, text: 'Zoo', mood: 'happy' });
    const typedOn = touch(draft, { text: 'Park, ducks!' }, later, FRIDAY);
    expect(contestedFields(typedOn, later)).toEqual(['text']);
    expect(openedOf(typedOn, later)).toMatchObject({ text: 'Park', mood: 'happy' });

    const kept = acknowledge(typedOn, ['text'], later);
    expect([contestedFields(kept, later), openedOf(kept, later).text]).toEqual([[], 'Zoo']);
    expect(kept.touched).toEqual({ text: 'Park, ducks!' });
    expect(touch(typedOn, { text: 'Zoo' }, later, FRIDAY)).toMatchObject({ touched: {}, content: [] });
  });

  test('follows a stored field that several of its own are made from', () => {
    const memo = (dueAt) => ({
      entry: { text: 'Wipes', dueAt },
      typed: (saved) => typedMemo(saved, 0, false),
      contentFields: ['text'],
    });
    const moved = typeInto(memo('2024-03-06T10:00:00.000Z'), { time: '23:59' });
    const later = memo('2024-03-06T11:00:00.000Z');
    expect(contestedFields(moved, later)).toEqual(['time']);
    expect(openedOf(moved, later).dueAt).toBe('2024-03-06T10:00:00.000Z');
  });

  test('counts an emptied text as content, and keeps a choice that this release does not know', () => {
    const form = diaryForm({ ...ENTRY, mood: 'proud' });
    const emptied = typeInto(form, { text: '' });
    expect(emptied.content).toEqual(['text']);
    expect({ ...form.typed(form.entry), ...emptied.touched }.mood).toBe('proud');
  });
});

describe('a draft of a new entry', () => {
  test.each([
    [[{ mood: 'sad' }]],
    [[{ mood: 'sad' }, { mood: null }]],
    [[{ text: ' \n' }]],
    [[{ text: 'P' }, { text: '' }]],
    [[{ photoIds: ['p'] }, { photoIds: [] }]],
  ])('has no content after %j', (steps) => expect(typeInto(diaryForm(), ...steps).content).toEqual([]));

  test('takes its date with its first words', () => {
    const mood = typeInto(diaryForm(), { mood: 'sad' });
    expect(touch(mood, { text: 'Rain' }, diaryForm(undefined, FRIDAY), FRIDAY)).toMatchObject({
      touched: { mood: 'sad', text: 'Rain', date: FRIDAY },
      begun: FRIDAY,
    });
  });
});

describe('a draft that release 0.1.1 stored', () => {
  test('keeps what was changed, and lets go of the rest', () => {
    const old = { ...typedDiary(ENTRY), placeName: 'Rome', id: 'e', opened: ENTRY };
    const form = diaryForm({ ...ENTRY, text: 'Zoo', placeName: 'Paris' });
    const draft = draftFrom(old, form);
    expect(draft.touched).toEqual({ placeName: 'Rome' });
    expect(contestedFields(draft, form)).toEqual(['placeName']);
  });

  test('keeps its date if it has words, and is dropped if not', () => {
    const old = { ...blankDiary(MONDAY), id: 'e', opened: null };
    const form = diaryForm(undefined, FRIDAY);
    expect(draftFrom({ ...old, text: 'Rain' }, form).touched).toEqual({ text: 'Rain', date: MONDAY });
    expect(draftFrom(old, form)).toBe(NO_DRAFT);
  });

  test("has a record's own fields", () => {
    const form = { typed: () => ({ note: '', kg: { text: '' } }), contentFields: ['kg', 'note'] };
    const draft = draftFrom({ note: 'Naked', values: { kg: { text: '7', ounces: '8' } } }, form);
    expect(wordsOfDraft(draft)).toBe('7 8\nNaked');
  });
});
