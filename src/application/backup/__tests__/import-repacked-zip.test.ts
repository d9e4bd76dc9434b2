import { strFromU8, strToU8, zipSync } from 'fflate';

import { buildBackupFiles, buildBackupRecords } from '@test/backup-files';
import { createTestApplication, createTestServices } from '@test/test-services';

import { expectSameLogbook, importZip } from './backup-helpers';

const records = buildBackupRecords();
const files = buildBackupFiles(records);
const json = strFromU8(files['data.json']);
const mapPaths = (mapPath) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [mapPath(path), bytes]));

test.each([
  [
    'by macOS',
    {
      ...mapPaths((path) => `backup/${path}`),
      'backup/': new Uint8Array(),
      'backup/.DS_Store': strToU8('Bud1'),
      '__MACOSX/backup/._data.json': strToU8('metadata'),
    },
  ],
  ['with backslashes', mapPaths((path) => `My backup (1)/${path}`.replaceAll('/', '\\'))],
  ['two directories deep', mapPaths((path) => `Downloads/Grillbücher/${path}`)],
  ['with paths that start with ./', mapPaths((path) => `./${path}`)],
  ['in upper case', mapPaths((path) => path.toUpperCase())],
  ['with a byte order mark', { ...files, 'data.json': strToU8(`\uFEFF${json}`) }],
  ['with CRLF line ends', { ...files, 'data.json': strToU8(json.replaceAll('\n', '\r\n')) }],
])('a zip that was packed again %s imports', async (_title, repackedFiles) => {
  const application = await createTestApplication();

  await importZip(application, zipSync(repackedFiles));

  await expectSameLogbook(application.services, await createTestServices({ records }));
});
