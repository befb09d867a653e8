/** A file that is read in pieces, since it can be larger than the memory that the app may use. */
export interface ReadableFile {
  size: number;
  read(start: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

/** A file that is written in pieces. One that a kill leaves behind goes at the next launch. */
export interface TempFile extends ReadableFile {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  getUri(): string;
  /** Never fails, and can be called twice. */
  delete(): void;
}

export type Chunks = AsyncIterable<Uint8Array<ArrayBuffer>>;

export async function* readChunks(file: ReadableFile, chunkSize: number): Chunks {
  for (let start = 0; start < file.size;) {
    const chunk = await file.read(start, chunkSize);
    if (chunk.length === 0) throw new Error('The file ended early');
    start += chunk.length;
    yield chunk;
  }
}

export const encodeText = (text: string): Uint8Array<ArrayBuffer> => new TextEncoder().encode(text);

/** Gives the file once it is filled. Half a file is deleted. */
export async function fillTempFile(
  file: TempFile,
  fill: (file: TempFile) => Promise<void>,
): Promise<TempFile> {
  try {
    await fill(file);
    return file;
  } catch (error) {
    file.delete();
    throw error;
  }
}
