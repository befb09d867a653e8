import { US } from '../support/receipts';
import { createDatabaseFolder } from '../support/sqlite';
import { createStoreDouble } from '../support/storeDouble';

/** The state of the phone that the doubles of Expo's modules share, and what they were asked. */
export const phone = {
  /** The live database, which a restore or a wipe replaces. */
  get database() {
    return phone.databases.getLive();
  },
};

export function resetPhone() {
  Object.assign(phone, {
    databases: createDatabaseFolder(),
    openDatabases: new Set(),
    opening: Promise.resolve(),
    files: new Map(),
    modified: new Map(),
    folders: new Set(['file:///cache', 'file:///documents']),
    region: US,
    store: createStoreDouble(),
    shared: [],
    excluded: [],
    pickedText: null,
    pickedImage: null,
    pickedFolder: 'content://tree/receipts',
    foldersPicked: 0,
    beforeSql: () => undefined,
    beforeWrite: () => undefined,
    /** A promise that each read of a piece of a file waits for. */
    reading: undefined,
    /** A promise that each transaction waits for. */
    writing: undefined,
    isPickerClosing: false,
  });
}

export const coded = (code, message) => Object.assign(new Error(message), { code });
