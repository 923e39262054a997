import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createTaskQueue } from '@/services/taskQueue';

import { decodeRecord, encodeRecord, type DecodeErrorCode, type RecordType } from './recordType';

export const WRITE_RETRY_DELAY_MS = 5000;
export const QUARANTINE_KEY_PREFIX = 'unreadable/';

export interface UnreadableRecord {
  label: string;
  errorCode: DecodeErrorCode | 'readFailed';
}

interface StorageStatus {
  hasFailedWrites: boolean;
  unreadableRecords: UnreadableRecord[];
  dismissUnreadableRecords(): void;
}

/** Versioned records. Operations run one at a time in call order, and only listKeys can reject. */
export interface RecordStorage {
  status: StoreApi<StorageStatus>;
  /** null when the key is absent or unreadable. An unreadable value is reported, and is never overwritten. */
  readRecord<Value>(type: RecordType<Value>): Promise<Value | null>;
  /** Resolves to false when the write failed. It is then retried, and reads return its value meanwhile. */
  writeRecord<Value>(type: RecordType<Value>, value: Value): Promise<boolean>;
  removeRecord(key: string): Promise<boolean>;
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves to true when every write requested so far is stored. */
  flushWrites(): Promise<boolean>;
}

export function createRecordStorage(storage: KeyValueStorage, clock: Clock): RecordStorage {
  const status = createStore<StorageStatus>((set) => ({
    hasFailedWrites: false,
    unreadableRecords: [],
    dismissUnreadableRecords: () => set({ unreadableRecords: [] }),
  }));
  /** The latest text of each key whose write failed; null for a removal. */
  const failedWrites = new Map<string, string | null>();
  /** Keys whose stored value is unreadable and has not been moved to a quarantine key yet. */
  const protectedKeys = new Set<string>();
  const enqueueOperation = createTaskQueue();
  let cancelRetry: (() => void) | null = null;

  async function quarantineValue(key: string): Promise<void> {
    const text = await storage.getItem(key);
    if (text !== null) await storage.setItem(`${QUARANTINE_KEY_PREFIX}${key}/${clock.getTimeMs()}`, text);
    protectedKeys.delete(key);
  }

  async function storeText(key: string, text: string | null): Promise<boolean> {
    try {
      if (protectedKeys.has(key)) await quarantineValue(key);
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      failedWrites.delete(key);
    } catch {
      failedWrites.set(key, text);
    }

    updateRetryState();
    return !failedWrites.has(key);
  }

  function updateRetryState(): void {
    const hasFailedWrites = failedWrites.size > 0;
    if (hasFailedWrites !== status.getState().hasFailedWrites) status.setState({ hasFailedWrites });

    if (hasFailedWrites) cancelRetry ??= clock.scheduleTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
    else stopRetryTimer();
  }

  function stopRetryTimer(): void {
    cancelRetry?.();
    cancelRetry = null;
  }

  function flushWrites(): Promise<boolean> {
    return enqueueOperation(async () => {
      stopRetryTimer();
      for (const [key, text] of [...failedWrites]) await storeText(key, text);

      return failedWrites.size === 0;
    });
  }

  function reportUnreadableRecord({ key, label }: RecordType<unknown>, errorCode: UnreadableRecord['errorCode']): void {
    protectedKeys.add(key);
    status.setState(({ unreadableRecords }) => ({ unreadableRecords: [...unreadableRecords, { label, errorCode }] }));
  }

  async function readValue<Value>(type: RecordType<Value>): Promise<Value | null> {
    let text = failedWrites.get(type.key);
    try {
      if (text === undefined) text = await storage.getItem(type.key);
    } catch {
      reportUnreadableRecord(type, 'readFailed');
      return null;
    }
    if (text === null) return null;

    const result = decodeRecord(type.schema, text);
    if (result.ok) return result.value;

    reportUnreadableRecord(type, result.errorCode);
    // Removal quarantines a corrupt value, so it is reported once. A newer one stays for the version that can read it.
    if (result.errorCode === 'corrupt') await storeText(type.key, null);
    return null;
  }

  async function findKeys(prefix: string): Promise<string[]> {
    const keys = new Set([...(await storage.getAllKeys()), ...failedWrites.keys()]);

    return [...keys].filter((key) => key.startsWith(prefix) && failedWrites.get(key) !== null);
  }

  return {
    status,
    readRecord: (type) => enqueueOperation(() => readValue(type)),
    writeRecord(type, value) {
      const text = encodeRecord(value);
      return enqueueOperation(() => storeText(type.key, text));
    },
    removeRecord: (key) => enqueueOperation(() => storeText(key, null)),
    listKeys: (prefix) => enqueueOperation(() => findKeys(prefix)),
    flushWrites,
  };
}
