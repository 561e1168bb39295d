const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes the INTERNET permission from release builds, so that ML Kit, the barcode decoder, cannot
 * upload usage logs. `android.blockedPermissions` would also disconnect debug builds from Metro.
 * ACCESS_NETWORK_STATE stays, because ML Kit's log scheduler reads the network state.
 */
module.exports = function withAndroidOfflineRelease(config) {
  return withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
};
