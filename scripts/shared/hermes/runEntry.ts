// This module runs inside the Hermes VM, which has no file access: input arrives as source text, and output is printed.

declare function print(text: string): void;

export interface SerialisedInput {
  /** The input as JSON, with each typed array replaced by a `TypedArrayReference`. */
  json: string;
  /** Each character of `latin1Bytes` is one byte. */
  typedArrays: { ArrayType: new (buffer: ArrayBuffer) => ArrayBufferView; latin1Bytes: string }[];
}

export interface TypedArrayReference {
  typedArrayIndex: number;
}

export type EntryOutcome<Output> = { output: Output } | { errorStack: string };

function isTypedArrayReference(value: unknown): value is TypedArrayReference {
  return typeof value === 'object' && value !== null && 'typedArrayIndex' in value;
}

function decodeLatin1(text: string): ArrayBuffer {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes.buffer;
}

function parseInput({ json, typedArrays }: SerialisedInput): unknown {
  return JSON.parse(json, (_key, value: unknown) => {
    if (!isTypedArrayReference(value)) {
      return value;
    }
    const { ArrayType, latin1Bytes } = typedArrays[value.typedArrayIndex];
    return new ArrayType(decodeLatin1(latin1Bytes));
  });
}

function printOutcome(outcome: EntryOutcome<unknown>): void {
  print(JSON.stringify(outcome));
}

export async function runEntry(run: (input: unknown) => unknown, serialisedInput: SerialisedInput): Promise<void> {
  try {
    printOutcome({ output: await run(parseInput(serialisedInput)) });
  } catch (error) {
    printOutcome({ errorStack: String(error instanceof Error ? error.stack : error) });
  }
}
