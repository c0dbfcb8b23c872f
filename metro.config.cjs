const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.cjs inlines this variable, so it must be part of the transform cache's key.
  cacheVersion: `api:${process.env.PIECEWISE_API_URL}`,
});
