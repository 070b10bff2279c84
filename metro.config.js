const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A release bundle inlines this variable, and Metro's cache key would otherwise not include it.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
