import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const COPIED_PATHS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'modules',
  'plugins',
  'src',
];

/** Runs `expo prebuild` on a temporary copy of the project, before the calling file's tests. */
export function setUpGeneratedProjects() {
  let outputDirectory;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'emberlog-prebuild-'));
    for (const copiedPath of COPIED_PATHS) {
      cpSync(path.join(PROJECT_DIRECTORY, copiedPath), getPath(copiedPath), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), getPath('node_modules'));
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
  }, 300_000);

  afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

  function getPath(relativePath) {
    return path.join(outputDirectory, relativePath);
  }

  return { getPath, readText: (relativePath) => readFileSync(getPath(relativePath), 'utf8') };
}
