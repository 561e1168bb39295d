const ESM_PACKAGES = ['kysely', '@shopify/flash-list'];

/** Node only, without the React Native environment, which takes seconds to start for each file. */
const unitProject = {
  displayName: 'unit',
  testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!kysely)'],
};

function createNativeProject(platform, directories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    moduleNameMapper: unitProject.moduleNameMapper,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.ts'],
    // The React Compiler is on in the app, so the tests run its output too.
    transform: {
      '\\.[jt]sx?$': [
        babelJest,
        {
          ...babelOptions,
          presets: ['babel-preset-expo'],
          caller: { ...babelOptions.caller, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    unitProject,
    createNativeProject('ios', ['acceptance', 'services', 'screens']),
    createNativeProject('android', ['acceptance', 'services']),
  ],
};
