// NativeWind reads the Tailwind config from the project root, which for the dev entry is this directory.
module.exports = {
  ...require('../tailwind.config'),
  content: ['../app/**/*.tsx', '../src/**/*.{ts,tsx}', './*.tsx', './!(node_modules|dist)/**/*.tsx'],
};
