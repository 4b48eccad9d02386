const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches only workspace packages, and src/ is not one. Without this, edits need a restart.
config.watchFolders.push(path.resolve(__dirname, '../src'));

module.exports = config;
