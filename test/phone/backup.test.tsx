import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { addDrafts, deleteAll, goPro, restoreBackupText, saveDraft } from '../acceptance';
import { createBackupText, createTestDeps } from '../support/dependencies';
import { SALE } from '../support/receipts';
import { createStockedDeps } from '../support/shop';
import { damageDatabase } from '../support/sqlite';
import { app, isIos, launchApp, until } from './app';
import { phone } from './phone';

const listFiles = (folder) => [...phone.files.keys()].filter((uri) => uri.startsWith(folder));
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

let shop;
beforeAll(async () => (shop = await createBackupText(await createStockedDeps())));

test.each([
  ['its header zeroed', false],
  ['the page of its receipts zeroed', true],
])('a database with %s can be restored over, or deleted', async (kind, opens) => {
  async function damage() {
    const { database } = phone;
    database.deserialize(damageDatabase(database, kind));
    await app.restart();
    await app.seesText(/holds your records is damaged/);
    if (opens) await app.tap('tab-settings');
  }
  await launchApp();
  await goPro(app);
  await addDrafts(app, 'Ortiz');
  app.goOffline();
  await damage();
  await app.picks('restore', shop);
  // The receipts' indexes can still be read where the database opens.
  await app.sees('restore-warning', opens ? /1 receipt here/ : /records here can’t be read/);
  await app.tap('confirm');
  await app.seesText('The backup was restored.');
  await app.tap('tab-receipts');
  await app.counts('receipt-row', 4);

  await damage();
  await deleteAll(app);
  await app.tap('tab-settings');
  await app.counts('pro-active', 1);
  expect(phone.databases.list()).toEqual(['sales-receipt.db']);
});

test('a sale can be made while a file is checked, and the question waits for it', async () => {
  await launchApp();
  await app.picks('restore', null);
  await settle();
  expect(screen.queryAllByTestId(/progress|restore-error/)).toEqual([]);

  let reading = Promise.withResolvers();
  phone.reading = reading.promise;
  await app.picks('restore', shop);
  await fireEvent.press(screen.getByTestId('restore'));
  await app.tap('job-stop');
  await act(async () => reading.resolve());
  await app.counts('progress', 0);
  expect(getDocumentAsync).toHaveBeenCalledTimes(2);
  expect([screen.queryAllByTestId(/confirm|restore-error/), [...phone.files.keys()]]).toEqual([
    [],
    [],
  ]);

  phone.reading = (reading = Promise.withResolvers()).promise;
  await app.tap('tab-settings');
  await app.picks('restore', shop);
  await app.sees('progress', 'Checking the file');
  await app.tap('tab-receipts');
  await saveDraft(app, 'Ortiz');
  await act(async () => reading.resolve());
  await until(() => expect(listFiles('file:///cache')).toEqual([]));
  await settle();
  await app.counts('confirm', 0);
  await app.back();
  await app.sees('restore-warning', /1 receipt here is not in the backup/);
  await app.tap('cancel');
  await until(() => expect(phone.databases.list()).toEqual(['sales-receipt.db']));
  await app.sees('receipt-row', /Ortiz/);
});

test('the list reminds of a backup until one is made, and a cancel is none', async () => {
  const busy = await createTestDeps({ isPro: true });
  for (let made = 0; made < 20; made++) await busy.sell(SALE, ['paid']);
  await launchApp();
  await restoreBackupText(app, await createBackupText(busy));
  await AsyncStorage.removeItem('lastBackupAt');
  await app.restart();
  await app.sees('backup-reminder', /You have no backup/);
  await app.tap('backup-later');
  await app.counts('backup-reminder', 0);
  await app.tap('tab-settings');
  await app.sees('backup', /No backup has been made yet/);

  if (!isIos) {
    const folder = phone.pickedFolder;
    phone.pickedFolder = null;
    for (const choice of ['cancel', 'to-files']) {
      await app.tap('backup');
      await app.tap(choice);
      await until(() => expect(listFiles('file:///cache')).toEqual([]));
      await settle();
      await app.counts('backup-error', 0);
      await app.sees('backup', /No backup has been made yet/);
    }
    phone.pickedFolder = folder;
    await app.tap('backup');
    await app.tap('to-files');
    await app.sees('toast', /Saved Receipt-backup/);
    const saved = listFiles(folder).map((uri) => JSON.parse(phone.files.get(uri)).counts.receipts);
    expect([saved, phone.createdType]).toEqual([[20], 'application/json']);
  } else {
    await app.exported('backup', 'cancel');
    await settle();
    await app.sees('backup', /No backup has been made yet/);
    await app.exported('backup');
  }
  await app.sees('backup', /Last made/);
});

test('a launch keeps a shared file for a day, and Delete all data does not', async () => {
  await launchApp();
  await app.tap('tab-settings');
  await app.exported('backup');
  await settle();
  await app.exported('backup');
  const [old, recent] = listFiles('file:///cache/Outgoing');
  phone.modified.set(old, Date.now() - 25 * 3_600_000);
  phone.modified.set(recent, Date.now() - 23 * 3_600_000);
  await app.restart();
  await until(() => expect(listFiles('file:///cache')).toEqual([recent]));
  await app.tap('tab-settings');
  await deleteAll(app);
  expect(listFiles('file:///cache')).toEqual([]);
});

if (!isIos) {
  test('PDFs are saved to a folder that is picked once, and a full one says how far it got', async () => {
    await launchApp();
    await goPro(app);
    await restoreBackupText(app, shop);
    await app.tap('export');
    const folder = phone.pickedFolder;
    const listNames = () => listFiles(folder).map((uri) => uri.slice(folder.length + 1));

    phone.pickedFolder = null;
    await app.tap('export-save-pdfs');
    await settle();
    expect(screen.queryByText(/PDFs saved|cancelled/)).toBeNull();

    phone.pickedFolder = folder;
    phone.beforeWrite = (uri) => {
      if (uri.endsWith('R-0003.pdf')) throw new Error('write failed: ENOSPC');
    };
    await app.tap('export-save-pdfs');
    await app.sees('toast', /Storage is full.*1 of 4/);
    phone.beforeWrite = () => undefined;
    await app.tap('export-save-pdfs');
    await app.sees('toast', 'PDFs saved: 4');
    expect(listNames()).toEqual(
      ['4', '4 (1)', '3', '2', '1'].map((end) => `Receipt-R-000${end}.pdf`),
    );
    expect([phone.foldersPicked, listFiles('file:///cache')]).toEqual([2, []]);
  });
}
