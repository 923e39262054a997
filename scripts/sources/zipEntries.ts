import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import { formatISO } from 'date-fns/formatISO';
import { openPromise } from 'yauzl';

export interface ZipEntry {
  name: string;
  /** The entry's modification date, in ISO format. */
  date: string;
  content: Buffer;
}

/** Yields the selected entries one at a time. The others are never read or inflated. */
export async function* readZipEntries(
  archivePath: string,
  isSelected: (entryName: string) => boolean,
): AsyncGenerator<ZipEntry> {
  const archive = await openPromise(archivePath);

  for await (const entry of archive.eachEntry()) {
    if (!isSelected(entry.fileName)) continue;

    const content = await buffer(await archive.openReadStreamPromise(entry));
    if (crc32(content) !== entry.crc32) throw new Error(`entry ${entry.fileName} fails its CRC-32 check`);

    yield { name: entry.fileName, date: formatISO(entry.getLastModDate(), { representation: 'date' }), content };
  }
}
