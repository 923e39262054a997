import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createDirectorySources } from '@/scripts/build/realSources';
import { downloadSources, MAX_ATTEMPT_COUNT } from '@/scripts/download/downloadSources';
import type { PublisherUrls } from '@/scripts/download/publishers';
import { loadSources } from '@/scripts/sources/loadSources';
import { SOURCE_PATHS } from '@/scripts/sources/sourcePaths';
import { PUBLISHED_FILES, PublisherServer, type Responder } from '@/test/support/publisherServer';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

const NAMES_URL_PATH = '/files/OpenNames';
const NAMES_CONTENT = Buffer.from(PUBLISHED_FILES[SOURCE_PATHS.openNames]);

function sendStatus(status: number): Responder {
  return (response) => response.writeHead(status).end();
}

function sendJson(body: unknown): Responder {
  return (response) => response.end(JSON.stringify(body));
}

const sendWrongBytes: Responder = (response) => response.end(Buffer.alloc(NAMES_CONTENT.length));
const sendTooFewBytes: Responder = (response) => response.end(NAMES_CONTENT.subarray(0, 10));
const dropConnection: Responder = (response) => response.write(NAMES_CONTENT.subarray(0, 10), () => response.destroy());
const repeatForEveryAttempt = (responder: Responder) => Array<Responder>(MAX_ATTEMPT_COUNT).fill(responder);

let server: PublisherServer;
let urls: PublisherUrls;
let directory: string;

beforeEach(async () => {
  server = new PublisherServer();
  urls = await server.startServer();
  directory = path.join(createTemporaryDirectory(), 'sources');
});

afterEach(() => server.stopServer());

async function runDownload({ hasRasterSheets = false } = {}) {
  const display = { reportProgress: jest.fn(), finishTask: jest.fn(), closeDisplay: jest.fn() };
  await downloadSources({ directory, urls, hasRasterSheets, retryDelayMs: 0, createDisplay: () => display });

  return display;
}

const readSourceFile = (relativePath: string) => readFileSync(path.join(directory, relativePath));

it('produces a directory that the build can read', async () => {
  await runDownload();

  expect(await loadSources(directory)).toMatchObject({ ways: [{ id: 1 }], postcodes: [{ code: 'S33 7ZA' }] });
});

it('downloads six county extracts', async () => {
  await runDownload();

  expect(readdirSync(path.join(directory, SOURCE_PATHS.osmDirectory))).toHaveLength(6);
});

it("reports a file's progress", async () => {
  expect((await runDownload()).reportProgress).toHaveBeenCalledWith(SOURCE_PATHS.terrain, 1);
});

it('joins the pages of a layer, past an empty one', async () => {
  const pages: Record<string, unknown> = {
    0: { features: ['a'], properties: { exceededTransferLimit: true } },
    500: { features: [], exceededTransferLimit: true },
    1000: { features: ['b'] },
  };
  const sendPage: Responder = (response, url) => sendJson(pages[url.searchParams.get('resultOffset')!])(response, url);
  server.overrideResponses('/access/query', [sendPage, sendPage, sendPage]);
  await runDownload();

  expect(JSON.parse(readSourceFile(SOURCE_PATHS.accessLand).toString()).features).toEqual(['a', 'b']);
});

describe('raster sheets', () => {
  it('extracts only those that cover the map', async () => {
    await runDownload({ hasRasterSheets: true });
    const fileNames = readdirSync(path.join(directory, SOURCE_PATHS.vectorMapDirectory));

    expect(fileNames.filter((name) => name.endsWith('.tif'))).toEqual(['SD90.tif', 'SE00.tif', 'SJ97.tif', 'SK18.tif']);
  });

  it('takes the full colour edition', async () => {
    await runDownload({ hasRasterSheets: true });

    expect(readSourceFile(`${SOURCE_PATHS.vectorMapDirectory}/SK18.tif`).toString()).toBe('Full Colour');
  });

  it('requests none when they are switched off', async () => {
    await runDownload({ hasRasterSheets: false });

    expect(server.countRequests('/os/VectorMapDistrict/downloads')).toBe(0);
  });
});

describe('failures', () => {
  it.each([
    ['a server error', sendStatus(503)],
    ['a rate limit', sendStatus(429)],
    ['a dropped connection', dropConnection],
    ['a short file', sendTooFewBytes],
    ['a wrong checksum', sendWrongBytes],
  ])('retries after %s', async (_, responder) => {
    server.overrideResponses(NAMES_URL_PATH, [responder]);
    await runDownload();

    expect(readSourceFile(SOURCE_PATHS.openNames)).toEqual(NAMES_CONTENT);
  });

  it('names the file when its last attempt fails', async () => {
    server.overrideResponses(NAMES_URL_PATH, repeatForEveryAttempt(sendWrongBytes));

    await expect(runDownload()).rejects.toThrow(`Download of ${SOURCE_PATHS.openNames} failed: MD5 checksum`);
  });

  it('does not retry a URL that does not exist', async () => {
    server.overrideResponses(NAMES_URL_PATH, [sendStatus(404)]);

    await expect(runDownload()).rejects.toThrow('HTTP 404');
    expect(server.countRequests(NAMES_URL_PATH)).toBe(1);
  });

  it('quotes an error that a layer returns with HTTP 200', async () => {
    server.overrideResponses('/parks/query', repeatForEveryAttempt(sendJson({ error: { message: 'Invalid URL' } })));

    await expect(runDownload()).rejects.toThrow('Invalid URL');
  });

  it('names a product that is no longer listed', async () => {
    server.overrideResponses('/os/OpenNames/downloads', repeatForEveryAttempt(sendJson([])));

    await expect(runDownload()).rejects.toThrow(/OpenNames.* lists no CSV file/);
  });
});

describe('after a failed first download', () => {
  beforeEach(async () => {
    server.overrideResponses(NAMES_URL_PATH, repeatForEveryAttempt(dropConnection));
    await expect(runDownload()).rejects.toThrow(SOURCE_PATHS.openNames);
  });

  it('leaves no source directory for the build to find', () => {
    expect(existsSync(directory)).toBe(false);
  });

  it('leaves nothing of the failed file', () => {
    expect(readdirSync(`${directory}.partial/os`)).toEqual(['codepo_gb.zip']);
  });

  it('resumes without fetching the finished files again', async () => {
    await runDownload();

    expect(server.countRequests('/files/CodePointOpen')).toBe(1);
  });
});

describe('a refresh', () => {
  beforeEach(() => runDownload({ hasRasterSheets: true }));

  it('leaves the park data up to date when nothing changed', async () => {
    const fingerprint = await createDirectorySources(directory).getFingerprint();
    await runDownload({ hasRasterSheets: true });

    expect(await createDirectorySources(directory).getFingerprint()).toBe(fingerprint);
  });

  it('keeps the previous file when its replacement fails', async () => {
    writeFileSync(path.join(directory, SOURCE_PATHS.openNames), 'previous release');
    server.overrideResponses(NAMES_URL_PATH, repeatForEveryAttempt(dropConnection));
    await expect(runDownload()).rejects.toThrow(SOURCE_PATHS.openNames);

    expect(readSourceFile(SOURCE_PATHS.openNames).toString()).toBe('previous release');
  });
});
