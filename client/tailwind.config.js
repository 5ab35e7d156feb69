const plugin = require('tailwindcss/plugin');

const { parseHexColor } = require('./src/theme/contrast');
const { PALETTES } = require('./src/theme/palettes');

const createColorVariables = (palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--color-${token}`, parseHexColor(color).join(' ')]),
  );

const TOKEN_COLORS = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The colour variables follow the system, so no class needs a `dark:` variant. With the default,
  // 'media', NativeWind throws on the browser's dev server.
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', white: '#ffffff', ...TOKEN_COLORS },
    // Android selects a custom font by family name alone, so each weight is a family.
    fontWeight: {},
    extend: {
      fontFamily: {
        regular: ['Inter_400Regular'],
        semibold: ['Inter_600SemiBold'],
        bold: ['Inter_700Bold'],
        display: ['BarlowCondensed_600SemiBold'],
      },
      borderRadius: { control: '12px', card: '16px', sheet: '24px' },
      // NativeWind's defaults for phones are 35% black, where Tailwind's are 10%.
      boxShadow: { md: '0px 2px 4px rgba(0, 0, 0, 0.14)', lg: '0px 6px 10px rgba(0, 0, 0, 0.14)' },
      spacing: { touch: '44px', control: '52px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(PALETTES.dark) },
      }),
    ),
  ],
};
