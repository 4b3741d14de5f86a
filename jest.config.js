module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/setup/sqliteEnvironment.js',
  testTimeout: 60_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/mockSafeArea.ts',
  ],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@bam.tech|gifted-charts-core|nanoid))',
    // Babel would turn this file's import() into require().
    '<rootDir>/test/setup/memorySqlite.js',
  ],
};
