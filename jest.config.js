const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone with clock changes, so that results do not depend on the machine.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = 'd3-|internmap';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};
