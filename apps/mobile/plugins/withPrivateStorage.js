const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const { addToLaunch } = require('./addToLaunch');

/** Android's default of 6 MB holds only a few years of a busy plan. */
const ASYNC_STORAGE_MB = '512';

// iOS backs up all of Documents unless told otherwise. AsyncStorage excludes its own folder, and
// Caches is never backed up.
const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRoomForHistory = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_MB,
    );
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => addToLaunch(withRoomForHistory(config), 'steadwell-backups', EXCLUDE_DOCUMENTS);
