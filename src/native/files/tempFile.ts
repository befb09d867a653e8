import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import { wrapErrors } from '../../domain/errors';
import type { TempFile } from '../../domain/files';
import { deleteQuietly, toReadableFile, withHandle } from './fileAccess';

export const TEMP_FOLDER = 'Temp';

export const createTempFile = (): Promise<TempFile> =>
  wrapErrors('fileFailed', () => {
    const file = new File(Paths.cache, TEMP_FOLDER, randomUUID());
    file.create({ intermediates: true });
    const temp: TempFile = {
      ...toReadableFile(file),
      // Not `File.write` with `append`: on a full iPhone that raises an exception that ends the app.
      append: (bytes) =>
        wrapErrors('fileFailed', async () => {
          await withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
          temp.size += bytes.length;
        }),
      getUri: () => file.uri,
      delete: () => deleteQuietly(file),
    };
    return temp;
  });
