const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// expo-sqlite runs as WebAssembly in the web build.
config.resolver.assetExts.push('wasm');
// A cache shared between checkouts would serve one checkout's settings to another.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: path.resolve('node_modules/.cache/metro') })];

module.exports = config;
