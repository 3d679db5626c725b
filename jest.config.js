const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/plugins'],
  // The first three ship only ES modules, and the sheet has worklets to compile.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|standard-navigation|@iconify-icons|@gorhom|'),
  ),
};

const logic = {
  ...shared,
  displayName: 'logic',
  testMatch: ['**/__tests__/**/*.test.ts'],
  // Node needs none of what the Expo preset rewrites, and runs the model test much faster without it.
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  sandboxInjectedGlobals: ['Math'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setup.js'],
});

module.exports = {
  // Rendering the whole app for the first time takes a while on two cores.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [logic, phone('ios'), phone('android')],
};
