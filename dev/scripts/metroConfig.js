const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** An entry is not a workspace, so by itself Metro would not reload it when the app's source changes. */
module.exports = function metroConfig(entryFolder) {
  const { watchFolders } = getDefaultConfig(join(__dirname, '../../app'));
  return { ...getDefaultConfig(entryFolder), watchFolders };
};
