import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { IOSConfig } from 'expo/config-plugins';
import sharp from 'sharp';

import { setUpGeneratedProjects } from './generate-projects';

const TARGET_NAME = 'ExpoWidgetsTarget';
const TARGET_DIRECTORY = `ios/${TARGET_NAME}`;

const projects = setUpGeneratedProjects();

function readTarget(name) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projects.getPath('.'));
  const [uuid, target] = IOSConfig.Target.findNativeTargetByName(project, name);
  return { project, uuid, target };
}

function listAutolinkedPackages(platform) {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--json', '-p', platform];
  const output = execFileSync(process.execPath, command, { cwd: projects.getPath('.') });
  return JSON.parse(output).modules.map(({ packageName }) => packageName);
}

test('the widget target is an app extension', () => {
  expect(readTarget(TARGET_NAME).target.productType).toContain('product-type.app-extension');
});

test('the app embeds the widget extension', () => {
  const phaseNames = readTarget('Emberlog').target.buildPhases.map(({ comment }) => comment);

  expect(phaseNames).toContain('Embed Foundation Extensions');
});

test("the extension's bundle identifier extends the app's", () => {
  expect(projects.readText('ios/Emberlog.xcodeproj/project.pbxproj')).toContain(
    'PRODUCT_BUNDLE_IDENTIFIER = "app.emberlog.widgets"',
  );
});

test.each([
  'ios/Emberlog/Emberlog.entitlements',
  'ios/Emberlog/Info.plist',
  `${TARGET_DIRECTORY}/${TARGET_NAME}.entitlements`,
  `${TARGET_DIRECTORY}/Info.plist`,
])('%s names the app group', (filePath) => {
  expect(projects.readText(filePath)).toContain('<string>group.app.emberlog</string>');
});

test('the app supports Live Activities', () => {
  expect(projects.readText('ios/Emberlog/Info.plist')).toMatch(
    /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/,
  );
});

describe.each([
  ['NowCooking', 'now-cooking-widget', '.systemSmall, .systemMedium'],
  [
    'LockScreenCooking',
    'lock-screen-widget',
    '.accessoryCircular, .accessoryRectangular, .accessoryInline',
  ],
  ['GrillStats', 'grill-stats-widget', '.systemSmall, .systemMedium'],
])('%s', (widgetName, layoutName, families) => {
  test(`supports ${families}`, () => {
    expect(projects.readText(`${TARGET_DIRECTORY}/${widgetName}.swift`)).toContain(
      `.supportedFamilies([${families}])`,
    );
  });

  test('has a layout that registers the same name', () => {
    const layoutSource = projects.readText(`src/infrastructure/widgets/layouts/${layoutName}.tsx`);

    expect(layoutSource).toContain(`('${widgetName}', renderLayout)`);
  });
});

test.each(['Assets.xcassets', 'PrivacyInfo.xcprivacy'])('the extension bundles %s', (fileName) => {
  const { project, uuid } = readTarget(TARGET_NAME);
  const resources = project.pbxResourcesBuildPhaseObj(uuid).files.map(({ comment }) => comment);

  expect(resources).toContain(`${fileName} in Resources`);
  expect(existsSync(projects.getPath(`${TARGET_DIRECTORY}/${fileName}`))).toBe(true);
});

test("the Xcode build phase's script embeds a layout for each widget", () => {
  const scriptPath = require.resolve('expo-widgets/scripts/build-layout-registry.mjs');

  execFileSync(process.execPath, [scriptPath, projects.getPath('.'), 'ios', 'registry.json']);

  const { widgets } = JSON.parse(projects.readText('registry.json'));
  expect(Object.keys(widgets)).toEqual(['NowCooking', 'LockScreenCooking', 'GrillStats']);
});

test('the mark fits the 36 points of the minimal Dynamic Island at scale 3', async () => {
  const markPath = projects.getPath(`${TARGET_DIRECTORY}/Assets.xcassets/mark.imageset/mark.png`);

  expect((await sharp(markPath).metadata()).width).toBeLessThanOrEqual(36 * 3);
});

test.each([
  ['android', ['emberlog-widgets']],
  ['apple', ['@expo/ui', 'expo-widgets']],
])('of the widget packages, %s links only %j', (platform, expectedPackages) => {
  const widgetPackages = listAutolinkedPackages(platform).filter((name) =>
    /widgets|@expo\/ui/.test(name),
  );

  expect(widgetPackages).toEqual(expectedPackages);
});
