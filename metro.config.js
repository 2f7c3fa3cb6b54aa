const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { bundleModeMetroConfig } = require('react-native-worklets/bundleMode');

const workletsRoot = path.dirname(require.resolve('react-native-worklets/package.json'));

module.exports = mergeConfig(getDefaultConfig(__dirname), bundleModeMetroConfig, {
  // Worklets generates modules inside its package, and only on a cache miss.
  // A reinstall deletes them, so it must delete the cache too.
  cacheStores: ({ FileStore }) => [
    new FileStore({ root: path.join(workletsRoot, '.metro-cache') }),
  ],
});
