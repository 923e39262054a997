import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type FileContents = Record<string, string | Uint8Array>;

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })));

/** A directory holding files, keyed by relative path. It is removed after the test file's last test. */
export function createTemporaryDirectory(files: FileContents = {}): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'gritstone-'));
  directories.push(directory);

  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }

  return directory;
}

export function createTemporaryFile(content: string | Uint8Array): string {
  return path.join(createTemporaryDirectory({ file: content }), 'file');
}
