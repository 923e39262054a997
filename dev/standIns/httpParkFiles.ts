import type { ParkFiles } from '@/services/parkData';

/** Reads built park data that the dev server serves under rootUrl. */
export function createHttpParkFiles(rootUrl: string): ParkFiles {
  const getUri = (path: string) => `${rootUrl}/${path}`;

  async function fetchFile(path: string): Promise<Response> {
    const response = await fetch(getUri(path));

    // The dev server answers a request for a missing file with its HTML page and status 200.
    const isHtml = response.headers.get('content-type')?.startsWith('text/html');
    if (!response.ok || isHtml) throw new Error(`The park data has no file ${getUri(path)}`);

    return response;
  }

  return {
    getUri,
    readText: async (path) => (await fetchFile(path)).text(),
    readBytes: async (path) => new Uint8Array(await (await fetchFile(path)).arrayBuffer()),
  };
}
