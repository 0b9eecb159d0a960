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
  // React Native loads its modules on first use, so the first test of a file also transforms them.
  testTimeout: 120_000,
};
