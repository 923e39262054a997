/** Read access to the built park data. Paths are relative to its root directory. */
export interface ParkFiles {
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Joins path to the root URI without encoding it, so that a tile template keeps its braces. */
  getUri(path: string): string;
}

/** One file of the park data, and its decoder. */
export type ParkDataset<Value> =
  | { fileName: string; encoding: 'text'; decode(text: string): Value }
  | { fileName: string; encoding: 'binary'; decode(bytes: Uint8Array): Value };

export interface ParkData {
  /** Reads a dataset on first use and caches it. A failed read is not cached. */
  loadDataset<Value>(dataset: ParkDataset<Value>): Promise<Value>;
  getUri(path: string): string;
}

export function defineJsonDataset<Value>(fileName: string): ParkDataset<Value> {
  return { fileName, encoding: 'text', decode: (text) => JSON.parse(text) as Value };
}

export function defineBinaryDataset<Value>(fileName: string, decode: (bytes: Uint8Array) => Value): ParkDataset<Value> {
  return { fileName, encoding: 'binary', decode };
}

export function createParkData(files: ParkFiles): ParkData {
  const cache = new Map<ParkDataset<unknown>, Promise<unknown>>();

  async function readDataset<Value>(dataset: ParkDataset<Value>): Promise<Value> {
    return dataset.encoding === 'text'
      ? dataset.decode(await files.readText(dataset.fileName))
      : dataset.decode(await files.readBytes(dataset.fileName));
  }

  function loadDataset<Value>(dataset: ParkDataset<Value>): Promise<Value> {
    const cachedRead = cache.get(dataset);
    if (cachedRead) return cachedRead as Promise<Value>;

    const read = readDataset(dataset);
    cache.set(dataset, read);
    read.catch(() => cache.delete(dataset));

    return read;
  }

  return { loadDataset, getUri: (path) => files.getUri(path) };
}
