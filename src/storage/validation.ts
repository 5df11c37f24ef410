import { isPlainObject, uniq } from 'es-toolkit';
import * as v from 'valibot';

import { reportError } from '../services/reportError';
import { BODY_AREAS, FEELING_IDS, NEEDS } from '../types/checkIn';
import type { Fills } from '../types/drawing';
import { PALETTE_SIZE } from '../types/palette';

const hexColourSchema = v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/));

export const feelingsSchema = v.pipe(v.array(v.picklist(FEELING_IDS)), v.nonEmpty());
export const bodyAreasSchema = v.pipe(v.array(v.picklist(BODY_AREAS)), v.nonEmpty());
export const needSchema = v.picklist(NEEDS);

export const coloursSchema = v.pipe(v.array(hexColourSchema), v.length(PALETTE_SIZE));
export const paletteSchema = v.object({
  id: v.string(),
  name: v.string(),
  colours: coloursSchema,
  isSuggested: v.boolean(),
});

/** Checks each distinct colour once: a gallery page holds thousands of fills in a few colours. */
export const fillsSchema = v.custom<Fills>(
  (value) => isPlainObject(value) && v.is(v.array(v.optional(hexColourSchema)), uniq(Object.values(value))),
  'fills must map region indices to #RRGGBB colours',
);

export const historySchema = v.array(
  v.object({
    region: v.pipe(v.number(), v.integer(), v.minValue(0)),
    from: v.nullable(hexColourSchema),
    to: v.nullable(hexColourSchema),
  }),
);

export function validateCursor(cursor: number | null, historyLength: number): number {
  if (cursor === null || cursor < 0 || cursor > historyLength) {
    throw new RangeError(`cursor must be between 0 and ${historyLength}, received ${cursor}`);
  }
  return cursor;
}

/** `text` is null when the row of a joined table is missing. */
export function parseJson<Value>(schema: v.GenericSchema<Value>, text: string | null): Value {
  return v.parse(schema, text === null ? null : JSON.parse(text));
}

/** Throws for a value that `parseJson` would reject, so that a faulty write cannot make a record unreadable. */
export function stringifyJson<Value>(schema: v.GenericSchema<Value>, value: Value): string {
  return JSON.stringify(v.parse(schema, value));
}

/** Logs a parsing failure and returns null, so that one damaged row does not break a list. */
export function parseOrNull<Value>(parseValue: () => Value): Value | null {
  try {
    return parseValue();
  } catch (error) {
    reportError(error);
    return null;
  }
}

export function parseUndamagedRows<Row, Value>(rows: Row[], parseRow: (row: Row) => Value): Value[] {
  return rows.map((row) => parseOrNull(() => parseRow(row))).filter((value) => value !== null);
}
