import { Refusal } from '../domain/refusal';
import type { Outbox } from '../native/ports';

/** Two prints at once hang on Android, and a second share sheet is rejected. */
export function oneAtATime(outbox: Outbox): Outbox {
  let isBusy = false;
  async function alone<T>(send: () => Promise<T>): Promise<T> {
    if (isBusy) throw new Refusal('busy');
    isBusy = true;
    try {
      return await send();
    } finally {
      isBusy = false;
    }
  }
  return {
    ...outbox,
    sendText: (file, to) => alone(() => outbox.sendText(file, to)),
    sendPages: (pages, to) => alone(() => outbox.sendPages(pages, to)),
  };
}
