import { hasValidLength } from './nameSchema';

const LENGTH_RANGE = { min: 3, max: 24 };

test.each([
  ['3 letters', 'Ana'],
  ['24 letters', 'a'.repeat(24)],
  ['24 emoji', '🚲'.repeat(24)],
  ['24 decomposed accented letters', 'e\u0301'.repeat(24)],
])('accepts a name of %s', (_, name) => {
  expect(hasValidLength(name, LENGTH_RANGE)).toBe(true);
});

test.each([
  ['2 letters between spaces', ' Al '],
  ['2 emoji', '🚲🚲'],
  ['25 letters', 'a'.repeat(25)],
])('rejects a name of %s', (_, name) => {
  expect(hasValidLength(name, LENGTH_RANGE)).toBe(false);
});
