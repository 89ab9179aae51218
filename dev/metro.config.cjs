const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
// The stack writes its data and logs under `output/`; Metro must not watch them.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]dev[\\/]output[\\/]/];

module.exports = withNativeWind(config, {
  input: join(__dirname, '../mobile/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
