import type { ReadAssetBytes } from '@/data/assets';

/** What the `runProgram` export of a Hermes program receives. It returns a JSON value or a promise of one. */
export interface ProgramContext<Input = null> {
  readonly input: Input;
  /** Reads one of the `assetPaths` or `files` that were passed to `runOnHermes`. */
  readonly readAssetBytes: ReadAssetBytes;
}

declare function print(text: string): void;

function decodeBinaryString(binaryString: string): Uint8Array {
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
}

/** The entry point inside the VM, which has no file system: `binaryStrings` holds one character per byte. */
export async function startProgram<Input>(
  runProgram: (context: ProgramContext<Input>) => unknown,
  { input, binaryStrings }: { input: Input; binaryStrings: Record<string, string> },
): Promise<void> {
  const files = new Map(
    Object.entries(binaryStrings).map(([name, text]) => [name, decodeBinaryString(text)]),
  );

  async function readAssetBytes(assetPath: string): Promise<Uint8Array> {
    const bytes = files.get(assetPath);
    if (!bytes) throw new Error(`assetPath "${assetPath}" was not passed to runOnHermes`);
    return bytes;
  }

  try {
    print(JSON.stringify({ output: await runProgram({ input, readAssetBytes }) }));
  } catch (error) {
    print(JSON.stringify({ errorText: error instanceof Error ? error.stack : String(error) }));
  }
}
