export interface IncomingFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface OutgoingFile {
  /** A file name with its extension and no path separator. */
  name: string;
  format: 'gpx' | 'json';
  text: string;
}

export interface FileExchange {
  /** Shows the document picker. Resolves to null when it is cancelled. */
  pickFile(): Promise<IncomingFile | null>;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Receives files opened from another app, including one that launched this app. Returns the unsubscribe function. */
  addOpenedFileListener(onFile: (file: IncomingFile) => void): () => void;
}
