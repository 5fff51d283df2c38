import { Mutex } from 'async-mutex';
import type { z } from 'zod';

import type { EncryptedStorage } from './encrypted-storage';

export type CollectionSchemas = Record<string, z.ZodType>;

export type Collections<Schemas extends CollectionSchemas> = {
  [Name in keyof Schemas]: Record<string, z.output<Schemas[Name]>>;
};

/** Entities by collection and id. Null removes the entity. */
export type CollectionChanges<Schemas extends CollectionSchemas> = {
  [Name in keyof Schemas]?: Record<string, z.output<Schemas[Name]> | null>;
};

/** Immutable collections in memory, persisted as one storage key per entity. */
export interface EntityStore<Schemas extends CollectionSchemas> {
  readonly unreadableCount: number;
  getData(): Collections<Schemas>;
  /**
   * Applies `changes` in memory at once, and resolves when they are persisted. After a failed
   * write they stay in memory and the next call persists them.
   */
  applyChanges(changes: CollectionChanges<Schemas>): Promise<void>;
  /** Refuses further changes, and resolves when no write is in progress. */
  closeStore(): Promise<void>;
}

export async function openEntityStore<Schemas extends CollectionSchemas>(
  storage: EncryptedStorage,
  schemas: Schemas,
  onChange: (data: Collections<Schemas>) => void,
): Promise<EntityStore<Schemas>> {
  const storedKeys = await storage.listKeys();
  const pendingWrites = new Map<string, unknown>();
  const writeMutex = new Mutex();
  let data: Record<string, Record<string, unknown>> = {};
  let readableCount = 0;
  let isClosed = false;

  async function loadCollection(name: string, schema: z.ZodType): Promise<void> {
    const entities: Record<string, unknown> = (data[name] = {});
    const loadEntity = async (key: string): Promise<void> => {
      const entity = await storage.readValue(key, schema);
      if (entity === null) return;
      entities[key.slice(name.length + 1)] = entity;
      readableCount += 1;
    };
    await Promise.all(storedKeys.filter((key) => key.startsWith(`${name}/`)).map(loadEntity));
  }

  /** An entity with unchanged content keeps its identity and is not written again. */
  function updateCollection(name: string, changes: Record<string, unknown>): void {
    const entities = { ...data[name] };
    for (const [id, entity] of Object.entries(changes)) {
      if (JSON.stringify(entities[id] ?? null) === JSON.stringify(entity)) continue;
      if (entity === null) delete entities[id];
      else entities[id] = entity;
      pendingWrites.set(`${name}/${id}`, entity);
      data = { ...data, [name]: entities };
    }
  }

  async function flushWrites(): Promise<void> {
    for (const [key, entity] of pendingWrites) {
      await (entity === null ? storage.removeValue(key) : storage.writeValue(key, entity));
      if (pendingWrites.get(key) === entity) pendingWrites.delete(key);
    }
  }

  await Promise.all(Object.entries(schemas).map(([name, schema]) => loadCollection(name, schema)));

  const getData = (): Collections<Schemas> => data as Collections<Schemas>;
  return {
    unreadableCount: storedKeys.length - readableCount,
    getData,
    async applyChanges(changes) {
      if (isClosed) throw new Error('applyChanges was called after closeStore');
      const previousData = data;
      for (const [name, entities] of Object.entries(changes))
        updateCollection(name, entities ?? {});
      if (data !== previousData) onChange(getData());
      await writeMutex.runExclusive(flushWrites);
    },
    async closeStore() {
      isClosed = true;
      await writeMutex.runExclusive(() => pendingWrites.clear());
    },
  };
}
