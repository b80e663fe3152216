const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@cucumber',
  '@gorhom',
  '@shopify',
  '@invertase',
  'jest-cucumber',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.{test,steps}.{js,ts,tsx}'],
  testTimeout: 60_000,
  resolver: '<rootDir>/dev/jest/resolver.js',
  setupFiles: ['reflect-metadata', 'react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};
