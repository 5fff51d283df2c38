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
  /** Whether any stored entity could not be read and has not been replaced since. */
  hasUnreadableEntities(): boolean;
  removeUnreadableEntities(): Promise<void>;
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
  const unreadableKeys = new Set(storedKeys);
  /** In the order of each entity's last change. */
  const pendingWrites = new Map<string, unknown>();
  const writeMutex = new Mutex();
  let data: Record<string, Record<string, unknown>> = {};
  let isClosed = false;

  async function loadCollection(name: string, schema: z.ZodType): Promise<void> {
    const entities: Record<string, unknown> = (data[name] = {});
    const loadEntity = async (key: string): Promise<void> => {
      const entity = await storage.readValue(key, schema);
      if (entity === null) return;
      entities[key.slice(name.length + 1)] = entity;
      unreadableKeys.delete(key);
    };
    await Promise.all(storedKeys.filter((key) => key.startsWith(`${name}/`)).map(loadEntity));
  }

  function scheduleWrite(key: string, entity: unknown): void {
    unreadableKeys.delete(key);
    pendingWrites.delete(key);
    pendingWrites.set(key, entity);
  }

  /** An entity with unchanged content keeps its identity and is not written again. */
  function updateCollection(name: string, changes: Record<string, unknown>): void {
    const entities = { ...data[name] };
    for (const [id, entity] of Object.entries(changes)) {
      if (JSON.stringify(entities[id] ?? null) === JSON.stringify(entity)) continue;
      if (entity === null) delete entities[id];
      else entities[id] = entity;
      scheduleWrite(`${name}/${id}`, entity);
      data = { ...data, [name]: entities };
    }
  }

  async function flushWrites(): Promise<void> {
    // Removals go first, because on a full disk they make room for the writes.
    const writes = [...pendingWrites];
    const removals = writes.filter(([, entity]) => entity === null);
    for (const [key, entity] of [...removals, ...writes.filter(([, entity]) => entity !== null)]) {
      await (entity === null ? storage.removeValue(key) : storage.writeValue(key, entity));
      if (pendingWrites.get(key) === entity) pendingWrites.delete(key);
    }
  }

  await Promise.all(Object.entries(schemas).map(([name, schema]) => loadCollection(name, schema)));

  const getData = (): Collections<Schemas> => data as Collections<Schemas>;

  async function applyChanges(changes: CollectionChanges<Schemas>): Promise<void> {
    if (isClosed) throw new Error('applyChanges was called after closeStore');
    const previousData = data;
    for (const [name, entities] of Object.entries(changes)) updateCollection(name, entities ?? {});
    if (data !== previousData) onChange(getData());
    await writeMutex.runExclusive(flushWrites);
  }

  return {
    getData,
    applyChanges,
    hasUnreadableEntities: () => unreadableKeys.size > 0,
    removeUnreadableEntities() {
      for (const key of unreadableKeys) scheduleWrite(key, null);
      return applyChanges({});
    },
    async closeStore() {
      isClosed = true;
      await writeMutex.runExclusive(() => pendingWrites.clear());
    },
  };
}
