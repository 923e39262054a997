import { z } from 'zod';

/** Raise it, with a migration, whenever the stored shape of a record type changes. */
const FORMAT_VERSION = 1;

/** One storage key, and the schema that its value is validated against on each read. */
export interface RecordType<Value> {
  key: string;
  /** What the walker calls it, for the message shown when it cannot be read: "your routes". */
  label: string;
  schema: z.ZodType<Value>;
}

export type DecodeErrorCode = 'corrupt' | 'newerFormat';

type DecodeResult<Value> = { ok: true; value: Value } | { ok: false; errorCode: DecodeErrorCode };

const envelopeSchema = z.object({ version: z.number(), value: z.unknown().optional() });

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

export function decodeRecord<Value>(schema: z.ZodType<Value>, text: string): DecodeResult<Value> {
  let envelope;
  try {
    envelope = envelopeSchema.parse(JSON.parse(text));
  } catch {
    return { ok: false, errorCode: 'corrupt' };
  }

  if (envelope.version > FORMAT_VERSION) return { ok: false, errorCode: 'newerFormat' };

  const result = schema.safeParse(envelope.value);
  return result.success ? { ok: true, value: result.data } : { ok: false, errorCode: 'corrupt' };
}
