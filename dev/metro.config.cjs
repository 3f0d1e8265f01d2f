const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { transformer } = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = transformer.getTransformOptions;
config.watchFolders = [path.dirname(__dirname)];
// In a browser, SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
