import { Directory, File, Paths } from 'expo-file-system';

import type { ParkFiles } from '@/services/parkData';

/** Reads the directory that plugins/withParkData.ts adds to the app bundle. */
export function createBundledParkFiles(): ParkFiles {
  const directory = new Directory(Paths.bundle, 'park');
  const rootUri = directory.uri.replace(/\/$/, '');

  return {
    readText: (path) => new File(directory, path).text(),
    readBytes: (path) => new File(directory, path).bytes(),
    getUri: (path) => `${rootUri}/${path}`,
  };
}
