import { getContrastingColor, getContrastRatio, getReadableColor, mixColors } from './contrast';
import { PALETTES } from './palettes';
import { NEUTRAL_COLOR, PRESET_COLORS } from './presetColors';

const OWNER_COLORS = [...Object.values(PRESET_COLORS), NEUTRAL_COLOR];

test.each([
  ['#000000', '#ffffff', 21],
  ['#ffffff', '#767676', 4.54],
  ['#22c55e', '#22c55e', 1],
])('the contrast of %s and %s is %d', (firstColor, secondColor, expected) => {
  expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expected);
});

test('mixes each channel linearly', () => {
  expect(mixColors('#000010', '#ff0800', 0.5)).toBe('#800408');
});

test.each(OWNER_COLORS)('an initial on %s has a contrast of at least 4.5', (color) => {
  expect(getContrastRatio(getContrastingColor(color), color)).toBeGreaterThanOrEqual(4.5);
});

test('keeps a colour that is already readable', () => {
  expect(getReadableColor('#2563eb', '#ffffff')).toBe('#2563eb');
});

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(['muted', 'accent', 'warning', 'danger'])(
    'has readable %s text on each of its backgrounds',
    (tone) => {
      const ratios = ['background', 'surface', `${tone}-soft`].map((token) =>
        getContrastRatio(palette[tone], palette[token]),
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('has a readable shade of every rider colour', () => {
    const ratios = OWNER_COLORS.map((color) =>
      getContrastRatio(getReadableColor(color, palette.surface), palette.surface),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
