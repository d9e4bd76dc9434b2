import { cpSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, IOSConfig, withPlugins, withXcodeProject } from 'expo/config-plugins';
import expoWidgets from 'expo-widgets/plugin';

type PluginOptions = Required<ReturnType<typeof expoWidgets>[1]>;

/** The name that expo-widgets gives to the extension's target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const RESOURCE_DIRECTORY = 'modules/emberlog-widgets/extension';
const RESOURCE_NAMES = ['Assets.xcassets', 'PrivacyInfo.xcprivacy'];

/** 96 pixels, or 32 points. The Dynamic Island draws a larger image as a grey box. */
const MARK_IMAGE_PATH = 'assets/icons/notification.png';

const LAYOUT_DIRECTORY = './src/infrastructure/widgets/layouts';

/**
 * Each `name` matches the `createWidget` call in its `initialLayout`, which the extension draws
 * before the app's first launch. Building those layouts requires `metro` and `@expo/metro` to share
 * one copy of `metro-config`, so package.json pins that package to the version of `metro`.
 */
const WIDGETS: PluginOptions['widgets'] = [
  {
    name: 'NowCooking',
    displayName: 'Now cooking',
    description: 'The timer and temperatures of your cook, or the next one planned.',
    ios: {
      initialLayout: `${LAYOUT_DIRECTORY}/now-cooking-widget.tsx`,
      supportedFamilies: ['systemSmall', 'systemMedium'],
    },
  },
  {
    name: 'LockScreenCooking',
    displayName: 'Now cooking',
    description: 'Keep an eye on your cook without unlocking.',
    ios: {
      initialLayout: `${LAYOUT_DIRECTORY}/lock-screen-widget.tsx`,
      supportedFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
    },
  },
  {
    name: 'GrillStats',
    displayName: 'Grill stats',
    description: 'Your cooks and time on the grill this month.',
    ios: {
      initialLayout: `${LAYOUT_DIRECTORY}/grill-stats-widget.tsx`,
      supportedFamilies: ['systemSmall', 'systemMedium'],
    },
  },
];

/** expo-widgets gives the extension no resources. It needs the mark and a privacy manifest. */
const withExtensionResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
    cpSync(path.join(projectRoot, RESOURCE_DIRECTORY), targetDirectory, { recursive: true });
    cpSync(
      path.join(projectRoot, MARK_IMAGE_PATH),
      path.join(targetDirectory, 'Assets.xcassets/mark.imageset/mark.png'),
    );

    const project = modConfig.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    if (project.buildPhase('Resources', targetUuid) === undefined) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    for (const filepath of RESOURCE_NAMES) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: TARGET_NAME,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }
    return modConfig;
  });

/** Adds the iOS widget extension. Android's widgets are declared in `modules/emberlog-widgets`. */
const withWidgets: ConfigPlugin = (config) => {
  const appIdentifier = config.ios?.bundleIdentifier;
  if (appIdentifier === undefined) throw new Error('withWidgets requires ios.bundleIdentifier');

  // Mods run in reverse order, so the target exists before its resources are added.
  return withPlugins(config, [
    withExtensionResources,
    expoWidgets({
      bundleIdentifier: `${appIdentifier}.widgets`,
      groupIdentifier: `group.${appIdentifier}`,
      widgets: WIDGETS,
    }),
  ]);
};

export default withWidgets;
