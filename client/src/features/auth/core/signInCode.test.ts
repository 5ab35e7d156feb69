import { formatTimer, parseCodeInput } from './signInCode';

describe('parseCodeInput', () => {
  test.each(['482913', '482 913', '482-913', ' 482913\n', 'Valid for 10 minutes: 482913.'])(
    'finds the code in pasted %j',
    (text) => {
      expect(parseCodeInput(text, '')).toBe('482913');
    },
  );

  test('replaces typed digits with a pasted code', () => {
    expect(parseCodeInput('11482913', '11')).toBe('482913');
  });

  test('accepts an autofilled code that starts with the typed digits', () => {
    expect(parseCodeInput('482913', '48')).toBe('482913');
  });

  test('ignores a typed letter', () => {
    expect(parseCodeInput('48x', '48')).toBe('48');
  });

  test('ignores a seventh digit', () => {
    expect(parseCodeInput('4829137', '482913')).toBe('482913');
  });

  test('accepts a deletion', () => {
    expect(parseCodeInput('4', '48')).toBe('4');
  });
});

test.each([
  [9, '0:09'],
  [900, '15:00'],
])('formatTimer(%d) is %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});
