const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // Phones would otherwise draw text at 14/16 of the web's size.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
