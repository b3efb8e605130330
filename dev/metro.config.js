const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Edits in ../src are not seen unless the whole repository is watched.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
