const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = path.dirname(require.resolve('../package.json'));
const config = getDefaultConfig(path.join(root, 'dev'));

// Metro would otherwise miss edits outside this folder.
config.watchFolders = [root];

module.exports = config;
