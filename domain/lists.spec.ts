import { expect, test } from 'vitest';
import { mergeLists } from './lists';

test.each([
  ['both add', 'a', 'ab', 'ac', 'acb'],
  ['we remove and they add', 'ab', 'b', 'abc', 'bc'],
  ['they remove and we add', 'ab', 'abc', 'b', 'bc'],
  ['both add the same', '', 'a', 'a', 'a'],
  ['we change nothing', 'ab', 'ab', 'ca', 'ca'],
])('%s', (_, base, ours, theirs, merged) => {
  expect(mergeLists([...base], [...ours], [...theirs])).toEqual([...merged]);
});
