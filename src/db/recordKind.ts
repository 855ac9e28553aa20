import * as z from 'zod/mini';

/** One kind of stored record. Its key is `name/id`, and its text is `{"v":version,"data":…}`. */
export interface RecordKind<Value> {
  name: string;
  version: number;
  /** Throws when the data is not a valid record with that id. */
  unpack(data: unknown, id: string): Value;
  pack(value: Value): unknown;
}

/** A write that is ready to commit. Null text removes the record. */
export interface Change {
  kind: RecordKind<unknown>;
  id: string;
  text: string | null;
}

/** The id of a kind's only record. */
export const ONLY = 'current';

const envelopeSchema = z.object({ v: z.int(), data: z.unknown() });

export function plainKind<Value>(
  name: string,
  version: number,
  schema: z.ZodMiniType<Value>,
): RecordKind<Value> {
  return { name, version, unpack: (data) => schema.parse(data), pack: (value) => value };
}

export function toEnvelope<Value>(kind: RecordKind<Value>, value: Value): unknown {
  return { v: kind.version, data: kind.pack(value) };
}

/** Throws when the record cannot be read. */
export function fromEnvelope<Value>(kind: RecordKind<Value>, id: string, envelope: unknown): Value {
  const { v, data } = envelopeSchema.parse(envelope);
  if (v !== kind.version) throw new Error(`Unknown version ${v} of ${kind.name}`);
  return kind.unpack(data, id);
}

export function put<Value>(kind: RecordKind<Value>, id: string, value: Value): Change {
  return { kind, id, text: JSON.stringify(toEnvelope(kind, value)) };
}

export function drop(kind: RecordKind<unknown>, id: string): Change {
  return { kind, id, text: null };
}
