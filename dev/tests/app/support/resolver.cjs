const resolveWorklets = require('react-native-worklets/jest/resolver.js');

/** Like React Native's own resolver, ignores the `exports` of `react-native`, whose internals the presets mock. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: (packageJson) =>
      packageJson.name === 'react-native' ? { ...packageJson, exports: undefined } : packageJson,
  });
