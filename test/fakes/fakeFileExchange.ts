import type { FileExchange, IncomingFile, OutgoingFile } from '@/services/fileExchange';
import { createListenerSet } from '@/services/listenerSet';

export function createIncomingFile(name: string, text: string): IncomingFile {
  return { name, sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

export class FakeFileExchange implements FileExchange {
  /** What the picker returns; null is a cancellation. */
  pickedFile: IncomingFile | null = null;
  readonly sharedFiles: OutgoingFile[] = [];

  private readonly listeners = createListenerSet<IncomingFile>();

  readonly addOpenedFileListener = this.listeners.addListener;
  /** Opens a file as Files or Mail would. */
  readonly openFile = this.listeners.emitEvent;

  async pickFile(): Promise<IncomingFile | null> {
    return this.pickedFile;
  }

  async shareFile(file: OutgoingFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
