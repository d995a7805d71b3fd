const SCRIPTS = '\\.[jt]sx?$';

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPTS];
  const [untransformed, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    ...preset,
    rootDir: __dirname,
    transform: {
      ...preset.transform,
      [SCRIPTS]: [
        transformer,
        {
          caller: { ...babelOptions.caller, supportsReactCompiler: true },
          configFile: require.resolve('./babel.config.js'),
        },
      ],
    },
    // These ship only ES modules.
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(uuid|intl-messageformat|@formatjs|'),
      ...neverTransformed,
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['@mohar/test/screens/setup'],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000, maxWorkers: 3 };
