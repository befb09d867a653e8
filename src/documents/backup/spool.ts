import type { Chunks, TempFile } from '../../domain/files';

/** Keeps pieces in a file, so that each key's can be read back whatever order they came in. */
export function createSpool(file: TempFile) {
  const pieces = new Map<string, [start: number, length: number][]>();
  return {
    async add(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
      const own = pieces.get(key) ?? [];
      pieces.set(key, own);
      own.push([file.size, bytes.length]);
      await file.append(bytes);
    },

    /** `onRead` hears each piece's share of the whole file. */
    async *read(key: string, onRead?: (share: number) => void): Chunks {
      for (const [start, length] of pieces.get(key) ?? []) {
        yield await file.read(start, length);
        onRead?.(length / file.size);
      }
    },
  };
}

export type Spool = ReturnType<typeof createSpool>;
