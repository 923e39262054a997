import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ParkFiles } from '@/services/parkData';

/** Reads built park data from a directory, in Node. */
export function createDirectoryParkFiles(directory: string): ParkFiles {
  return {
    readText: (filePath) => readFile(path.join(directory, filePath), 'utf8'),
    // The copy starts at offset 0 of its buffer, as typed-array views require; a Buffer may not.
    readBytes: async (filePath) => new Uint8Array(await readFile(path.join(directory, filePath))),
    getUri: (filePath) => `${pathToFileURL(directory).href}/${filePath}`,
  };
}
