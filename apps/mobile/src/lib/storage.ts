/** Versioned JSON values in async storage. Every stored key is read and written through here. */
import type { PersistOptions } from "zustand/middleware";

/** The part of async storage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

const BACKUP_INFIX = ":backup:";

type Version = number | string;

export interface StoredFormat<Value> {
  key: string;
  version: Version;
  /** The result of a read when nothing readable is stored. */
  defaultValue: Value;
  /** By older version: converts a value of that version to the current one. */
  migrations?: Record<Version, (value: never) => Value>;
  /**
   * For a value that exists nowhere else. When it is corrupt or has an unknown version, it is
   * moved to `<key>:backup:<timestamp>`. Without this flag it is removed.
   */
  isIrreplaceable?: boolean;
}

interface Envelope {
  version: Version;
  value: unknown;
}

/** The first release also stored bare arrays, and zustand's `{ version, state }`. */
function parseEnvelope(json: string): Envelope {
  const parsed = JSON.parse(json) as Envelope | { version: Version; state: unknown } | unknown[];
  if (Array.isArray(parsed)) return { version: 0, value: parsed };
  return "state" in parsed ? { version: parsed.version, value: parsed.state } : parsed;
}

/** Throws when `json` is corrupt, or when `format` has no migration for its version. */
function decodeValue<Value>(json: string, format: StoredFormat<Value>): Value {
  const { version, value } = parseEnvelope(json);
  if (version === format.version) return value as Value;
  const migrateValue = format.migrations?.[version];
  if (!migrateValue) throw new Error(`No migration from version ${version} to ${format.version}`);
  return migrateValue(value as never);
}

export type StorageArea = ReturnType<typeof createStorageArea>;

/** The values under one key prefix. Writes stop when `signal` aborts, so none follows a clear. */
export function createStorageArea(storage: KeyValueStorage, prefix = "", signal?: AbortSignal) {
  /** The keys of irreplaceable values that could be neither read nor backed up. */
  const lockedKeys = new Set<string>();

  async function readOrDiscardValue<Value>(format: StoredFormat<Value>): Promise<Value> {
    const json = await storage.getItem(prefix + format.key);
    if (json === null) return format.defaultValue;
    try {
      return decodeValue(json, format);
    } catch (error) {
      if (format.isIrreplaceable) {
        const backupKey = `${format.key}${BACKUP_INFIX}${Date.now()}`;
        await storage.setItem(prefix + backupKey, json);
        console.warn(`Moved the unreadable value of "${format.key}" to "${backupKey}"`, error);
      }
      await removeKeys([format.key]);
      return format.defaultValue;
    }
  }

  /** Resolves to the stored value in its current version, or to the default. Never rejects. */
  async function readValue<Value>(format: StoredFormat<Value>): Promise<Value> {
    try {
      return await readOrDiscardValue(format);
    } catch (error) {
      if (format.isIrreplaceable) lockedKeys.add(format.key);
      console.warn(`Failed to read "${format.key}" from storage`, error);
      return format.defaultValue;
    }
  }

  /** Never rejects: after a failed write, such as on a full disk, the app works from memory. */
  async function writeValue<Value>({ key, version }: StoredFormat<Value>, value: Value) {
    if (signal?.aborted || lockedKeys.has(key)) return;
    try {
      await storage.setItem(prefix + key, JSON.stringify({ version, value }));
    } catch (error) {
      console.warn(`Failed to write "${key}" to storage`, error);
    }
  }

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Resolves to the stored text of each backup, by key. Never rejects. */
  async function readBackups(): Promise<Record<string, string>> {
    const backups: Record<string, string> = {};
    try {
      for (const key of await listKeys()) {
        if (key.includes(BACKUP_INFIX)) backups[key] = (await storage.getItem(prefix + key)) ?? "";
      }
    } catch (error) {
      console.warn("Failed to read the backups from storage", error);
    }
    return backups;
  }

  async function removeKeys(keys: string[]) {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
  }

  async function removeAllKeys() {
    await removeKeys(await listKeys());
  }

  return { readValue, writeValue, readBackups, listKeys, removeKeys, removeAllKeys };
}

/** Options for zustand's `persist` middleware that keep the store's state in `format`. */
export function createPersistOptions<State>(
  storage: KeyValueStorage,
  format: StoredFormat<State>,
): PersistOptions<State> {
  const area = createStorageArea(storage);
  return {
    name: format.key,
    storage: {
      getItem: async () => ({ state: await area.readValue(format) }),
      setItem: (_name, { state }) => area.writeValue(format, state),
      removeItem: () => area.removeKeys([format.key]),
    },
  };
}
