import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';

import { listSourceFiles } from '@/scripts/sources/sourcePaths';

import { hashCode, hashValue } from './fingerprint';
import { DOWNLOAD_DIRECTORY, SNAPSHOT_DIRECTORY } from './projectPaths';
import type { SourceProvider } from './types';

/** PARK_SOURCES_DIRECTORY if it is set, else the first of defaultDirectories that exists, else null. */
export function findSourceDirectory(
  configuredDirectory = process.env.PARK_SOURCES_DIRECTORY,
  defaultDirectories = [DOWNLOAD_DIRECTORY, SNAPSHOT_DIRECTORY],
): string | null {
  if (!configuredDirectory) return defaultDirectories.find((directory) => existsSync(directory)) ?? null;

  if (!existsSync(configuredDirectory)) {
    throw new Error(`PARK_SOURCES_DIRECTORY is ${configuredDirectory}, which does not exist.`);
  }
  return path.resolve(configuredDirectory);
}

export function createDirectorySources(directory: string): SourceProvider {
  async function describeFile(filePath: string) {
    const { size, mtimeMs } = await stat(filePath);

    return [path.relative(directory, filePath), size, mtimeMs];
  }

  async function getFingerprint(): Promise<string> {
    const files = await Promise.all((await listSourceFiles(directory)).map(describeFile));

    return hashValue([files, await hashCode(['scripts/sources/loadSources.ts'])]);
  }

  return {
    description: directory,
    isSample: false,
    getFingerprint,
    loadSources: async (reportProgress) =>
      (await import('@/scripts/sources/loadSources')).loadSources(directory, reportProgress),
  };
}
