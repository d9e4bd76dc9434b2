import { readModuleFile } from './module-files';

test('a release build keeps the class names that Expo derives error codes from', () => {
  const buildScript = readModuleFile('emberlog-cloud/android/build.gradle');
  const [, rulesFileName] = /consumerProguardFiles '(.+)'/.exec(buildScript);

  expect(readModuleFile(`emberlog-cloud/android/${rulesFileName}`)).toContain(
    '-keepnames class * extends expo.modules.kotlin.exception.CodedException',
  );
});
