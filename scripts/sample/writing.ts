/** Titles with the age in days at which the sample baby does them. */
export const FIRSTS: [title: string, ageDays: number, note: string][] = [
  ['First scan', -190, 'A heartbeat, and a very small wave.'],
  ['Came home', 2, 'Slept the whole way.'],
  ['First bath', 9, 'Not a fan, until the warm towel.'],
  ['First smile', 42, 'At the ceiling lamp, then at us.'],
  ['First laugh', 103, 'A sneeze did it.'],
  ['Rolled over', 138, ''],
  ['First taste of food', 178, 'Carrot. Most of it is in her hair.'],
  ['First tooth', 214, 'Bottom left.'],
  ['First trip to the sea', 251, 'Tried to eat the sand.'],
  ['Waved goodbye', 290, ''],
  ['First word', 338, 'It was "cat".'],
  ['First steps', 362, 'Three, from the sofa to the table.'],
];

export const DIARY_LINES = [
  'A slow morning with the curtains half drawn.',
  'We walked round the park twice and she watched every dog.',
  'Up four times in the night. Tea helps.',
  'She has found her feet and will not let go of them.',
  'Rain all day, so we read the same book nine times.',
  'The grandparents came for lunch and stayed for bath time.',
];

export const MEMOS = [
  'Book the next check-up',
  'Buy size 4 diapers',
  'Return the library books',
  'Wash the pram cover',
];
