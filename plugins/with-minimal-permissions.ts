import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

/** Debug builds need these for Metro and the developer overlay. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const UNUSED_PERMISSIONS = [
  // The system photo and document pickers need no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  // Firebase Messaging, a dependency of expo-notifications that is never initialized.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Install Referrer, a dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications. The app sets no badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-image-picker refuses to open the camera without this permission up to Android 9. */
const LEGACY_CAMERA_PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/** The CAMERA permission implies these, and Google Play hides the app from a device without them. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Apple's reason codes for the APIs that the app and its statically linked libraries call. */
const REASONS_BY_API_CATEGORY = {
  // Free space before a write (E174.1) and for display (85F4.1): expo-file-system.
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  // Files in the app's and iCloud's containers (C617.1), and files that the user picks (3B52.1).
  NSPrivacyAccessedAPICategoryFileTimestamp: ['3B52.1', 'C617.1'],
  // Elapsed time: React Native.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // The app group that the widgets read (1C8F.1), and the app's own defaults (CA92.1).
  NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1', 'CA92.1'],
};

const withoutUnusedPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);

const withLegacyCameraPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== LEGACY_CAMERA_PERMISSION['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, { $: LEGACY_CAMERA_PERMISSION }];
    return modConfig;
  });

const withOptionalFeatures: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });

/** The release build type's manifest has priority over the main one and those of libraries. */
const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const emptyManifest = AndroidConfig.Manifest.ensureToolsAvailable({
        manifest: {
          $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
          queries: [],
        },
      });
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        AndroidConfig.Permissions.addBlockedPermissions(emptyManifest, DEBUG_ONLY_PERMISSIONS),
      );
      return modConfig;
    },
  ]);

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withPrivacyManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
});

/** Must be the first plugin in app.config.ts: its mods then run after those of the others. */
const withMinimalPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutUnusedPermissions,
    withLegacyCameraPermission,
    withOptionalFeatures,
    withReleaseManifest,
    withoutPushEntitlement,
    withPrivacyManifest,
  ]);

export default withMinimalPermissions;
