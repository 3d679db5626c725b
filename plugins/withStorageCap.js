const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const CAP_MB = 1024;

/**
 * AsyncStorage on Android stops at 6 MB, which a school fills in a few months.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAP_MB),
    );
    return gradle;
  });
