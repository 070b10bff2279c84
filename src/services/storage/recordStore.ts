import { z } from 'zod';

import type { KeyValueStore } from '../../device/keyValueStore';
import { hashText } from '../../utils/hash';
import { createKeyedQueue } from '../../utils/keyedQueue';
import { parseJsonOrNull } from '../../utils/parseJson';

const FORMAT_VERSION = 1;
const shardSchema = z.object({ version: z.literal(FORMAT_VERSION), records: z.array(z.unknown()) });

type StoredRecord = { id: string };
type Shard<Item> = Map<string, Item>;

export type RecordStore<Item extends StoredRecord> = {
  /** Resolves to every valid record, in no particular order. */
  loadAll(): Promise<Item[]>;
  /** Inserts or replaces records by `id`. */
  putMany(records: Item[]): Promise<void>;
  removeMany(ids: string[]): Promise<void>;
  /** Whether this or an earlier launch set aside data that failed validation. */
  hasQuarantinedRecords(): Promise<boolean>;
};

type RecordStoreOptions<Item> = {
  keyValueStore: KeyValueStore;
  name: string;
  schema: z.ZodType<Item>;
  /**
   * The number of keys that the records are spread over, since Android reads at most about 2 MB
   * per key. It is part of the stored format: changing it requires a migration.
   */
  shardCount?: number;
};

/** Persists a collection. Calls run in order, and a rejected write changes nothing. */
export function createRecordStore<Item extends StoredRecord>({
  keyValueStore,
  name,
  schema,
  shardCount = 1,
}: RecordStoreOptions<Item>): RecordStore<Item> {
  const quarantinePrefix = `${name}/quarantine/`;
  const shardKeys = Array.from({ length: shardCount }, (_, index) => `${name}/shard/${index}`);
  const getShardKey = (id: string): string => `${name}/shard/${hashText(id) % shardCount}`;
  const enqueueByKey = createKeyedQueue();
  let loadedShards: Map<string, Shard<Item>> | null = null;

  async function readShards(): Promise<Map<string, Shard<Item>>> {
    const shards = new Map<string, Shard<Item>>();
    for (const [key, text] of await keyValueStore.multiGet(shardKeys)) {
      if (text === null) continue;
      const { shard, invalidTexts } = parseShard(text, schema);
      shards.set(key, shard);
      if (invalidTexts.length === 0) continue;
      await keyValueStore.multiSet(
        invalidTexts.map((invalidText) => [quarantinePrefix + hashText(invalidText), invalidText]),
      );
      await keyValueStore.setItem(key, serializeShard(shard));
    }
    return shards;
  }

  function enqueueOperation<Result>(
    operation: (shards: Map<string, Shard<Item>>) => Promise<Result>,
  ): Promise<Result> {
    return enqueueByKey(name, async () => operation((loadedShards ??= await readShards())));
  }

  /** A null record deletes its id. */
  function writeChanges(changes: [id: string, record: Item | null][]): Promise<void> {
    return enqueueOperation(async (shards) => {
      const changedShards = new Map<string, Shard<Item>>();
      for (const [id, record] of changes) {
        const key = getShardKey(id);
        const shard = changedShards.get(key) ?? new Map(shards.get(key));
        if (record) shard.set(id, record);
        else shard.delete(id);
        changedShards.set(key, shard);
      }
      if (changedShards.size === 0) return;
      await keyValueStore.multiSet(
        [...changedShards].map(([key, shard]) => [key, serializeShard(shard)]),
      );
      changedShards.forEach((shard, key) => shards.set(key, shard));
    });
  }

  return {
    loadAll: () =>
      enqueueOperation(async (shards) =>
        [...shards.values()].flatMap((shard) => [...shard.values()]),
      ),
    putMany: (records) => writeChanges(records.map((record) => [record.id, record])),
    removeMany: (ids) => writeChanges(ids.map((id) => [id, null])),
    hasQuarantinedRecords: () =>
      enqueueOperation(async () =>
        (await keyValueStore.getAllKeys()).some((key) => key.startsWith(quarantinePrefix)),
      ),
  };
}

function parseShard<Item extends StoredRecord>(
  text: string,
  schema: z.ZodType<Item>,
): { shard: Shard<Item>; invalidTexts: string[] } {
  const shard: Shard<Item> = new Map();
  const envelope = shardSchema.safeParse(parseJsonOrNull(text));
  if (!envelope.success) return { shard, invalidTexts: [text] };

  const invalidTexts: string[] = [];
  for (const value of envelope.data.records) {
    const record = schema.safeParse(value);
    if (record.success) shard.set(record.data.id, record.data);
    else invalidTexts.push(JSON.stringify(value));
  }
  return { shard, invalidTexts };
}

function serializeShard(shard: Shard<unknown>): string {
  return JSON.stringify({ version: FORMAT_VERSION, records: [...shard.values()] });
}
