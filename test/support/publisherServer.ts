import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { PublisherUrls } from '@/scripts/download/publishers';
import { SOURCE_PATHS } from '@/scripts/sources/sourcePaths';

import { createSourceFiles, encodeZip, OSM_EXTRACT_PATH } from './sourceFiles';

export type Responder = (response: ServerResponse, url: URL) => void;

export const PUBLISHED_FILES = createSourceFiles();

/** For each 100 km square, a sheet on the map and one off it. */
const SHEET_NAMES = { SK: ['SK18', 'SK99'], SJ: ['SJ97', 'SJ00'], SE: ['SE00', 'SE99'], SD: ['SD90', 'SD09'] };

const OS_FILES = [
  {
    product: 'Terrain50',
    area: 'GB',
    format: 'ASCII Grid and GML (Grid)',
    content: PUBLISHED_FILES[SOURCE_PATHS.terrain],
  },
  { product: 'OpenNames', area: 'GB', format: 'CSV', content: PUBLISHED_FILES[SOURCE_PATHS.openNames] },
  { product: 'CodePointOpen', area: 'GB', format: 'CSV', content: PUBLISHED_FILES[SOURCE_PATHS.codePoint] },
  ...Object.entries(SHEET_NAMES).flatMap(([area, names]) =>
    ['Backdrop', 'Full Colour'].map((subformat) => {
      const content = encodeZip(Object.fromEntries(names.map((name) => [`data/${name}.tif`, subformat])));

      return { product: 'VectorMapDistrict', area, format: 'GeoTIFF', subformat, content };
    }),
  ),
];

const computeMd5 = (content: string | Uint8Array) => createHash('md5').update(content).digest('hex');

function createRedirect(location: string): Responder {
  return (response) => response.writeHead(302, { location }).end();
}

/** A stand-in for the publishers on 127.0.0.1. It follows their documentation, and has not been compared with them. */
export class PublisherServer {
  private readonly requestedPaths: string[] = [];
  private readonly responders = new Map<string, Responder>();
  private readonly overrides = new Map<string, Responder[]>();
  private origin = '';

  private readonly server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', this.origin);
    const routePath = url.pathname.replace(/^\/geofabrik\/[a-z-]+-(?=latest|\d)/, '/geofabrik/county-');
    const respond = this.overrides.get(url.pathname)?.shift() ?? this.responders.get(routePath);
    this.requestedPaths.push(url.pathname);

    if (respond) respond(response, url);
    else response.writeHead(404).end();
  });

  async startServer(): Promise<PublisherUrls> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;

    this.addOrdnanceSurvey();
    this.responders.set('/geofabrik/county-latest.osm.pbf', (response, url) =>
      createRedirect(url.pathname.replace('latest', '260301'))(response, url),
    );
    this.addFile('/geofabrik/county-260301.osm.pbf', PUBLISHED_FILES[OSM_EXTRACT_PATH]);
    this.addFile(
      '/geofabrik/county-260301.osm.pbf.md5',
      `${computeMd5(PUBLISHED_FILES[OSM_EXTRACT_PATH])}  a.osm.pbf\n`,
    );
    this.addFile('/parks/query', PUBLISHED_FILES[SOURCE_PATHS.parkBoundary]);
    this.addFile('/access/query', PUBLISHED_FILES[SOURCE_PATHS.accessLand]);

    return {
      ordnanceSurvey: `${this.origin}/os`,
      geofabrik: `${this.origin}/geofabrik`,
      nationalParks: `${this.origin}/parks`,
      accessLand: `${this.origin}/access`,
    };
  }

  async stopServer(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** The next requests for urlPath get these responses, in order. */
  overrideResponses(urlPath: string, responders: Responder[]): void {
    this.overrides.set(urlPath, responders);
  }

  countRequests(urlPath: string): number {
    return this.requestedPaths.filter((requestedPath) => requestedPath === urlPath).length;
  }

  private addFile(urlPath: string, content: string | Uint8Array): void {
    this.responders.set(urlPath, (response) => response.end(content));
  }

  /** A product's listing links to a redirect, which leads to /files/PRODUCT or, for a sheet archive, /files/MD5. */
  private addOrdnanceSurvey(): void {
    const entries = OS_FILES.map(({ content, ...entry }) => {
      const md5 = computeMd5(content);
      const filePath = `/files/${entry.area === 'GB' ? entry.product : md5}`;
      this.addFile(filePath, content);
      this.responders.set(`/redirect${filePath}`, createRedirect(filePath));

      return { ...entry, url: `${this.origin}/redirect${filePath}`, size: content.length, md5 };
    });

    for (const { product } of entries) {
      this.responders.set(`/os/${product}/downloads`, (response, { searchParams }) => {
        const matches = entries.filter(
          (entry) =>
            entry.product === product &&
            entry.area === searchParams.get('area') &&
            entry.format === searchParams.get('format'),
        );
        response.end(JSON.stringify(matches));
      });
    }
  }
}
