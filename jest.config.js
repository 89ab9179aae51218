const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'firebase',
  '@firebase',
  '@shopify/flash-list',
  'd3-hierarchy',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform['\\.[jt]sx?$'];
  const { '\\.[jt]sx?$': _scriptTransform, ...assetTransforms } = preset.transform;
  return {
    ...preset,
    roots: ['<rootDir>/mobile', '<rootDir>/dev/tests/app'],
    testMatch: ['<rootDir>/{mobile,dev/tests/app}/**/*.test.{ts,tsx}'],
    transform: {
      '\\.m?[jt]sx?$': [
        transformer,
        { caller, configFile: false, babelrc: false, presets: ['babel-preset-expo'] },
      ],
      ...assetTransforms,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    resolver: '<rootDir>/dev/tests/app/support/resolver.cjs',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '\\.css$': '<rootDir>/dev/tests/app/support/emptyModule.cjs',
    },
    setupFiles: ['<rootDir>/dev/tests/app/support/environment.cjs', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/dev/tests/app/support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
