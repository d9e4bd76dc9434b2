import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

export const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

const platformFilesSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({ fileMetadata: z.record(z.string(), platformFilesSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface PhoneBundle {
  bytecode: Buffer;
  /** Each starts with a slash, which stands for the project's root. */
  modulePaths: string[];
}

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function findBundlePath(exportDirectory: string, platform: Platform): string {
  const metadata = metadataSchema.parse(readJsonFile(path.join(exportDirectory, 'metadata.json')));
  const files = metadata.fileMetadata[platform];
  if (files === undefined) throw new Error(`${exportDirectory} has no bundle for ${platform}`);
  return path.join(exportDirectory, files.bundle);
}

/** Reads the output of `expo export --source-maps`. */
export function readPhoneBundle(exportDirectory: string, platform: Platform): PhoneBundle {
  const bundlePath = findBundlePath(exportDirectory, platform);
  return {
    bytecode: readFileSync(bundlePath),
    modulePaths: sourceMapSchema.parse(readJsonFile(`${bundlePath}.map`)).sources,
  };
}
