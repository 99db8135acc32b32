const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as a WebAssembly asset in the browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: '../src/theme/global.css', inlineRem: 16 });
