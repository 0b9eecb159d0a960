const { availableParallelism } = require('node:os');

/** Prefixes of the packages that publish JSX, Flow or ES modules, which Jest must transform. */
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@maplibre',
  '@noble',
  'burnt',
];

function createProject(platformName) {
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup-jest.js'],
    // A global is slow to look up in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
      // Babel itself loads these two.
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Modules load on first use, so the first test of a file also transforms them.
  testTimeout: 120_000,
};
