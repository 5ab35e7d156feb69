const appConfig = require('../tailwind.config');

const { colors } = appConfig.theme;

// NativeWind reads the Tailwind config from the project root, which for the dev entry is this directory.
module.exports = {
  ...appConfig,
  content: ['../app/**/*.tsx', '../src/**/*.{ts,tsx}', './*.tsx', './!(node_modules|dist)/**/*.tsx'],
  // Tailwind's browser reset gives an empty input the colour gray.400, whose default lacks contrast.
  theme: { ...appConfig.theme, colors: { ...colors, gray: { 400: 'rgb(var(--color-muted))' } } },
};
