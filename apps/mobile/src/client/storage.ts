/** The part of async storage that the client uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

const FORMAT_VERSION = 1;

export type StorageArea = ReturnType<typeof createStorageArea>;

/** JSON values under one key prefix. Writes stop when `signal` aborts, so none follows a clear. */
export function createStorageArea(storage: KeyValueStorage, prefix: string, signal: AbortSignal) {
  async function read<Value>(key: string): Promise<Value | undefined> {
    const json = await storage.getItem(prefix + key);
    return json === null ? undefined : (JSON.parse(json) as { value: Value }).value;
  }

  async function write(key: string, value: unknown) {
    if (signal.aborted) return;
    await storage.setItem(prefix + key, JSON.stringify({ version: FORMAT_VERSION, value }));
  }

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function remove(keys: string[]) {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
  }

  async function clear() {
    await remove(await listKeys());
  }

  return { read, write, listKeys, remove, clear };
}
