/** Gesture Handler's old engine, which is off, and a check that runs only in development. */
const NEVER_RUN = /\/web_hammer\/|\/validate-worklets-version$/;

/** A Metro resolver that keeps unreachable library code out of the web's release build. */
module.exports = function resolveForWeb(context, name, platform) {
  if (platform === 'web' && !context.dev) {
    if (NEVER_RUN.test(name)) return { type: 'empty' };
    if (name === 'react-native-reanimated' && /reanimatedWrapper/.test(context.originModulePath))
      return { type: 'sourceFile', filePath: require.resolve('./reanimatedForGestures') };
  }
  return context.resolveRequest(context, name, platform);
};
