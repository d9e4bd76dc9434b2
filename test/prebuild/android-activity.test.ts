import { DARK_COLORS, LIGHT_COLORS } from '@presentation/theme/colors';

import { setUpGeneratedProjects } from './generate-projects';

const SOURCE_DIRECTORY = 'android/app/src/main';

const projects = setUpGeneratedProjects();

test('a recreated MainActivity marks its intent as handled before the listeners read it', () => {
  expect(projects.readText(`${SOURCE_DIRECTORY}/java/app/emberlog/MainActivity.kt`)).toMatch(
    /savedInstanceState != null.*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s,
  );
});

test("the app's theme sets the accent of native dialogs", () => {
  const [appTheme] = /<style name="AppTheme".*?<\/style>/s.exec(
    projects.readText(`${SOURCE_DIRECTORY}/res/values/styles.xml`),
  );

  expect(appTheme).toContain('<item name="colorAccent">@color/colorAccent</item>');
});

test.each([
  ['values', LIGHT_COLORS.primary],
  ['values-night', DARK_COLORS.primary],
])('the accent in %s is %s', (directory, color) => {
  expect(projects.readText(`${SOURCE_DIRECTORY}/res/${directory}/colors.xml`)).toContain(
    `<color name="colorAccent">${color}</color>`,
  );
});
