const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A ceiling, not a reservation. AsyncStorage's own is 6 MB, about 1,500 long reflections. */
const STORAGE_MB = 512;

module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return mod;
  });
};
