// Run without Node's --experimental-vm-modules: Babel turns every module into CommonJS here.
const ES_MODULE_PACKAGES = ['@noble', '@gorhom', '@shopify', 'nativewind', 'sonner-native'];

/** Some crashes show on one platform alone, so every test runs on both. */
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...otherUntransformed] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherUntransformed,
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/emptyModule.js',
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/seedProperties.ts',
      '<rootDir>/testing/mockNativeModules.ts',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
