const { withGradleProperties } = require('expo/config-plugins');

const STORAGE_LIMIT_MB = 64;

/** AsyncStorage allows 6 MB on Android by default, and a restore holds two copies of the data. */
function withStorageLimit(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((property) => property.key !== key),
      { type: 'property', key, value: String(STORAGE_LIMIT_MB) },
    ];
    return gradle;
  });
}

module.exports = withStorageLimit;
