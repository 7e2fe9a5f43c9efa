import { attempt } from 'es-toolkit';
import { z } from 'zod';

/** Describes one AsyncStorage value. `key` is relative to its store's namespace. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** For a list whose readable items are kept when others are not. */
  itemSchema?: z.ZodType;
  /** A second copy, which replaces this value when it is unreadable. Writers must store both. */
  replica?: StoredValue<Value | null>;
}

export interface ValueWrite {
  key: string;
  value: unknown;
}

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });
const unknownListSchema = z.array(z.unknown());

export function defineStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): StoredValue<Value> {
  return { key, schema, defaultValue };
}

export function putValue<Value>({ key }: StoredValue<Value>, value: NoInfer<Value>): ValueWrite {
  return { key, value };
}

export function serializeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns undefined when `text` is not JSON of the current format version that fits `schema`. */
export function parseValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  const [error, value] = attempt(() => schema.parse(envelopeSchema.parse(JSON.parse(text)).value));
  return error === null ? (value as Value) : undefined;
}

/** Returns the items of the list in `text` that fit `itemSchema`, or undefined when it holds no list. */
export function parseValidItems(text: string, itemSchema: z.ZodType): unknown[] | undefined {
  return parseValue(text, unknownListSchema)?.flatMap((item) => {
    const [error, parsedItem] = attempt(() => itemSchema.parse(item));
    return error === null ? [parsedItem] : [];
  });
}
