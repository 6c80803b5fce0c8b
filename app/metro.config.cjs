const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// The web bundle inlines the app config, which is otherwise absent from Metro's cache key.
const { version, extra } = getConfig(__dirname, { skipPlugins: true }).exp;
config.cacheVersion = JSON.stringify({ version, extra });

module.exports = config;
