import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { DeviceEventEmitter, Linking, ScrollView, TextInput, View } from 'react-native';
import { logoFiles } from '../../src/native/images/logoFiles';
import { buyPro, deleteAll, startDraft } from '../acceptance';
import { RED_PNG } from '../support/images';
import { app, isIos, launchApp, until } from './app';
import { coded, phone } from './phone';

test('the date picker’s instant is read as a local day', async () => {
  await launchApp();
  await startDraft(app);
  await app.tap('issue-date');
  await fireEvent(
    await app.find('issue-date-picker'),
    'valueChange',
    {},
    new Date(2026, 2, 1, 23, 59),
  );
  await app.sees('issue-date', 'Mar 1, 2026');
  await app.counts('issue-date-picker', isIos ? 1 : 0);
  await app.tap('save');
  expect((await app.exported('export-csv')).text).toContain(',2026-03-01,');
});

test('typed work is written on going to the background, and offered after a kill', async () => {
  phone.region = {
    regionCode: 'DE',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
    currencyCode: 'EUR',
  };
  await launchApp();
  await startDraft(app, 'Le\0na');
  await app.type('line-1-price', '1.234,5');
  await app.becomes('background');
  await app.restart();
  await app.tap('confirm');
  await app.holds('line-1-price', '1.234,5');
  await app.sees('total', '1.234,50');

  await app.back();
  await app.tap('leave-save');
  await app.sees('receipt-row', /Lena.*EUR 1\.234,50/);
});

test('the totals stay while the keyboard is up, and Next on a price starts a line', async () => {
  await launchApp();
  await startDraft(app);
  const keyboard = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 340 } };
  await act(async () =>
    DeviceEventEmitter.emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', keyboard),
  );
  await app.sees('total', '20.00');
  expect(screen.getByTestId('line-1-price').props).toMatchObject({
    inputMode: 'decimal',
    returnKeyType: 'next',
  });
  await fireEvent(screen.getByTestId('line-1-price'), 'submitEditing');
  await app.counts('line-2-description', 1);
});

test('a field that the keyboard has covered is scrolled into view', async () => {
  await launchApp();
  await startDraft(app);
  const at = (top, height) => (report) => report(0, top, 390, height);
  const spies = [
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue({ measureInWindow: at(600, 48) }),
    jest.spyOn(View.prototype, 'measureInWindow').mockImplementation(at(100, 300)),
  ];
  await fireEvent(screen.getByTestId('editor-list').parent, 'focus');
  ScrollView.prototype.scrollTo.mockClear();
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 340 } }),
  );
  // The field ends at 648, and 64 more are kept for its message. The form ends at 400.
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 312 }));
  spies.forEach((spy) => spy.mockRestore());
});

test('a failed save says why, keeps what was typed, and can be tried again', async () => {
  await launchApp();
  await startDraft(app);
  phone.beforeSql = (statement) => {
    if (statement.startsWith('INSERT')) throw new Error('Error code 13: database or disk is full');
  };
  await app.seesText(/Your typing is not being kept\. Storage is full/);
  await app.tap('save');
  await app.sees('toast', /Storage is full/);
  phone.beforeSql = () => undefined;
  await app.tap('save');
  await app.sees('status', 'Draft');
  await app.sees('total', '20.00');
});

test('a pending payment unlocks when the store announces it, and a refund locks on resume', async () => {
  await launchApp();
  phone.store.nextPurchase = { reply: 'ok', state: 'pending' };
  await app.tap('export');
  await app.sees('buy', 'Buy for €7.49');
  expect(screen.queryByText(/sandbox/)).toBeNull();
  await app.tap('buy');
  await app.sees('store-message', /pending/);

  phone.store.owned[0].state = 'purchased';
  await act(async () => phone.store.announce());
  await app.counts('upgrade-sheet', 0);
  await app.tap('tab-settings');
  await app.counts('pro-active', 1);

  phone.store.owned = [];
  await app.becomes('active');
  await app.counts('get-pro', 1);
});

test('a release build without the module says "unavailable", and never uses the stand-in', async () => {
  const billingWhen = (isDevelopment) => {
    let billing;
    jest.isolateModules(() => {
      jest.doMock('../../src/native/platformModule', () => ({ platformModule: null }));
      const { createBilling } = require('../../src/native/billing/createBilling');
      globalThis.__DEV__ = isDevelopment;
      billing = createBilling();
      globalThis.__DEV__ = true;
    });
    return billing;
  };
  expect(await billingWhen(false).buy()).toEqual({ error: 'unavailable' });
  expect(billingWhen(true).isSandbox).toBe(true);
});

test('a logo is a square PNG in a file, which is backed up, wiped and restored', async () => {
  await launchApp();
  await app.tap('tab-settings');
  await app.tap('logo-setting');
  await buyPro(app);
  await app.tap('logo-setting');

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  launchImageLibraryAsync.mockRejectedValueOnce(
    coded('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions'),
  );
  await app.tap('choose-logo');
  await app.sees('logo-error', /needs access to the photo/);
  await app.tapNamed('Open settings');
  expect(openSettings).toHaveBeenCalled();

  phone.pickedImage = { width: 801, height: 3000, png: RED_PNG };
  await app.tap('choose-logo');
  await app.seesText('Remove logo');
  expect(phone.savedImage).toEqual({ width: 512, height: 512, format: 'png' });
  await app.tap('save');
  const backup = await app.exported('backup');
  const [name] = Object.keys(JSON.parse(backup.text).logos);

  await app.picks('restore', backup.text);
  await app.tap('cancel');
  await app.counts('cancel', 0);
  phone.pickedText = null;
  getDocumentAsync.mockClear();
  await deleteAll(app);
  expect([...phone.files.keys()]).toEqual([]);
  await app.tap('tab-settings');
  await app.counts('pro-active', 1);
  await app.tap('restore');
  await until(() =>
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true }),
  );
  await app.counts('restore-error', 0);
  await app.picks('restore', backup.text);
  await app.tap('confirm');
  await app.seesText('The backup was restored.');
  expect(phone.files.get(`file:///documents/logos/${name}`).toString('base64')).toBe(RED_PNG);
});

test('writing a logo again mends a damaged file, and leaves a sound one alone', async () => {
  await logoFiles.write('red', RED_PNG);
  phone.files.set('file:///documents/logos/red', Buffer.from('cut sho'));
  await logoFiles.write('red', RED_PNG);
  expect(await logoFiles.read('red')).toBe(RED_PNG);

  phone.beforeWrite = jest.fn();
  await logoFiles.write('red', RED_PNG);
  expect(phone.beforeWrite).not.toHaveBeenCalled();
});
