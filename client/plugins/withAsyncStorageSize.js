const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the size limit of AsyncStorage on Android. Its default of 6 MB holds about 12,000 containers. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
};
