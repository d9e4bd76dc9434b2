import { setUpGeneratedProjects } from './generate-projects';

process.env.EAS_BUILD_IOS_BUILD_NUMBER = '42';

const projects = setUpGeneratedProjects();

function readPlistString(relativePath, key) {
  const pattern = new RegExp(`<key>${key}</key>\\s*<string>([^<]*)</string>`);
  return pattern.exec(projects.readText(relativePath))?.[1];
}

test("the app has EAS's build number", () => {
  expect(readPlistString('ios/Emberlog/Info.plist', 'CFBundleVersion')).toBe('42');
});

test("the widget extension's build settings have EAS's build number", () => {
  const configurations = projects
    .readText('ios/Emberlog.xcodeproj/project.pbxproj')
    .split('isa = XCBuildConfiguration;')
    .filter((text) => text.includes('INFOPLIST_FILE = ExpoWidgetsTarget/Info.plist'));

  expect(configurations).toEqual([
    expect.stringContaining('CURRENT_PROJECT_VERSION = "42"'),
    expect.stringContaining('CURRENT_PROJECT_VERSION = "42"'),
  ]);
});

test.each([
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('Info.plist has a text for %s', (key) => {
  expect(readPlistString('ios/Emberlog/Info.plist', key)).toMatch(/^Emberlog /);
});

test('an Xcode build writes a source map, which keeps debug information out of the bytecode', () => {
  expect(projects.readText('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
});
