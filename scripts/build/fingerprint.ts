import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { PROJECT_DIRECTORY } from './projectPaths';

const FINGERPRINT_LENGTH = 16;

/** A short hash of any JSON value. */
export function hashValue(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, FINGERPRINT_LENGTH);
}

/** A hash of the versions of the installed packages. */
export async function hashPackages(): Promise<string> {
  return hashValue(await readFile(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'));
}

/**
 * A hash of the entry modules and the project modules that they import.
 * It is taken from a minified bundle, so a change to comments, types or formatting does not alter it.
 */
export async function hashCode(entryPaths: string[]): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: entryPaths,
    bundle: true,
    packages: 'external',
    platform: 'node',
    minifyWhitespace: true,
    logLevel: 'silent',
    // esbuild requires outdir for several entry points, though it writes nothing.
    outdir: 'generated',
    write: false,
  });

  return hashValue(outputFiles.map((file) => file.text));
}
