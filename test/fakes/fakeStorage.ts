import type { KeyValueStorage } from '@/services/keyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** Counts attempted writes and removals. */
  writeCount = 0;
  shouldFailWrite: (key: string, writeIndex: number) => boolean = () => false;
  shouldFailRead: (key: string) => boolean = () => false;

  constructor(items: Iterable<[string, string]> = []) {
    this.items = new Map(items);
  }

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailRead(key)) throw new Error(`Injected read failure for key ${key}`);

    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.checkWrite(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.checkWrite(key);
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  /** What a relaunch would find if the app were killed now. */
  createSnapshot(): FakeStorage {
    return new FakeStorage(this.items);
  }

  private checkWrite(key: string): void {
    if (this.shouldFailWrite(key, this.writeCount++)) throw new Error(`Injected write failure for key ${key}`);
  }
}
