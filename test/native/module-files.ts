import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.join(__dirname, '..', '..', 'modules');

/** Returns the paths that match `pattern`, relative to `modules/` and without Gradle's output. */
export function listModuleFiles(pattern) {
  return readdirSync(MODULES_DIRECTORY, { recursive: true })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => pattern.test(filePath) && !filePath.includes('/android/build/'));
}

export function getModulePath(filePath) {
  return path.join(MODULES_DIRECTORY, filePath);
}

export function readModuleFile(filePath) {
  return readFileSync(getModulePath(filePath), 'utf8');
}
