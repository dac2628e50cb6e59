import { parse, type GenericSchema } from "valibot";

import { Observable } from "../Observable";
import type { WriteQueue } from "./WriteQueue";

/** A single value that is stored on this device and never synced. */
export class StoredValue<Value> extends Observable<Value> {
  private readonly name: string;
  private readonly schema: GenericSchema<Value>;
  private readonly queue: WriteQueue;

  constructor(name: string, schema: GenericSchema<Value>, defaultValue: Value, queue: WriteQueue) {
    super(defaultValue);
    this.name = name;
    this.schema = schema;
    this.queue = queue;
  }

  /** Throws when `storedValue` does not match the schema. */
  load(storedValue: unknown): void {
    super.set(parse(this.schema, storedValue));
  }

  override set(value: Value): void {
    this.queue.enqueue(this.name, value);
    super.set(value);
  }
}
