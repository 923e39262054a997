import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { ParkFiles } from '@/services/parkData';

import { createDirectoryParkFiles } from './directoryParkFiles';

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only tests for the process.
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

/**
 * Creates the directory in which one build writes its outputs, and removes those of interrupted builds. It is a
 * sibling of outputDirectory, because a rename cannot cross file systems.
 */
export async function createStagingDirectory(outputDirectory: string): Promise<string> {
  const parentDirectory = path.dirname(outputDirectory);
  const prefix = `.${path.basename(outputDirectory)}-staging-`;
  await mkdir(parentDirectory, { recursive: true });

  for (const name of await readdir(parentDirectory)) {
    const isAbandoned = name.startsWith(prefix) && !isProcessRunning(parseInt(name.slice(prefix.length), 10));
    if (isAbandoned) await rm(path.join(parentDirectory, name), { recursive: true, force: true });
  }

  return mkdtemp(path.join(parentDirectory, `${prefix}${process.pid}-`));
}

/** The park data as it will be once published: a staged file where there is one, else the current file. */
export function createStagedParkFiles(stagingDirectory: string, outputDirectory: string): ParkFiles {
  const selectFiles = (filePath: string) =>
    createDirectoryParkFiles(existsSync(path.join(stagingDirectory, filePath)) ? stagingDirectory : outputDirectory);

  return {
    readText: (filePath) => selectFiles(filePath).readText(filePath),
    readBytes: (filePath) => selectFiles(filePath).readBytes(filePath),
    getUri: (filePath) => selectFiles(filePath).getUri(filePath),
  };
}
