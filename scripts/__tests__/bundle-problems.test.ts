import { RECIPE_TEMPLATES } from '@dev/sample-data/recipe-templates';

import { findBundleProblems } from '../bundle-problems';

const modulePaths = [
  '/index.ts',
  '/node_modules/expo/build/Expo.fx.js',
  '/node_modules/expo/build/winter/runtime.native.js',
  '/node_modules/react-native-reanimated/src/initializers.native.ts',
  '/node_modules/react-native-worklets/src/initializers/initializers.native.ts',
];
const bundle = { bytecode: Buffer.from('Texas brisket'), modulePaths };

test('a release bundle has no problem', () => {
  expect(findBundleProblems(bundle)).toEqual([]);
});

test.each(['/dev/fakes/notifier.ts', '/test/builders.ts', '/src/domain/__tests__/helpers.ts'])(
  '%s is reported',
  (modulePath) => {
    const problems = findBundleProblems({ ...bundle, modulePaths: [...modulePaths, modulePath] });

    expect(problems).toEqual([`contains the development module ${modulePath}`]);
  },
);

test.each(['utf8', 'utf16le'])('a sample text in %s is reported', (encoding) => {
  const [text] = RECIPE_TEMPLATES[0].steps;

  const problems = findBundleProblems({ ...bundle, bytecode: Buffer.from(text, encoding) });

  expect(problems).toEqual([`contains the sample text "${text}"`]);
});

test('a missing start-up module is reported', () => {
  const problems = findBundleProblems({ ...bundle, modulePaths: modulePaths.slice(0, -1) });

  expect(problems).toEqual([expect.stringContaining('react-native-worklets')]);
});
