import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} from 'expo/config-plugins';

import {
  APP_ICON_IDS,
  type AppIconId,
  DEFAULT_APP_ICON_ID,
  getNativeIconName,
} from '../src/domain/icons/app-icon';

const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';

/** Expo generates the default icon's resources from `app.config.ts`. */
const ALTERNATE_ICON_IDS = APP_ICON_IDS.filter((iconId) => iconId !== DEFAULT_APP_ICON_ID);

function getSourcePath(projectRoot: string, iconId: AppIconId, fileName: string): string {
  return path.join(projectRoot, 'assets', 'icons', iconId, fileName);
}

function getMipmapName(iconId: AppIconId): string {
  return iconId === DEFAULT_APP_ICON_ID ? 'ic_launcher' : `ic_launcher_${iconId}`;
}

async function writeIosIconSet(projectRoot: string, iconId: AppIconId): Promise<void> {
  const directory = path.join(
    IOSConfig.Paths.getSourceRoot(projectRoot),
    'Images.xcassets',
    `${getNativeIconName(iconId)}.appiconset`,
  );
  const contents = {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
    info: { author: 'expo', version: 1 },
  };
  await mkdir(directory, { recursive: true });
  await copyFile(getSourcePath(projectRoot, iconId, 'ios.png'), path.join(directory, 'icon.png'));
  await writeFile(path.join(directory, 'Contents.json'), JSON.stringify(contents, null, 2));
}

async function writeAndroidMipmaps(projectRoot: string, iconId: AppIconId): Promise<void> {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const bitmapDirectory = path.join(resourceDirectory, 'mipmap-xxxhdpi');
  const adaptiveDirectory = path.join(resourceDirectory, 'mipmap-anydpi-v26');
  const name = getMipmapName(iconId);
  const sourceFileNames = {
    // Android 7 has no adaptive icons and uses this bitmap.
    [`${name}.png`]: 'preview.png',
    [`${name}_background.png`]: 'android-background.png',
    [`${name}_foreground.png`]: 'android-foreground.png',
  };
  await mkdir(bitmapDirectory, { recursive: true });
  await mkdir(adaptiveDirectory, { recursive: true });
  for (const [fileName, sourceFileName] of Object.entries(sourceFileNames)) {
    const sourcePath = getSourcePath(projectRoot, iconId, sourceFileName);
    await copyFile(sourcePath, path.join(bitmapDirectory, fileName));
  }
  await writeFile(
    path.join(adaptiveDirectory, `${name}.xml`),
    `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/${name}_background"/>
    <foreground android:drawable="@mipmap/${name}_foreground"/>
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome"/>
</adaptive-icon>
`,
  );
}

const withIosIconSets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const iconId of ALTERNATE_ICON_IDS) await writeIosIconSet(projectRoot, iconId);
      return modConfig;
    },
  ]);

const withIosAlternateIconNames: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(project);
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      appTarget.buildConfigurationList,
    );
    const iconNames = ALTERNATE_ICON_IDS.map(getNativeIconName).join(' ');
    for (const [, { buildSettings }] of configurations) {
      buildSettings['ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES'] = `"${iconNames}"`;
    }
    return modConfig;
  });

const withAndroidMipmaps: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const iconId of ALTERNATE_ICON_IDS) await writeAndroidMipmaps(projectRoot, iconId);
      return modConfig;
    },
  ]);

/** Moves the launcher entry to one alias for each icon. MainActivity keeps the URL scheme. */
const withAndroidLauncherAliases: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    mainActivity['intent-filter'] = (mainActivity['intent-filter'] ?? []).filter(
      ({ category = [] }) => !category.some(({ $ }) => $['android:name'] === LAUNCHER_CATEGORY),
    );
    application['activity-alias'] = APP_ICON_IDS.map((iconId) => ({
      $: {
        'android:name': `.${getNativeIconName(iconId)}`,
        'android:targetActivity': mainActivity.$['android:name'],
        'android:enabled': iconId === DEFAULT_APP_ICON_ID ? 'true' : 'false',
        'android:exported': 'true',
        'android:icon': `@mipmap/${getMipmapName(iconId)}`,
      },
      'intent-filter': [
        {
          action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
          category: [{ $: { 'android:name': LAUNCHER_CATEGORY } }],
        },
      ],
    }));
    return modConfig;
  });

/** Replaces the plugin of expo-alternate-app-icons, which has no alias for the default icon. */
const withAppIcons: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosIconSets,
    withIosAlternateIconNames,
    withAndroidMipmaps,
    withAndroidLauncherAliases,
  ]);

export default withAppIcons;
