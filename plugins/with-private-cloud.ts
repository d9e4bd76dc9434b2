import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
} from 'expo/config-plugins';

// Auto Backup stops altogether above 25 MB, so the cloud gets the one snapshot that
// backup-store-container.ts keeps. A transfer between phones allows 2 GB and gets everything.
const SNAPSHOT_PATH = 'domain="file" path="backup-store"';
const TRANSFER_ONLY_PATHS = ['domain="database" path="."', 'domain="file" path="photos"'];

function formatIncludes(attributeLists: string[]): string {
  return attributeLists.map((attributes) => `<include ${attributes} />`).join('\n');
}

const ANDROID_RESOURCES = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
<cloud-backup>
${formatIncludes([SNAPSHOT_PATH])}
</cloud-backup>
<device-transfer>
${formatIncludes([SNAPSHOT_PATH, ...TRANSFER_ONLY_PATHS])}
</device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
${formatIncludes([
  SNAPSHOT_PATH,
  ...TRANSFER_ONLY_PATHS.map((attributes) => `${attributes} requireFlags="deviceToDeviceTransfer"`),
])}
</full-backup-content>`,
  // Earlier versions ignore requireFlags.
  'xml/backup_rules.xml': `<full-backup-content>
${formatIncludes([SNAPSHOT_PATH])}
</full-backup-content>`,
};

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      for (const [resourcePath, xml] of Object.entries(ANDROID_RESOURCES)) {
        const { platformProjectRoot } = modConfig.modRequest;
        const filePath = path.join(platformProjectRoot, 'app/src/main/res', resourcePath);
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return modConfig;
    },
  ]);

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return modConfig;
  });

const withICloudEntitlements: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    const containerIds = [`iCloud.${modConfig.ios?.bundleIdentifier}`];
    Object.assign(modConfig.modResults, {
      // An ad hoc export requires it. expo-document-picker drops it from `ios.entitlements`.
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': containerIds,
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': containerIds,
    });
    return modConfig;
  });

const withPrivateCloud: ConfigPlugin = (config) =>
  withICloudEntitlements(withBackupAttributes(withBackupRuleFiles(config)));

export default withPrivateCloud;
