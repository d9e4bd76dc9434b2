import { readFile } from 'node:fs/promises';

import { getButton } from './preview';

/** Taps Export in Settings and resolves to the downloaded zip. */
export async function exportZip(page) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export').tap();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Taps Import in Settings and picks a file that holds `bytes`. */
export async function importZip(page, bytes) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').tap();
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
}
