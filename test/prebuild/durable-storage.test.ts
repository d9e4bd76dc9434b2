import { setUpGeneratedProjects } from './generate-projects';

const projects = setUpGeneratedProjects();

test('the Android database limit is raised to 512 MB', () => {
  expect(projects.readText('android/gradle.properties')).toContain(
    'AsyncStorage_db_size_in_MB=512',
  );
});

test('iOS device backups include AsyncStorage', () => {
  expect(projects.readText('ios/Emberlog/Info.plist')).toMatch(
    /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
  );
});
