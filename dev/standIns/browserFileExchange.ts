import type { IncomingFile, OutgoingFile } from '@/services/fileExchange';
import { FakeFileExchange } from '@/test/fakes/fakeFileExchange';

/** Picks with the browser's file chooser, and shares by downloading. */
export class BrowserFileExchange extends FakeFileExchange {
  override pickFile(): Promise<IncomingFile | null> {
    const input = Object.assign(document.createElement('input'), { type: 'file' });

    return new Promise((resolve) => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  }

  override async shareFile({ name, text }: OutgoingFile): Promise<void> {
    const href = URL.createObjectURL(new Blob([text]));

    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  }
}
