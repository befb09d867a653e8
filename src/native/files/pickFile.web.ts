import { getDocumentAsync } from 'expo-document-picker';
import { wrapErrors } from '../../domain/errors';
import type { PickedFile } from './types';

export const pickFile = (): Promise<PickedFile | null> =>
  wrapErrors('backupUnreadable', async () => {
    // With base64, the picker would read the whole file before its size is known.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const { file, uri = '' } = assets?.[0] ?? {};
    if (!file) return null;
    return {
      size: file.size,
      read: async (start, length) =>
        new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  });
