const withAndroidFile = require('./with-android-file');

const RELEASE_MANIFEST = `<manifest
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <application>
    <service
      android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
      tools:node="remove" />
  </application>
</manifest>
`;

/**
 * Removes network access and ML Kit's metrics uploader from release builds only.
 * `android.blockedPermissions` would also cut debug builds off from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withAndroidFile(config, {
    relativePath: 'app/src/release/AndroidManifest.xml',
    content: RELEASE_MANIFEST,
  });
};
