const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The stand-ins are outside every workspace, so Metro has to watch the repository's root.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
};
