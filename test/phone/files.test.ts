import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import type { IncomingFile } from '@/services/fileExchange';
import { createBundledParkFiles } from '@/services/phone/bundledParkFiles';
import { expoFileExchange } from '@/services/phone/expoFileExchange';
import { flushPromises } from '@/test/support/flushPromises';

// expo-file-system has an in-memory mock of its own, which jest-expo installs.
jest.mock('expo-document-picker');
jest.mock('expo-linking');
jest.mock('expo-sharing');

function createFile(directory: Directory, name: string, text: string): File {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);

  return file;
}

function mockPickedFile({ uri }: File): void {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Walk.gpx', lastModified: 0 }] });
}

beforeEach(() => jest.clearAllMocks());

describe('park files', () => {
  it('are read from the app bundle', async () => {
    createFile(new Directory(Paths.bundle, 'park'), 'walks.json', '[]');

    expect(await createBundledParkFiles().readText('walks.json')).toBe('[]');
  });

  it('have a file URI template that keeps its braces', () => {
    expect(createBundledParkFiles().getUri('tiles/{z}/{x}/{y}.webp')).toMatch(
      /^file:.*\/park\/tiles\/\{z\}\/\{x\}\/\{y\}\.webp$/,
    );
  });
});

describe('a picked file', () => {
  it('has its original name and its text', async () => {
    mockPickedFile(createFile(Paths.cache, '1234.gpx', '<gpx/>'));

    const file = await expoFileExchange.pickFile();

    expect([file?.name, file?.sizeBytes, await file?.readText()]).toEqual(['Walk.gpx', 6, '<gpx/>']);
  });

  it('leaves no copy once it is read', async () => {
    const copy = createFile(Paths.cache, '1234.gpx', '<gpx/>');
    mockPickedFile(copy);

    await (await expoFileExchange.pickFile())?.readText();

    expect(copy.exists).toBe(false);
  });

  it('is null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileExchange.pickFile()).toBeNull();
  });
});

describe('an opened file', () => {
  it('is delivered when it launched the app', async () => {
    const onFile = jest.fn();
    jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(createFile(Paths.document, 'Walk.gpx', '<gpx/>').uri);

    expoFileExchange.addOpenedFileListener(onFile);
    await flushPromises();

    expect(onFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Walk.gpx' }));
  });

  it('is delivered while the app runs, unlike a link', async () => {
    const onFile = jest.fn();
    expoFileExchange.addOpenedFileListener(onFile);
    const [, handleUrlEvent] = jest.mocked(Linking.addEventListener).mock.calls[0];

    handleUrlEvent({ url: 'com.example.gritstone://walk' });
    handleUrlEvent({ url: createFile(Paths.document, 'Walk.gpx', '<gpx/>').uri });
    await flushPromises();

    expect(onFile.mock.calls).toEqual([[expect.objectContaining({ name: 'Walk.gpx' })]]);
  });

  it('leaves the backed-up inbox even if it is never read', async () => {
    const { uri } = createFile(Paths.document, 'Inbox/Oversized.gpx', '<gpx/>');
    jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(uri);

    expoFileExchange.addOpenedFileListener(jest.fn());
    await flushPromises();

    expect(new File(uri).exists).toBe(false);
  });

  it('can be read after it has left the inbox', async () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(createFile(Paths.document, 'Inbox/Walk.gpx', '<gpx/>').uri);

    const file = await new Promise<IncomingFile>(expoFileExchange.addOpenedFileListener);

    expect(await file.readText()).toBe('<gpx/>');
  });
});

it('shares a GPX file with its type', async () => {
  await expoFileExchange.shareFile({ name: 'Ridge loop.gpx', format: 'gpx', text: '<gpx/>' });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(await new File(uri).text()).toBe('<gpx/>');
  expect(options).toEqual({ UTI: 'com.topografix.gpx' });
});
