const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  'lucide-react-native',
];

module.exports = {
  // The first screen test of a run transforms every route module.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    // A test of a single-platform library, such as x.ios.test.ts, runs only under that platform's preset.
    testPathIgnorePatterns: ['/node_modules/', `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    // lucide-react-native resolves to .mjs files.
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/emptyModule.ts' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
