const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const OUTPUT_DIRECTORY_PATTERN = /[/\\](server[/\\]data|docs[/\\]images|test-results)[/\\]/;

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
// Writes to these directories would trigger Fast Refresh.
config.resolver.blockList.push(OUTPUT_DIRECTORY_PATTERN);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'src/styles/global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
