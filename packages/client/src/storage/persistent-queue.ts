import { sortByKey } from '@daily-routine/domain/common/arrays';
import * as v from 'valibot';
import type { JsonStorage } from './json-storage';

/** A first-in, first-out queue with one storage key per item, so that each write is atomic. */
export interface PersistentQueue<Item> {
  listItems(): Item[];
  /** Appends `item`, or replaces the item with its id. Returns false if it could not be stored. */
  putItem(item: Item): boolean;
  /** The item stays queued if its removal could not be stored. */
  removeItem(id: string): void;
}

export function createPersistentQueue<Item extends { id: string }>(
  storage: JsonStorage,
  keyPrefix: string,
  itemSchema: v.GenericSchema<unknown, Item>,
): PersistentQueue<Item> {
  const entrySchema = v.object({ sequence: v.number(), item: itemSchema });
  const storedEntries = sortByKey(
    storage.listKeys(keyPrefix).flatMap((key) => storage.readValue(key, entrySchema) ?? []),
    (entry) => entry.sequence,
  );
  const entriesById = new Map(storedEntries.map((entry) => [entry.item.id, entry]));
  let lastSequence = storedEntries.at(-1)?.sequence ?? 0;

  return {
    listItems: () => [...entriesById.values()].map((entry) => entry.item),
    putItem(item) {
      lastSequence += 1;
      const entry = { sequence: entriesById.get(item.id)?.sequence ?? lastSequence, item };
      const isStored = storage.writeValue(keyPrefix + item.id, entry);
      if (isStored) {
        entriesById.set(item.id, entry);
      }
      return isStored;
    },
    removeItem(id) {
      if (storage.removeValue(keyPrefix + id)) {
        entriesById.delete(id);
      }
    },
  };
}
