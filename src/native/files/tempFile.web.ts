import type { TempFile } from '../../domain/files';

/** The browser keeps blobs outside the page's heap, and outside the site's quota. */
export function createTempFile(): Promise<TempFile> {
  let parts: Blob[] = [];
  const join = () => {
    const whole = parts.length === 1 && parts[0] ? parts[0] : new Blob(parts);
    parts = [whole];
    return whole;
  };
  const temp: TempFile = {
    size: 0,
    append(bytes) {
      parts.push(new Blob([bytes]));
      temp.size += bytes.length;
      return Promise.resolve();
    },
    read: async (start, length) =>
      new Uint8Array(
        await join()
          .slice(start, start + length)
          .arrayBuffer(),
      ),
    getUri: () => URL.createObjectURL(join()),
    delete: () => void (parts = []),
  };
  return Promise.resolve(temp);
}
