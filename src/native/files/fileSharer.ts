import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ReceiptPages } from '../../documents/pdf/renderReceipt';
import { AppError, wrapErrors } from '../../domain/errors';
import { getErrorCode } from '../errorCode';
import { platformModule } from '../platformModule';
import { FILE_TYPES, type FileKind } from './fileTypes';
import type { FileSharer, ShareResult, ShareTarget } from './types';

const PRINT_TIMEOUT_MS = 30_000;
const OUTGOING = 'Outgoing';
// Ours, and those that Expo's modules fill and never empty.
const CACHE_FOLDERS = [OUTGOING, 'Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const CANCELLED: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_PRINT_INCOMPLETE'];

function ignoreCancel(error: unknown): ShareResult {
  if (CANCELLED.includes(getErrorCode(error))) return 'cancelled';
  throw error;
}

/** In a folder of its own, because the app that got an earlier copy may still be reading it. */
function createOutgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, OUTGOING, randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name);
}

async function createPdf({ html, width, height, fileName }: ReceiptPages): Promise<File> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const { uri } = await Promise.race([
    // Without textZoom, Android scales the text by the phone's font setting.
    printToFileAsync({ html, width, height, textZoom: 100 }),
    new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new AppError('printTimeout')), PRINT_TIMEOUT_MS);
    }),
  ]).finally(() => clearTimeout(timer));
  const named = createOutgoingFile(fileName);
  await new File(uri).move(named);
  return named;
}

async function saveToFolder(file: File, name: string, kind: FileKind): Promise<ShareResult> {
  const folder = await Directory.pickDirectoryAsync();
  const copy = folder.createFile(name, FILE_TYPES[kind].mimeType);
  try {
    await copy.write(await file.bytes());
  } catch (error) {
    // Half a backup would be taken for a whole one.
    copy.delete();
    throw error;
  }
  return 'saved';
}

const savesSeparately = Platform.OS === 'android';

function deliver(file: File, name: string, kind: FileKind, to: ShareTarget): Promise<ShareResult> {
  if (to === 'save' && savesSeparately) {
    return wrapErrors('fileFailed', () => saveToFolder(file, name, kind).catch(ignoreCancel));
  }
  return wrapErrors('shareFailed', async () => {
    await shareAsync(file.uri, { ...FILE_TYPES[kind], dialogTitle: name });
    return 'handed' as const;
  });
}

export const fileSharer: FileSharer = {
  savesSeparately,

  sendText: ({ name, kind, text }, to) =>
    wrapErrors('fileFailed', async () => {
      const file = createOutgoingFile(name);
      file.create();
      await file.write(text);
      return deliver(file, name, kind, to);
    }),

  sendPages: (pages, to) =>
    wrapErrors('printFailed', async () => {
      const file = await createPdf(pages);
      if (to !== 'print') return deliver(file, pages.fileName, 'pdf', to);
      // The PDF and not the HTML, which Android would lay out again for the printer's paper.
      return printAsync({ uri: file.uri }).then(() => 'handed' as const, ignoreCancel);
    }),

  clear: () =>
    wrapErrors('fileFailed', async () => {
      for (const entry of Paths.cache.list()) {
        // On iOS the image picker can leave its copy directly in the cache.
        if (entry instanceof File || CACHE_FOLDERS.includes(entry.name)) entry.delete();
      }
      await platformModule?.clearPickerInbox?.();
    }),
};
