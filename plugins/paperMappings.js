const paper = require('react-native-paper/lib/mappings.json');

// Paper's own list lacks its themes, and one unlisted import bundles all of Paper.
const themes = ['MD3LightTheme', 'MD3DarkTheme'].map((name) => [
  name,
  { name, path: 'lib/module/styles/themes/index' },
]);

module.exports = {
  ...paper,
  mappings: {
    ...paper.mappings,
    ...Object.fromEntries(themes),
    // The listed path would bring FAB.Group, and with it Card and more.
    FAB: { name: 'default', path: 'lib/module/components/FAB/FAB' },
  },
};
