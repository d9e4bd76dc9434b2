import { readdirSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';
import sharp from 'sharp';

import { APP_ICON_IDS, getNativeIconName } from '@domain/icons/app-icon';

import { setUpGeneratedProjects } from './generate-projects';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ALTERNATE_ICON_NAMES = APP_ICON_IDS.slice(1).map(getNativeIconName);

const projects = setUpGeneratedProjects();

async function readApplication() {
  const manifestPath = projects.getPath('android/app/src/main/AndroidManifest.xml');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

function isLauncherEntry(component) {
  return JSON.stringify(component['intent-filter'] ?? []).includes('category.LAUNCHER');
}

describe('Android', () => {
  test('each of the ten icons has a launcher alias of MainActivity', async () => {
    const aliases = (await readApplication())['activity-alias'].filter(isLauncherEntry);

    expect(aliases.map(({ $ }) => [$['android:name'], $['android:targetActivity']])).toEqual(
      APP_ICON_IDS.map((iconId) => [`.${getNativeIconName(iconId)}`, '.MainActivity']),
    );
  });

  test('the Ember alias is the only enabled launcher entry', async () => {
    const application = await readApplication();

    const entries = [...application.activity, ...application['activity-alias']].filter(
      (component) => isLauncherEntry(component) && component.$['android:enabled'] !== 'false',
    );

    expect(entries.map(({ $ }) => $['android:name'])).toEqual(['.AppIconEmber']);
  });

  test('MainActivity stays enabled and handles the URL scheme', async () => {
    const { activity } = await readApplication();
    const mainActivity = activity.find(({ $ }) => $['android:name'] === '.MainActivity');

    expect(mainActivity.$['android:enabled']).toBeUndefined();
    expect(mainActivity['intent-filter'].flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'emberlog' },
    });
  });

  test('each alias has an adaptive icon whose three layers and fallback exist', async () => {
    const bitmapNames = readdirSync(projects.getPath(`${RESOURCE_DIRECTORY}/mipmap-xxxhdpi`)).map(
      (fileName) => fileName.split('.')[0],
    );

    for (const { $ } of (await readApplication())['activity-alias']) {
      const name = $['android:icon'].replace('@mipmap/', '');
      const xml = projects.readText(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`);
      const layerNames = [...xml.matchAll(/@mipmap\/(\w+)/g)].map((match) => match[1]);

      expect(layerNames).toHaveLength(3);
      expect(bitmapNames).toEqual(expect.arrayContaining([name, ...layerNames]));
    }
  });
});

describe('iOS', () => {
  test('both configurations of the app target list the nine alternate icons', () => {
    const project = projects.readText('ios/Emberlog.xcodeproj/project.pbxproj');

    const values = [...project.matchAll(/ALTERNATE_APPICON_NAMES = "(.*)";/g)];

    expect(values.map((match) => match[1].split(' '))).toEqual([
      ALTERNATE_ICON_NAMES,
      ALTERNATE_ICON_NAMES,
    ]);
  });

  test.each(ALTERNATE_ICON_NAMES)('%s is 1024 pixels square with no alpha', async (name) => {
    const directory = `ios/Emberlog/Images.xcassets/${name}.appiconset`;
    const [{ filename }] = JSON.parse(projects.readText(`${directory}/Contents.json`)).images;

    expect(await sharp(projects.getPath(`${directory}/${filename}`)).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});
