const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/plugins'],
  // These packages ship only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|standard-navigation|'),
  ),
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
});

module.exports = {
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['**/__tests__/**/*.test.ts'] },
    phone('ios'),
    phone('android'),
  ],
};
