import { readdir } from 'node:fs/promises';

/** The names in directory that start with one of prefixes, or all of them when there are no prefixes. */
export async function listFilesWithPrefix(directory: string, prefixes: string[]): Promise<string[]> {
  const fileNames = await readdir(directory);
  if (prefixes.length === 0) return fileNames;

  const matches = fileNames.filter((fileName) => prefixes.some((prefix) => fileName.startsWith(prefix)));
  if (matches.length === 0) throw new Error(`None of ${fileNames.join(', ')} starts with ${prefixes.join(' or ')}`);

  return matches;
}
