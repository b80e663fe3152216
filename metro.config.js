const path = require('path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { computeCacheVersion } = require('./scripts/metro-cache-version');

const UNBUNDLED_DIRECTORIES = ['server', '.dev', 'e2e'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: computeCacheVersion(__dirname),
  resolver: {
    blockList: UNBUNDLED_DIRECTORIES.map(
      name => new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`),
    ),
  },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
