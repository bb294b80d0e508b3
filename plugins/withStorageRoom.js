const { AndroidConfig } = require('expo/config-plugins');

/** Android gives AsyncStorage 6 MB by default, which a few large tailnets would fill. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '64' }],
  'withStorageRoom',
);
