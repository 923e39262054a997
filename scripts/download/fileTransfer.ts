import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ReadableStream } from 'node:stream/web';

import { fetchResponse } from './http';

export interface RemoteFile {
  url: string;
  /** In bytes. */
  size?: number;
  md5?: string;
}

/** Has writePartial create a temporary file, which replaces filePath only if it succeeds. */
async function replaceFile(filePath: string, writePartial: (partialPath: string) => Promise<void>): Promise<void> {
  const partialPath = `${filePath}.part`;
  await mkdir(path.dirname(filePath), { recursive: true });

  try {
    await writePartial(partialPath);
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

async function computeFileMd5(filePath: string): Promise<string> {
  const hash = createHash('md5');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);

  return hash.digest('hex');
}

/** An identical file keeps its modification time, so that the park data built from it stays up to date. */
export async function writeFileIfChanged(filePath: string, content: Buffer): Promise<void> {
  if (existsSync(filePath) && content.equals(await readFile(filePath))) return;

  await replaceFile(filePath, (partialPath) => writeFile(partialPath, content));
}

/** Downloads and verifies a file, unless filePath already has its checksum. */
export async function downloadFile(
  { url, size, md5 }: RemoteFile,
  filePath: string,
  reportProgress: (fraction: number) => void,
): Promise<void> {
  const expectedMd5 = md5?.toLowerCase();
  if (expectedMd5 && existsSync(filePath) && (await computeFileMd5(filePath)) === expectedMd5) return;

  const response = await fetchResponse(url);
  const totalByteCount = size ?? Number(response.headers.get('content-length'));
  let receivedByteCount = 0;

  async function* receiveChunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of response.body as ReadableStream<Uint8Array>) {
      receivedByteCount += chunk.length;
      if (totalByteCount > 0) reportProgress(Math.min(1, receivedByteCount / totalByteCount));
      yield chunk;
    }
  }

  await replaceFile(filePath, async (partialPath) => {
    await writeFile(partialPath, receiveChunks());
    if (size && receivedByteCount !== size) throw new Error(`received ${receivedByteCount} bytes, expected ${size}`);

    const actualMd5 = expectedMd5 && (await computeFileMd5(partialPath));
    if (actualMd5 !== expectedMd5) throw new Error(`MD5 checksum is ${actualMd5}, expected ${expectedMd5}`);
  });
}
