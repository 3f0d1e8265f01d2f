const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test', '<rootDir>/dev/platform'],
  testMatch: ['**/*.test.js', '**/*.test.jsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
  // make-plural ships only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(make-plural|'),
  ),
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
