import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { setUpGeneratedProjects } from './generate-projects';

const projects = setUpGeneratedProjects();

function runAutolinking(command) {
  const options = [require.resolve('expo/bin/autolinking'), command, '--json', '-p', 'android'];
  return JSON.parse(execFileSync(process.execPath, options, { cwd: projects.getPath('.') }));
}

function listLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap((module) => module.projects ?? []);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) =>
    path.join(sourceDir, 'src/main/AndroidManifest.xml'),
  );
}

/** Returns each permission's attributes from the manifest with the highest priority. */
async function mergePermissions(buildType) {
  const appManifests = ['main', buildType].map((sourceSet) =>
    projects.getPath(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
  const permissions = new Map();
  for (const manifestPath of [...listLibraryManifests(), ...appManifests].filter(existsSync)) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.set(attributes['android:name'], attributes);
    }
  }
  return permissions;
}

describe('Android', () => {
  let releasePermissions;
  beforeAll(async () => {
    releasePermissions = await mergePermissions('release');
  });

  test('a release build, with every autolinked library, has only the permissions in use', () => {
    expect([...releasePermissions.keys()].sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the storage permission ends with Android 9', () => {
    const permission = releasePermissions.get('android.permission.WRITE_EXTERNAL_STORAGE');

    expect(permission['android:maxSdkVersion']).toBe('28');
  });

  test.each(['android.hardware.camera', 'android.hardware.camera.autofocus'])(
    'a device without %s can install the app',
    (name) => {
      expect(projects.readText('android/app/src/main/AndroidManifest.xml')).toContain(
        `<uses-feature android:name="${name}" android:required="false"/>`,
      );
    },
  );

  test('a debug build keeps INTERNET for Metro', async () => {
    expect([...(await mergePermissions('debug')).keys()]).toContain('android.permission.INTERNET');
  });

  test.each([
    'android.permission.READ_APP_BADGE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('%s, which a Maven dependency adds, is removed', (name) => {
    expect(projects.readText('android/app/src/main/AndroidManifest.xml')).toContain(
      `"${name}" tools:node="remove"`,
    );
  });
});

describe('iOS', () => {
  const readPrivacyManifest = () =>
    projects.readText('ios/Emberlog/PrivacyInfo.xcprivacy').replace(/\s/g, '');

  test('only the camera and the photo library have a usage description', () => {
    expect(projects.readText('ios/Emberlog/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('the app has no push entitlement', () => {
    expect(projects.readText('ios/Emberlog/Emberlog.entitlements')).not.toContain(
      'aps-environment',
    );
  });

  test('the privacy manifest declares no tracking', () => {
    expect(readPrivacyManifest()).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('the privacy manifest declares no collected data', () => {
    expect(readPrivacyManifest()).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
    ['UserDefaults', '1C8F.1'],
  ])('the privacy manifest gives %s the reason %s', (category, reason) => {
    const declaration = readPrivacyManifest()
      .split('</dict>')
      .find((text) => text.includes(`NSPrivacyAccessedAPICategory${category}`));

    expect(declaration).toContain(`<string>${reason}</string>`);
  });
});
