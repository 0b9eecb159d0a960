import * as v from 'valibot';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { KeyValueStorage } from '../dependencies';
import { createJsonStorage, type JsonStorage } from './json-storage';
import { createMemoryStorage } from './memory-storage';

let backingStorage: KeyValueStorage;
let storage: JsonStorage;

function throwReadError(): never {
  throw new Error('Read failed');
}

beforeEach(() => {
  backingStorage = createMemoryStorage();
  storage = createJsonStorage(backingStorage, () => 'copy');
  storage.writeValue('note', 'original');
});

describe('after a read that throws', () => {
  beforeEach(() => {
    vi.spyOn(backingStorage, 'getItem').mockImplementationOnce(throwReadError);
    storage.readValue('note', v.string());
  });

  test('the failure is reported', () => {
    expect(storage.failureStore.getState().failure).toBe('unreadable');
  });

  test('a later read returns the value', () => {
    expect(storage.readValue('note', v.string())).toBe('original');
  });

  test('a write keeps a copy of the value', () => {
    storage.writeValue('note', 'replacement');

    expect(storage.readValue('unreadable/note/copy', v.string())).toBe('original');
  });

  test('a write is refused while the value cannot be copied', () => {
    vi.mocked(backingStorage.getItem).mockImplementationOnce(throwReadError);

    expect(storage.writeValue('note', 'replacement')).toBe(false);
  });
});

test('a key listing that throws is reported', () => {
  vi.spyOn(backingStorage, 'listKeys').mockImplementation(throwReadError);

  storage.listKeys('note');

  expect(storage.failureStore.getState().failure).toBe('unreadable');
});
