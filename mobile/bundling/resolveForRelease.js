const NEVER_RUN = [
  // Gesture Handler's old web engine, which is off.
  /\/web_hammer\//,
  // A check that Reanimated makes only in development.
  /\/validate-worklets-version$/,
  // Icons and a large font for the router's native tabs. We draw our own.
  /^expo-symbols$/,
];

/** A Metro resolver that keeps unreachable library code out of release builds. */
module.exports = function resolveForRelease(context, name, platform) {
  const { dev, originModulePath: importer } = context;
  if (!dev && importer.includes('node_modules')) {
    if (NEVER_RUN.some((pattern) => pattern.test(name))) return { type: 'empty' };
    const isWrapper = platform === 'web' && importer.includes('reanimatedWrapper');
    if (isWrapper && name === 'react-native-reanimated') {
      return { type: 'sourceFile', filePath: require.resolve('./reanimatedForGestures') };
    }
  }
  return context.resolveRequest(context, name, platform);
};
