import { DatabaseSync } from 'node:sqlite';
import { US } from '../support/receipts';
import { createStoreDouble } from '../support/storeDouble';

/** The state of the phone that the doubles of Expo's modules share, and what they were asked. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    database: new DatabaseSync(':memory:'),
    opening: Promise.resolve(),
    files: new Map(),
    folders: new Set(['file:///cache', 'file:///documents']),
    region: US,
    store: createStoreDouble(),
    shared: [],
    excluded: [],
    pickedText: null,
    pickedImage: null,
    pickedFolder: 'content://tree/receipts',
    beforeSql: () => undefined,
    beforeWrite: () => undefined,
  });
}

export const coded = (code, message) => Object.assign(new Error(message), { code });
