import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import type { FileExchange, IncomingFile } from '@/services/fileExchange';

const TYPE_IDENTIFIERS = { gpx: 'com.topografix.gpx', json: 'public.json' };

export const expoFileExchange: FileExchange = {
  // Any type can be picked, because a file is judged by its content.
  async pickFile() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });

    return assets ? wrapFileCopy(new File(assets[0].uri), assets[0].name) : null;
  },

  async shareFile({ name, format, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);

    await shareAsync(file.uri, { UTI: TYPE_IDENTIFIERS[format] });
  },

  addOpenedFileListener(onFile) {
    function handleUrl(url: string | null): void {
      if (url?.startsWith('file:')) void moveToCache(new File(url)).then((copy) => onFile(wrapFileCopy(copy)));
    }

    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },
};

/** iOS copies an opened file to Documents/Inbox. One that is refused unread would stay there, and in iCloud backups. */
async function moveToCache(copy: File): Promise<File> {
  // After a failure, copy still refers to the inbox.
  await Promise.allSettled([copy.move(Paths.cache, { overwrite: true })]);

  return copy;
}

/** copy is the app's own, and is deleted once read. */
function wrapFileCopy(copy: File, name = copy.name): IncomingFile {
  return { name, sizeBytes: copy.size, readText: () => copy.text().finally(() => copy.delete()) };
}
