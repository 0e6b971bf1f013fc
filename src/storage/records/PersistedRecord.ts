import { action, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';

import { type KeyValueStore } from '../../services/services';
import { TaskQueue } from '../TaskQueue';

type StoredFields = Record<string, unknown>;

interface RecordDefinition<Value> {
  key: string;
  schema: { shape: { [Field in keyof Value]: z.ZodType<Value[Field]> } };
  defaults: Value;
}

/** An observable object that is stored as JSON under one key. */
export class PersistedRecord<Value extends object> {
  value: Value;
  /** False until a read succeeds. `value` then holds defaults in place of the stored fields. */
  isLoaded = false;
  /** The fields set since launch. They override the stored ones, also after a failed write. */
  private changedFields: Partial<Value> = {};
  private readonly writeQueue = new TaskQueue();

  /** Resolves with the defaults when the read fails. The next update reads again. */
  static async loadRecord<Value extends object>(
    store: KeyValueStore,
    definition: RecordDefinition<Value>,
  ): Promise<PersistedRecord<Value>> {
    const record = new PersistedRecord(store, definition);
    await Promise.allSettled([record.readFields()]);
    return record;
  }

  private constructor(
    private readonly store: KeyValueStore,
    private readonly definition: RecordDefinition<Value>,
  ) {
    this.value = definition.defaults;
    makeObservable<this, 'setValue'>(this, { value: observableRef, setValue: action });
  }

  /** Changes `value` at once. Rejects, and writes nothing, when the stored record cannot be read. */
  updateValue(fields: Partial<Value>): Promise<void> {
    this.changedFields = { ...this.changedFields, ...fields };
    this.setValue({ ...this.value, ...fields });
    return this.writeQueue.runTask(async () => {
      const storedFields = await this.readFields();
      const json = JSON.stringify({ ...storedFields, ...this.changedFields });
      await this.store.setItem(this.definition.key, json);
    });
  }

  private async readFields(): Promise<StoredFields> {
    const storedFields = parseStoredFields(await this.store.getItem(this.definition.key));
    if (!this.isLoaded) {
      // A change made before the first read derives from a default, such as an empty list of logos.
      for (const field in this.changedFields) {
        if (field in storedFields) delete this.changedFields[field];
      }
      this.setValue({ ...parseValue(storedFields, this.definition), ...this.changedFields });
      this.isLoaded = true;
    }
    return storedFields;
  }

  private setValue(value: Value): void {
    this.value = value;
  }
}

/** Text that is not a JSON object has no field to keep. */
function parseStoredFields(json: string | null): StoredFields {
  try {
    return z.record(z.string(), z.unknown()).parse(JSON.parse(json ?? '{}'));
  } catch {
    return {};
  }
}

/** Validates each field separately, so that an invalid field resets no other. */
function parseValue<Value extends object>(
  storedFields: StoredFields,
  { schema, defaults }: RecordDefinition<Value>,
): Value {
  const value = { ...defaults };
  for (const field in defaults) {
    const result = schema.shape[field].safeParse(storedFields[field]);
    if (result.success) value[field] = result.data;
  }
  return value;
}
