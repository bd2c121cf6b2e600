import { parseJson } from '@sdc/provisioning/parse-json';
import type { z } from 'zod';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** One JSON value in a storage. Operations run in call order and never overlap. */
export interface StoredValue<Value> {
  /** Resolves with null if the value is missing, unreadable or invalid. */
  loadValue: () => Promise<Value | null>;
  /** Null removes the value. */
  saveValue: (value: Value | null) => Promise<void>;
  updateValue: (getNextValue: (value: Value | null) => Value | null) => Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readValue() {
    const text = await storage.getItem(key).catch(() => null);
    return text === null ? null : parseJson(text, schema);
  }

  function writeValue(value: Value | null) {
    return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
  }

  return {
    loadValue: () => enqueueOperation(readValue),
    saveValue: (value) => enqueueOperation(() => writeValue(value)),
    updateValue: (getNextValue) =>
      enqueueOperation(async () => writeValue(getNextValue(await readValue()))),
  };
}
