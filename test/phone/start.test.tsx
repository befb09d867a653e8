import { act, render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import App from '../../App';
import { addDrafts, goPro, startDraft } from '../acceptance';
import { app, isIos, launchApp } from './app';
import { phone } from './phone';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('the splash stays up, and nothing is drawn, until the settings are read', async () => {
  await launchApp();
  await addDrafts(app, 'Lena');
  await goPro(app);

  const { promise, resolve } = Promise.withResolvers();
  phone.opening = promise;
  hide.mockClear();
  await app.restart();
  await act(() => new Promise((done) => setTimeout(done, 50)));
  expect(screen.queryByTestId('search', { includeHiddenElements: true })).toBeNull();
  expect(hide).not.toHaveBeenCalled();

  await act(async () => resolve());
  await app.sees('receipt-row', /Lena/);
  expect(screen.getByTestId('search')).toBeVisible();
  expect(screen.getByTestId('export')).toHaveAccessibleName('Export');
  expect(hide).toHaveBeenCalled();
});

test('a Draft that a kill left untouched is gone before the list and the settings are read', async () => {
  await launchApp();
  await startDraft(app);
  await app.tap('save');
  await app.sees('status', 'Draft');
  await app.back();
  await app.tap('new-receipt');
  await app.holds('receipt-number', 'R-0002');
  await app.restart();
  await app.sees('allowance', /1 of 3/);
  await app.counts('receipt-row', 1);
  await app.tap('tab-settings');
  await app.tap('numbering-setting');
  await app.holds('next-number', '2');
});

test('a newer database gets a screen that says so, and is not reset', async () => {
  await launchApp();
  await addDrafts(app, 'Lena');
  phone.database.exec('PRAGMA user_version = 99');
  await app.restart();
  await app.seesText(/saved by a newer version/);
  expect(screen.queryAllByTestId(/restore|delete-all/)).toEqual([]);
  phone.database.exec('PRAGMA user_version = 2');
  await app.tap('try-again');
  await app.sees('receipt-row', /Lena/);
});

test('a screen that crashes is replaced by one that can start over', async () => {
  await launchApp();
  await addDrafts(app, 'Lena');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  phone.database.exec(`UPDATE receipts SET customerSnapshot = 'null'`);
  await app.tap('receipt-row');
  await app.seesText(/Your saved records are safe/);
  await app.tap('try-again');
  await app.counts('receipt-row', 1);
  quiet.mockRestore();
});

test('iOS keeps the data folder out of iCloud backups', async () => {
  await render(<App />);
  await app.find('disclaimer-accept');
  expect(phone.excluded).toEqual(isIos ? ['file:///documents'] : []);
});
