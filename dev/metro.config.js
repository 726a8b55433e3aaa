const { getDefaultConfig } = require('expo/metro-config');
const { cpSync } = require('node:fs');
const path = require('node:path');

// LiteRT.js loads its WebAssembly runtime by URL, so the files must be served from public/.
cpSync(
  path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm'),
  path.join(__dirname, 'public', 'dist', 'litert'),
  { recursive: true },
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('tflite', 'wasm');
config.resolver.sourceExts.push('sql');

module.exports = config;
