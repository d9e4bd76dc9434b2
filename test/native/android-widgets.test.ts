import { MARK_PATH } from '@presentation/components/art/mark-path';
import { buildCook } from '@test/builders';
import { buildTestSnapshot } from '@test/widget-fixtures';

import { listModuleFiles, readModuleFile } from './module-files';

const RESOURCE_DIRECTORY = 'emberlog-widgets/android/src/main/res';

function listCaptures(filePattern, capturePattern) {
  const source = listModuleFiles(filePattern).map(readModuleFile).join('\n');
  return [...new Set(Array.from(source.matchAll(capturePattern), ([, capture]) => capture))].sort();
}

test('every JSON key that the Kotlin code reads is in a snapshot', () => {
  const snapshots = ['in_progress', 'planned'].map((status) =>
    buildTestSnapshot([buildCook({ status, targetTempC: 95 })]),
  );
  const json = JSON.stringify(snapshots);

  const keys = listCaptures(/^emberlog-widgets\/.*\.kt$/, /\.get\w+\("(\w+)"\)/g);

  expect(keys).toContain('timerStartTime');
  expect(keys.filter((key) => !json.includes(`"${key}":`))).toEqual([]);
});

test('the layouts use only views that RemoteViews can inflate', () => {
  expect(listCaptures(/^emberlog-widgets\/.*\/layout\/.*\.xml$/, /<(\w+)/g)).toEqual([
    'Chronometer',
    'ImageView',
    'LinearLayout',
    'TextView',
  ]);
});

describe.each(['now_cooking', 'grill_stats'])('the %s widget', (name) => {
  const providerInfo = readModuleFile(`${RESOURCE_DIRECTORY}/xml/widget_${name}_info.xml`);

  test('is resizable', () => {
    expect(providerInfo).toContain('android:resizeMode="horizontal|vertical"');
  });

  test.each(['previewImage', 'previewLayout'])('has a %s for the picker', (attribute) => {
    expect(providerInfo).toContain(`android:${attribute}=`);
  });
});

test('the mark drawable matches MARK_PATH', () => {
  expect(readModuleFile(`${RESOURCE_DIRECTORY}/drawable/widget_mark.xml`)).toContain(MARK_PATH);
});
