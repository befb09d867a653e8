import { getDocumentAsync } from 'expo-document-picker';
import { wrapErrors } from '../../domain/errors';
import { toPickedFile } from './pickedFile';
import type { PickedFile } from './types';

export const pickFile = (): Promise<PickedFile | null> =>
  wrapErrors('backupUnreadable', async () => {
    // A JSON filter greys out good backups on some Androids, so the content is judged instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0] ? toPickedFile(assets[0]) : null;
  });
