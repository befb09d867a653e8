import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';
import { startDraft } from '../acceptance';
import { app, isIos, launchApp } from './app';
import { phone } from './phone';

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

test('a number is selected once, as it takes the focus', async () => {
  await launchApp();
  await startDraft(app);
  await app.type('line-1-price', '12.50');
  const price = await app.find('line-1-price');
  const setSelection = TextInput.prototype.setSelection.mockClear();
  await fireEvent(price, 'focus');
  // With this prop, Android selects again in the middle of typing.
  expect(price.props.selectTextOnFocus).toBe(isIos);
  expect(setSelection.mock.calls).toEqual(isIos ? [] : [[0, 5]]);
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
  await app.sees('receipt-row', /Lena.*€1\.234,50/);
});

test('a kill just after a slow save offers no unsaved work', async () => {
  await launchApp();
  await startDraft(app, 'Lena');
  const release = await app.holdWrites();
  await app.type('line-1-price', '30');
  await app.tap('save');
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  // The save drops the recovery row, and the kill comes before the editor can drop it again.
  let drops = 0;
  phone.beforeSql = (statement) => {
    if (statement.startsWith('DELETE FROM recovery') && ++drops > 1) throw new Error('Killed');
  };
  await release();
  await app.sees('status', 'Draft');
  phone.beforeSql = () => undefined;
  await app.restart();
  await app.sees('receipt-row', /Lena.*30\.00/);
  await app.counts('recovery-discard', 0);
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

describe('a field that the keyboard has covered', () => {
  const { scrollTo } = ScrollView.prototype;
  let spies;
  const resize = () =>
    fireEvent(screen.getByTestId('editor-list').parent, 'layout', {
      nativeEvent: { layout: { height: 300 } },
    });

  beforeEach(async () => {
    await launchApp();
    await startDraft(app);
    const at = (top, height) => (report) => report(0, top, 390, height);
    spies = [
      jest
        .spyOn(TextInput.State, 'currentlyFocusedInput')
        .mockReturnValue({ measureInWindow: at(600, 48) }),
      jest.spyOn(View.prototype, 'measureInWindow').mockImplementation(at(100, 300)),
    ];
    await fireEvent(screen.getByTestId('editor-list').parent, 'focus');
    scrollTo.mockClear();
  });
  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  test('is scrolled into view', async () => {
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 340 } }),
    );
    // The field ends at 648, and 64 more are kept for its message. The form ends at 400.
    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 312 }));
  });

  test('is followed when the form resizes, but not once the user has scrolled away', async () => {
    await resize();
    expect(scrollTo).toHaveBeenCalledTimes(1);
    await fireEvent(screen.getByTestId('editor-list'), 'scrollBeginDrag');
    await resize();
    expect(scrollTo).toHaveBeenCalledTimes(1);
  });
});

test('a line that is drawn with the focus takes it by autoFocus, which brings Android’s keyboard', async () => {
  await launchApp();
  await startDraft(app);
  const { focus } = TextInput.prototype;
  focus.mockClear();
  await app.tap('add-line');
  expect((await app.find('line-2-description')).props.autoFocus).toBe(true);
  expect(focus).not.toHaveBeenCalled();
  await fireEvent(screen.getByTestId('line-2-description'), 'submitEditing');
  expect(focus).toHaveBeenCalledTimes(1);
});

test('a sheet that opens as the document picker closes is shown, and so are later ones', async () => {
  await launchApp();
  await app.tap('tab-settings');
  const { text } = await app.exported('backup');
  phone.isPickerClosing = true;
  await app.picks('restore', text);
  await app.tap('cancel');
  phone.isPickerClosing = false;
  await app.counts('cancel', 0);
  await app.tap('delete-all');
  await app.counts('confirm-text', 1);
});

test('closing the date picker changes nothing', async () => {
  await launchApp();
  await startDraft(app);
  const { accessibilityLabel } = screen.getByTestId('issue-date').props;
  await app.tap('issue-date');
  if (isIos) await app.tap('issue-date');
  else await fireEvent(await app.find('issue-date-picker'), 'dismiss');
  await app.counts('issue-date-picker', 0);
  expect(screen.getByTestId('issue-date')).toHaveAccessibleName(accessibilityLabel);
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
