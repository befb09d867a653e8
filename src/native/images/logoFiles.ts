import { Directory, File, Paths } from 'expo-file-system';
import { wrapErrors } from '../../domain/errors';
import type { LogoFiles } from './types';

// Worked out on each use, because iOS moves the container when the app is updated.
const folder = () => new Directory(Paths.document, 'logos');

export const logoFiles: LogoFiles = {
  write: (name, png) =>
    wrapErrors('fileFailed', async () => {
      const file = new File(folder(), name);
      // A move that overwrites deletes first, so a sound file is never put through one.
      if (file.exists && (await file.base64()) === png) return;
      folder().create({ idempotent: true });
      const partial = new File(folder(), `${name}.part`);
      partial.create({ overwrite: true });
      await partial.write(png, { encoding: 'base64' });
      await partial.move(file, { overwrite: true });
    }),

  read: (name) =>
    wrapErrors('readFailed', () => {
      const file = new File(folder(), name);
      return file.exists ? file.base64() : null;
    }),

  keepOnly: (names) =>
    wrapErrors('fileFailed', () => {
      for (const entry of folder().exists ? folder().list() : []) {
        if (!names.includes(entry.name)) entry.delete();
      }
    }),
};
