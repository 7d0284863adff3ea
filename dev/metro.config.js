const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro resolves the app's files without this entry, but does not detect changes to them.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
