import type { RemoteFile } from './fileTransfer';
import { fetchResponse } from './http';

/**
 * The "latest" name may redirect to a dated file. The checksum is taken from beside that file, because the one beside
 * "latest" can describe another day's extract.
 */
export async function findCountyExtract(directoryUrl: string, county: string): Promise<RemoteFile> {
  const { url } = await fetchResponse(`${directoryUrl}/${county}-latest.osm.pbf`, 'HEAD');
  const checksumLine = await (await fetchResponse(`${url}.md5`)).text();
  const md5 = /^[\da-f]{32}\b/i.exec(checksumLine)?.[0];

  if (!md5) throw new Error(`${url}.md5 holds no MD5 checksum`);
  return { url, md5 };
}
