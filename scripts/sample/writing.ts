import type { Mood, SUBJECTS } from '@/domain/entities/diary';
import type { REACTIONS } from '@/domain/entities/record';
import type { First } from '@/domain/milestones/firsts';

export const FIRST_BATH_AGE = 9;
export const FIRST_FOOD_AGE = 178;

/** Titles with the age in days at which the sample baby does them. */
export const FIRSTS: [first: First, title: string, ageDays: number, note: string][] = [
  ['scan', 'First scan', -190, 'A heartbeat, and a very small wave.'],
  ['home', 'Came home', 2, 'Slept the whole way.'],
  ['bath', 'First bath', FIRST_BATH_AGE, 'Not a fan, until the warm towel.'],
  ['smile', 'First smile', 42, 'At the ceiling lamp, then at us.'],
  ['laugh', 'First laugh', 103, 'A sneeze did it.'],
  ['roll', 'Rolled over', 138, ''],
  ['food', 'First taste of food', FIRST_FOOD_AGE, 'Carrot. Most of it is in her hair.'],
  ['tooth', 'First tooth', 214, 'Bottom left.'],
  ['trip', 'First trip to the sea', 251, 'Tried to eat the sand.'],
  ['wave', 'Waved goodbye', 290, ''],
  ['word', 'First word', 338, 'It was "cat".'],
  ['walking', 'First steps', 362, 'Three, from the sofa to the table.'],
];

export const PLAN = { title: 'First day at nursery', note: 'Pack the rabbit.', daysAhead: 19 };

/** In the order of the baby's year. */
export const DIARY: [mood: Mood, subject: (typeof SUBJECTS)[number], text: string][] = [
  ['calm', 'family', 'A slow morning with the curtains half drawn.'],
  ['tired', 'me', 'Up three times in the night. Tea helps.'],
  ['sad', 'me', 'Packed away the smallest clothes. Already.'],
  ['happy', 'baby', 'A long talk with the ceiling lamp, all in vowels.'],
  ['happy', 'family', 'The grandparents came for lunch and stayed for bath time.'],
  ['excited', 'me', 'Five hours of sleep in one piece!'],
  ['tired', 'family', 'The good nights have gone again. We take turns.'],
  ['happy', 'baby', 'She has found her feet and will not let go of them.'],
  ['angry', 'me', 'The courier rang twice, ten minutes into the nap.'],
  ['excited', 'family', 'The high chair is here. She sits at the table like a guest.'],
  ['calm', 'baby', 'We walked round the park twice and she watched every dog.'],
  ['tired', 'baby', 'Red cheeks, wet bibs, and only my arm will do.'],
  ['calm', 'family', 'Rain all day, so we read the same book nine times.'],
  ['excited', 'baby', 'She crossed the whole rug, backwards.'],
  ['sad', 'me', 'My first day back at work. I looked at her photos all through lunch.'],
  ['happy', 'baby', 'Peekaboo behind the tea towel, for half an hour.'],
  ['tired', 'me', 'Everything on the low shelves now lives on the high shelves.'],
  ['excited', 'baby', 'She stood by herself, and looked as surprised as we did.'],
  ['calm', 'family', 'Pancakes, the park, and all three of us asleep by nine.'],
  ['happy', 'family', 'Chose a cake for her birthday. How is it nearly a year?'],
];

/** In the order in which they are first tried. */
export const FOODS: [name: string, reaction: (typeof REACTIONS)[number], note?: string][] = [
  ['Carrot', 'neutral'],
  ['Sweet potato', 'loved'],
  ['Broccoli', 'disliked'],
  ['Banana', 'loved'],
  ['Porridge', 'liked'],
  ['Avocado', 'neutral'],
  ['Yogurt', 'loved'],
  ['Egg', 'liked'],
  ['Pear', 'loved'],
  ['Lentils', 'liked'],
  ['Chicken', 'liked'],
  ['Kiwi', 'allergic', 'A red patch round her mouth, gone in an hour.'],
  ['Toast', 'loved'],
  ['Salmon', 'neutral'],
  ['Pasta', 'loved'],
  ['Spinach', 'disliked'],
  ['Rice', 'liked'],
  ['Cheese', 'loved'],
];

/** By age in days. They are the sample's own, and no country's schedule. */
export const VACCINES: Record<number, string[]> = {
  57: ['6-in-1', 'Rotavirus', 'MenB'],
  85: ['6-in-1', 'Rotavirus', 'MenB'],
  113: ['6-in-1', 'Pneumococcal'],
};

export const MEMOS = [
  'Book the next check-up',
  'Buy size 4 diapers',
  'Return the library books',
  'Wash the pram cover',
];
