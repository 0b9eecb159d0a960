const appConfig = { presets: ['babel-preset-expo'] };

// Metro selects this profile for Hermes. The default one also rewrites classes and async functions.
const hermesOptions = { unstable_transformProfile: 'hermes-stable' };

const jestConfig = {
  presets: [['babel-preset-expo', hermesOptions]],
  plugins: ['react-native-paper/babel'],
  overrides: [
    // With lazy imports, each test file transforms and loads only the modules that it runs.
    {
      exclude: /\.test\.tsx?$/,
      presets: [['babel-preset-expo', { ...hermesOptions, lazyImports: () => true }]],
    },
  ],
};

module.exports = (api) => (api.env('test') ? jestConfig : appConfig);
