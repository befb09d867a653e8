import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ReceiptPages } from '../../documents/pdf/renderReceipt';
import { AppError, getErrorMessage, wrapErrors } from '../../domain/errors';
import { readChunks } from '../../domain/files';
import { getErrorCode } from '../errorCode';
import { platformModule } from '../platformModule';
import { deleteQuietly, toReadableFile, withHandle } from './fileAccess';
import { FILE_TYPES, type FileKind } from './fileTypes';
import { TEMP_FOLDER } from './tempFile';
import type { FileSharer, PickedFolder, ShareResult, ShareTarget } from './types';

const PRINT_TIMEOUT_MS = 30_000;
/** A document of hundreds of receipts is given longer. */
const PRINTED_CHARACTERS_PER_MS = 20;
const COPY_CHUNK_BYTES = 1_000_000;
const OUTGOING = 'Outgoing';
// Ours, and those that Expo's modules fill and never empty.
const CACHE_FOLDERS = [TEMP_FOLDER, 'Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function ignorePrintCancel(error: unknown): ShareResult {
  if (getErrorCode(error) === 'ERR_PRINT_INCOMPLETE') return 'cancelled';
  throw error;
}

const pickFolder = (): Promise<PickedFolder | null> =>
  wrapErrors('fileFailed', () =>
    Directory.pickDirectoryAsync().catch((error: unknown) => {
      // Its code comes from the name of a class, which minifying can change. The message stays.
      if (/picker was cancelled/.test(getErrorMessage(error))) return null;
      throw error;
    }),
  );

/** To a folder of its own, because the app that got an earlier copy may still be reading it. */
async function moveToOutgoing(file: File, name: string): Promise<File> {
  const folder = new Directory(Paths.cache, OUTGOING, randomUUID());
  folder.create({ intermediates: true });
  const named = new File(folder, name);
  await file.move(named);
  return named;
}

async function createPdf({ html, width, height }: ReceiptPages): Promise<File> {
  const timeout = Math.max(PRINT_TIMEOUT_MS, html.length / PRINTED_CHARACTERS_PER_MS);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const { uri } = await Promise.race([
    // Without textZoom, Android scales the text by the phone's font setting.
    printToFileAsync({ html, width, height, textZoom: 100 }),
    new Promise<never>((_, reject) => {
      timer = setTimeout(() => reject(new AppError('printTimeout')), timeout);
    }),
  ]).finally(() => clearTimeout(timer));
  return new File(uri);
}

async function copyToFolder(file: File, name: string, kind: FileKind, folder: PickedFolder) {
  const copy = new Directory(folder.uri).createFile(name, FILE_TYPES[kind].mimeType);
  try {
    await withHandle(copy, FileMode.WriteOnly, async (handle) => {
      for await (const chunk of readChunks(toReadableFile(file), COPY_CHUNK_BYTES)) {
        await handle.writeBytes(chunk);
      }
    });
  } catch (error) {
    // Half a backup would be taken for a whole one.
    deleteQuietly(copy);
    throw error;
  }
}

const savesSeparately = Platform.OS === 'android';

async function deliver(
  file: File,
  name: string,
  kind: FileKind,
  to: ShareTarget | PickedFolder,
): Promise<ShareResult> {
  if (to === 'share' || (to === 'save' && !savesSeparately)) {
    const { uri } = await wrapErrors('fileFailed', () => moveToOutgoing(file, name));
    await wrapErrors('shareFailed', () =>
      shareAsync(uri, { ...FILE_TYPES[kind], dialogTitle: name }),
    );
    return 'handed';
  }
  try {
    const folder = to === 'save' ? await pickFolder() : to;
    if (!folder) return 'cancelled';
    await wrapErrors('fileFailed', () => copyToFolder(file, name, kind, folder));
    return 'saved';
  } finally {
    deleteQuietly(file);
  }
}

function clearOutgoing(keepSince?: Date): void {
  const outgoing = new Directory(Paths.cache, OUTGOING);
  const isRecent = (entry: Directory | File): boolean =>
    entry instanceof File
      ? keepSince !== undefined && (entry.lastModified ?? 0) >= keepSince.getTime()
      : entry.list().some(isRecent);
  for (const entry of outgoing.exists ? outgoing.list() : []) {
    if (!isRecent(entry)) entry.delete();
  }
}

export const fileSharer: FileSharer = {
  savesSeparately,
  pickFolder,

  sendText: ({ name, kind, content }, to) => deliver(new File(content.getUri()), name, kind, to),

  sendPages: (pages, to) =>
    wrapErrors('printFailed', async () => {
      const file = await createPdf(pages);
      if (to !== 'print') return deliver(file, pages.fileName, 'pdf', to);
      // The PDF and not the HTML, which Android would lay out again for the printer's paper.
      const { uri } = await moveToOutgoing(file, pages.fileName);
      return printAsync({ uri }).then(() => 'handed' as const, ignorePrintCancel);
    }),

  clear: (keepSharedSince) =>
    wrapErrors('fileFailed', async () => {
      clearOutgoing(keepSharedSince);
      for (const entry of Paths.cache.list()) {
        // On iOS the image picker can leave its copy directly in the cache.
        if (entry instanceof File || CACHE_FOLDERS.includes(entry.name)) entry.delete();
      }
      await platformModule?.clearPickerInbox?.();
    }),
};
