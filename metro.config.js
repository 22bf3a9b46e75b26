const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// wasm is SQLite in the browser; pbf is the map's glyphs.
config.resolver.assetExts.push('wasm', 'pbf');

module.exports = config;
