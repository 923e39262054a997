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

    return assets ? createIncomingFile(new File(assets[0].uri), assets[0].name) : null;
  },

  async shareFile({ name, format, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);

    await shareAsync(file.uri, { UTI: TYPE_IDENTIFIERS[format] });
  },

  addOpenedFileListener(onFile) {
    function handleUrl(url: string | null): void {
      if (url?.startsWith('file:')) onFile(createIncomingFile(new File(url)));
    }

    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },
};

/** iOS gives the app a copy of each file. It is deleted once read, so that it does not end up in an iCloud backup. */
function createIncomingFile(copy: File, name = copy.name): IncomingFile {
  return { name, sizeBytes: copy.size, readText: () => copy.text().finally(() => copy.delete()) };
}
