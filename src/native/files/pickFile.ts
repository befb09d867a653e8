import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { wrapErrors } from '../../domain/errors';
import { platformModule } from '../platformModule';
import { deleteQuietly, toReadableFile } from './fileAccess';
import type { PickedFile } from './types';

export const pickFile = (): Promise<PickedFile | null> =>
  wrapErrors('backupUnreadable', async () => {
    // A JSON filter greys out good backups on some Androids, so the content is judged instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    // The picker's own `size` can be null, but its copy in the cache always has one.
    const file = new File(assets[0].uri);
    return {
      ...toReadableFile(file),
      release() {
        deleteQuietly(file);
        platformModule?.clearPickerInbox?.().catch(console.warn);
      },
    };
  });
