import { AppError } from '../domain/errors';
import type { FileSharer } from '../native/files/types';

/** Two prints at once hang on Android, and a second share sheet is rejected. */
export function withShareLock(sharer: FileSharer): FileSharer {
  let isBusy = false;
  async function runLocked<T>(send: () => Promise<T>): Promise<T> {
    if (isBusy) throw new AppError('busy');
    isBusy = true;
    try {
      return await send();
    } finally {
      isBusy = false;
    }
  }
  return {
    ...sharer,
    sendText: (file, to) => runLocked(() => sharer.sendText(file, to)),
    pickFolder: () => runLocked(sharer.pickFolder),
    sendPages: (pages, to) => runLocked(() => sharer.sendPages(pages, to)),
  };
}
