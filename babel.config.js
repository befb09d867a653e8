module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that are imported.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
