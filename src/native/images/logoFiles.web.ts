import { fromByteArray, toByteArray } from 'base64-js';
import { wrapErrors } from '../../domain/errors';
import type { LogoFiles } from './types';

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('logos', { create: true });

export const logoFiles: LogoFiles = {
  write: (name, png) =>
    wrapErrors('fileFailed', async () => {
      const file = await (await folder()).getFileHandle(name, { create: true });
      // The browser swaps the content in only when the stream closes.
      const stream = await file.createWritable();
      await stream.write(new Uint8Array(toByteArray(png)));
      await stream.close();
    }),

  read: (name) =>
    wrapErrors('readFailed', async () => {
      const handle = await (await folder()).getFileHandle(name).catch((error: DOMException) => {
        if (error.name !== 'NotFoundError') throw error;
      });
      if (!handle) return null;
      return fromByteArray(new Uint8Array(await (await handle.getFile()).arrayBuffer()));
    }),

  keepOnly: (names) =>
    wrapErrors('fileFailed', async () => {
      const logos = await folder();
      const unused: string[] = [];
      for await (const name of logos.keys()) if (!names.includes(name)) unused.push(name);
      await Promise.all(unused.map((name) => logos.removeEntry(name)));
    }),
};
