import 'tsx/cjs';

import { env } from 'node:process';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.emberlog';

// EAS writes its build number to Info.plist after prebuild, which the widget extension's build
// settings override. App Store validation requires the same number in both targets.
const IOS_BUILD_NUMBER = env['EAS_BUILD_IOS_BUILD_NUMBER'];

const config: ExpoConfig = {
  name: 'Emberlog',
  slug: 'emberlog',
  scheme: 'emberlog',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/ember/ios.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    ...(IOS_BUILD_NUMBER !== undefined && { buildNumber: IOS_BUILD_NUMBER }),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" runs in the app's process and requires this key.
      NSPhotoLibraryAddUsageDescription: 'Emberlog saves the cards that you make to your photos.',
    },
  },
  android: {
    package: APPLICATION_ID,
    // Without it, Android can deliver a "Remind me" timer up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/icons/ember/android-foreground.png',
      backgroundImage: './assets/icons/ember/android-background.png',
      monochromeImage: './assets/icons/android-monochrome.png',
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    // The first plugin runs last, so it can remove what the others add.
    './plugins/with-minimal-permissions.ts',
    './plugins/with-android-activity.ts',
    './plugins/with-app-icons.ts',
    './plugins/with-durable-storage.ts',
    './plugins/with-ios-source-map.ts',
    './plugins/with-private-cloud.ts',
    './plugins/with-widgets.ts',
    '@react-native-community/datetimepicker',
    'expo-localization',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Emberlog uses the camera to add photos to your cooks and recipes.',
        photosPermission: 'Emberlog adds the photos that you choose to your cooks and recipes.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: '#B5380A' }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F7EFE7',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#15100D' },
      },
    ],
  ],
};

export default config;
