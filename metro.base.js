const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro's settings for an Expo project root: the repository itself, or `dev/`. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // The character maps of pdf.js.
  config.resolver.assetExts.push('bcmap');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: false,
    disableTypeScriptGeneration: true,
  });
};
