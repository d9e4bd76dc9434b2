import { execFileSync } from 'node:child_process';

import { XML } from 'expo/config-plugins';

import { setUpGeneratedProjects } from './generate-projects';

const projects = setUpGeneratedProjects();

const SNAPSHOTS = { domain: 'file', path: 'backup-store' };
const DATABASE = { domain: 'database', path: '.' };
const PHOTOS = { domain: 'file', path: 'photos' };

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(projects.readText(`android/app/src/main/${relativePath}`));
}

function listIncludes(element) {
  return element.include.map((include) => ({ ...include.$ }));
}

test.each([
  ['icloud-container-identifiers', 'iCloud.app.emberlog'],
  ['ubiquity-container-identifiers', 'iCloud.app.emberlog'],
  ['icloud-services', 'CloudDocuments'],
])('the entitlement %s holds %s', (key, value) => {
  const entitlements = projects.readText('ios/Emberlog/Emberlog.entitlements').replace(/\s/g, '');

  expect(entitlements).toContain(
    `<key>com.apple.developer.${key}</key><array><string>${value}</string></array>`,
  );
});

test('the entitlements name the iCloud environment that an ad hoc export requires', () => {
  expect(projects.readText('ios/Emberlog/Emberlog.entitlements')).toMatch(
    /icloud-container-environment<\/key>\s*<string>Production</,
  );
});

test('the Android manifest enables backup with both rule files', async () => {
  const { manifest } = await readAndroidXml('AndroidManifest.xml');

  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/backup_rules',
  });
});

describe('Android 12 and later', () => {
  async function listSectionIncludes(section) {
    const xml = await readAndroidXml('res/xml/data_extraction_rules.xml');
    return listIncludes(xml['data-extraction-rules'][section][0]);
  }

  test('a cloud backup holds only the snapshot', async () => {
    expect(await listSectionIncludes('cloud-backup')).toEqual([SNAPSHOTS]);
  });

  test('a device transfer also holds the database and photos', async () => {
    expect(await listSectionIncludes('device-transfer')).toEqual([SNAPSHOTS, DATABASE, PHOTOS]);
  });
});

test('Android 9 to 11 include the database and photos only in a device transfer', async () => {
  const xml = await readAndroidXml('res/xml-v28/backup_rules.xml');

  expect(listIncludes(xml['full-backup-content'])).toEqual([
    SNAPSHOTS,
    { ...DATABASE, requireFlags: 'deviceToDeviceTransfer' },
    { ...PHOTOS, requireFlags: 'deviceToDeviceTransfer' },
  ]);
});

test('Android 8 and earlier include only the snapshot', async () => {
  const xml = await readAndroidXml('res/xml/backup_rules.xml');

  expect(listIncludes(xml['full-backup-content'])).toEqual([SNAPSHOTS]);
});

test.each(['apple', 'android'])('autolinking finds the native module for %s', (platform) => {
  const cliPath = require.resolve('expo/bin/autolinking');

  const output = execFileSync(
    process.execPath,
    [cliPath, 'resolve', '--platform', platform, '--json'],
    {
      cwd: projects.getPath('.'),
      encoding: 'utf8',
    },
  );

  expect(output).toContain('EmberlogCloudModule');
});
