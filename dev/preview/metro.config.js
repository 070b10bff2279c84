const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const config = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '../..')] };

module.exports = withNativeWind(config, {
  input: '../../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
