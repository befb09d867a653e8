import memoize from 'lodash/memoize';
import type { OnProgress, Snapshot } from '../../domain/bulkStore';
import { encodeText, type Chunks, type TempFile } from '../../domain/files';
import { LIST_NAMES, settingsSchema, type ListName } from '../../domain/records';
import { checkList, checkShape } from './consistency';
import { BACKUP_FORMAT, BACKUP_VERSION, COUNTED_LISTS, encodeData, encodePage } from './format';
import { listTemplateStyles, type Hasher } from './format';

export interface BackupSource {
  createdAt: string;
  snapshot: Snapshot;
  /** Gives a logo's PNG in base64, or null if its file is lost. */
  readLogo(name: string): Promise<string | null>;
}

/** Writes a backup a page at a time, and refuses any record that a restore would. */
export async function writeBackup(
  { createdAt, snapshot, readLogo }: BackupSource,
  file: TempFile,
  hasher: Hasher,
  onProgress: OnProgress,
): Promise<void> {
  const total = LIST_NAMES.reduce((sum, name) => sum + snapshot.sizes[name], 0);
  let done = 0;
  const logos: Record<string, string> = {};

  const keepLogo = memoize(async (name: string) => {
    const png = await readLogo(name);
    if (png && (await hasher.hashBase64(png)) === name) logos[name] = png;
  });

  async function* encodeList(name: ListName): Chunks {
    for await (const page of checkList(name, snapshot.readPages(name))) {
      for (const style of listTemplateStyles(page)) {
        if (!style.logoPath || logos[style.logoPath]) continue;
        await keepLogo(style.logoPath);
        // A logo that is lost or damaged must not cost the user the whole backup.
        if (!logos[style.logoPath]) style.logoPath = null;
      }
      yield encodePage(page);
      onProgress((done += page.length) / total);
    }
  }

  async function* writeData(): Chunks {
    const settings = checkShape(settingsSchema, snapshot.settings, 'settings');
    const lists = new Map(LIST_NAMES.map((name) => [name, encodeList(name)]));
    for await (const chunk of encodeData({ settings }, lists)) {
      await file.append(chunk);
      yield chunk;
    }
  }

  const write = (text: string) => file.append(encodeText(text));
  const counts = Object.fromEntries(COUNTED_LISTS.map((name) => [name, snapshot.sizes[name]]));
  const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, counts };
  await write(`${JSON.stringify(head).slice(0, -1)},"data":`);
  const checksum = await hasher.hashChunks(writeData());
  await write(`,"checksum":"${checksum}","logos":{`);
  for (const [index, [name, png]] of Object.entries(logos).entries()) {
    await write(`${index > 0 ? ',' : ''}"${name}":"${png}"`);
  }
  await write('}}');
}
