// Bundles only the Paper components that are imported.
const paper = [
  'react-native-paper/babel',
  { mappings: require.resolve('./plugins/paperMappings') },
];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('production') ? [paper] : [],
});
