const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite is WebAssembly on web.
config.resolver.assetExts.push('wasm');

// A module is run when it is first used, which keeps unopened screens out of the start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
