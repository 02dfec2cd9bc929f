const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB unless Gradle is told otherwise. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: String(megabytes) },
    ],
  }));
