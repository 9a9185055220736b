const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const resolveForRelease = require('./bundling/resolveForRelease');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = resolveForRelease;

// A module runs when it is first used, so that start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // Phones would otherwise draw text at 14/16 of the web's size.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
