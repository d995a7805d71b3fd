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
      [SCRIPTS]: [transformer, { ...babelOptions, configFile: require.resolve('./babel.config.js') }],
    },
    // uuid ships only ES modules.
    transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(uuid|'), ...neverTransformed],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['@mohar/test/screens/setup'],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000, maxWorkers: 3 };
