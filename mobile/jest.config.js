module.exports = {
  displayName: 'mobile',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/*.spec.tsx', '<rootDir>/src/**/*.spec.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|standard-navigation))',
  ],
};
