module.exports = {
  presets: ['babel-preset-expo'],
  // Metro does no tree shaking. The plugin imports only the Paper components that the app uses.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
