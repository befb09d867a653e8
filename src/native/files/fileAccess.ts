import { FileMode, type File, type FileHandle } from 'expo-file-system';
import type { ReadableFile } from '../../domain/files';

export async function withHandle<T>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Promise<T>,
): Promise<T> {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

// Not `File.slice`, which reads the whole file first.
export const toReadableFile = (file: File): ReadableFile => ({
  size: file.size,
  read: (start, length) =>
    withHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = start;
      return handle.readBytes(length);
    }),
});

/** For a file in the cache, where the next launch removes whatever is left. */
export function deleteQuietly(file: File): void {
  try {
    if (file.exists) file.delete();
  } catch (error) {
    console.warn(error);
  }
}
