import { act, fireEvent, screen } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileSharer } from '../../src/native/files/fileSharer';
import { fillSale, saveDraft } from '../acceptance';
import { receipt, renderPages } from '../support/receipts';
import { app, isIos, launchApp, until } from './app';
import { coded, phone } from './phone';

const filesIn = (folder) => [...phone.files.keys()].filter((uri) => uri.startsWith(folder));
const isIdle = (id) => until(() => expect(screen.getByTestId(id)).not.toBeBusy());

const readDrafts = () =>
  phone.database
    .prepare(
      'SELECT number FROM receipts WHERE id NOT IN (SELECT receiptId FROM provisionalDrafts)',
    )
    .all();

async function openPreview({ isNamed = true } = {}) {
  await launchApp();
  await app.tap('new-receipt');
  await fillSale(app);
  await app.type('receipt-number', '7/2026');
  await app.tap('preview');
  if (isNamed) {
    await app.tap('add-business');
    await app.type('business-name', 'Harbour Tea');
    await app.tap('business-save');
    await app.counts('business-save', 0);
    await until(() =>
      expect(screen.getByTestId('pdf-frame').props.source.html).toContain('Harbour'),
    );
  }
  return (await app.find('pdf-frame')).props;
}

test('Share prints the previewed pages with these exact options, and names the file', async () => {
  const frame = await openPreview();
  expect(frame).toMatchObject({
    javaScriptEnabled: false,
    textZoom: 100,
    nestedScrollEnabled: true,
  });
  expect(await app.printed('share')).toContain('7/2026');
  expect(printToFileAsync.mock.calls).toEqual([
    [{ html: frame.source.html, width: 612, height: 792, textZoom: 100 }],
  ]);
  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/^file:\/\/\/cache\/Outgoing\/[^/]+\/Receipt-7-2026\.pdf$/),
      { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: 'Receipt-7-2026.pdf' },
    ],
  ]);

  await isIdle('share');
  await app.tap('paper-roll');
  await until(() => expect(screen.getByTestId('paper-roll')).toBeChecked());
  await app.printed('share');
  const [{ html, width, height }] = printToFileAsync.mock.lastCall;
  expect(html).toContain(`size:227pt ${height}pt`);
  expect([width, Number.isInteger(height)]).toEqual([227, true]);

  expect(filesIn('file:///cache')).toHaveLength(2);
  for (const uri of filesIn('file:///cache')) phone.modified.set(uri, 0);
  await app.restart();
  await app.sees('receipt-row', /7\/2026/);
  expect(filesIn('file:///cache')).toEqual([]);
});

test('Share asks for a missing business name, and a cancel saves and shares nothing', async () => {
  await openPreview({ isNamed: false });
  await app.tap('share');
  await app.find('business-name');
  const [sheet] = screen.container.queryAll((it) => Boolean(it.props.onAccessibilityEscape));
  await act(async () => sheet.props.onAccessibilityEscape());
  await isIdle('share');
  expect([readDrafts(), phone.shared]).toEqual([[], []]);

  await app.tap('share');
  await app.type('business-name', 'Harbour Tea');
  expect(await app.printed('business-save')).toContain('Harbour Tea');
  expect(readDrafts()).toEqual([{ number: '7/2026' }]);
});

test('a Draft with no items is neither shared nor saved', async () => {
  await launchApp();
  await app.tap('new-receipt');
  await app.tap('preview');
  await app.tap('share');
  await app.sees('toast', 'Add at least one item first.');
  expect([readDrafts(), phone.shared]).toEqual([[], []]);
});

test('the preview is drawn again after the system ends its process', async () => {
  await openPreview();
  const ended = screen.getByTestId('pdf-frame');
  const event = isIos ? 'onContentProcessDidTerminate' : 'onRenderProcessGone';
  await act(async () => ended.props[event]?.({ nativeEvent: { didCrash: false } }));
  // Android can't use a web view again once its process has gone.
  expect(screen.getByTestId('pdf-frame') === ended).toBe(false);
  expect(screen.getByTestId('pdf-frame').props.source.html).toContain('24.84');
});

test('taps on a paper and a template all count, however close together', async () => {
  await openPreview();
  const chips = [
    ...['paper-a4', 'paper-roll58'].map((id) => screen.getByTestId(id)),
    screen.getByLabelText('Modern'),
  ];
  await act(async () => {
    for (const chip of chips) chip.props.onClick({ nativeEvent: {} });
  });
  await until(() => expect(screen.getByTestId('paper-roll58')).toBeChecked());
  expect(screen.getByLabelText('Modern')).toBeChecked();
});

if (isIos) {
  test('Save to files opens the share sheet, and claims nothing', async () => {
    await openPreview();
    expect(await app.printed('save-to-files')).toContain('24.84');
    await isIdle('save-to-files');
    await app.counts('toast', 0);
  });
} else {
  test('Save to files writes into a picked folder; a cancel or a failure leaves no file', async () => {
    await openPreview();
    const folder = phone.pickedFolder;
    phone.pickedFolder = null;
    await app.tap('save-to-files');
    await until(() => expect(printToFileAsync).toHaveBeenCalled());
    await isIdle('save-to-files');
    await app.counts('toast', 0);

    phone.pickedFolder = folder;
    phone.beforeWrite = jest.fn().mockImplementationOnce(() => {
      throw new Error('write failed: ENOSPC');
    });
    await app.tap('save-to-files');
    await app.sees('toast', /Storage is full/);
    expect(filesIn(folder)).toEqual([]);

    await app.tap('save-to-files');
    await app.sees('toast', 'Saved Receipt-7-2026.pdf');
    expect(phone.files.get(`${folder}/Receipt-7-2026.pdf`).toString()).toContain('24.84');
    expect([phone.createdType, shareAsync.mock.calls]).toEqual(['application/pdf', []]);
  });
}

test('Print hands over the PDF, and closing the print dialog is no failure', async () => {
  await openPreview();
  printAsync.mockRejectedValueOnce(coded('ERR_PRINT_INCOMPLETE', 'Printing did not complete'));
  await app.tap('print');
  await until(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.calls).toEqual([[{ uri: expect.stringMatching(/Receipt-7-2026\.pdf$/) }]]);
  await isIdle('print');
  await app.counts('toast', 0);
});

test('a double tap prints once, with progress, and a failure can be tried again', async () => {
  await openPreview();
  const printing = Promise.withResolvers();
  printToFileAsync.mockReturnValueOnce(printing.promise);
  await app.tap('share');
  await fireEvent.press(screen.getByTestId('share'));
  await fireEvent.press(screen.getByTestId('print'));
  await until(() => expect(printToFileAsync).toHaveBeenCalled());
  expect(screen.getByTestId('share')).toBeBusy();

  await act(async () => printing.reject(new Error('renderer gone')));
  await app.sees('toast', /PDF could not be made.*renderer gone/);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  expect(await app.printed('share')).toContain('24.84');
});

test('a print that hangs is given up after 30 seconds', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => undefined));
  const sending = fileSharer
    .sendPages(renderPages(receipt()), 'share')
    .catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();
  expect(await sending).toBe('printTimeout');
});

test('"Paid and share" asks, takes the business name, and shares a paid receipt', async () => {
  await launchApp();
  await app.tap('new-receipt');
  await fillSale(app);
  await app.tap('paid-and-share');
  await app.tap('confirm');
  await app.type('business-name', 'Harbour Tea');
  expect(await app.printed('business-save')).toMatch(/Harbour Tea.*PAID.*\$24\.84/s);
  await app.sees('status-history', /Draft → Issued.*Issued → Paid/);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('choosing a template for a stored Draft changes nothing else', async () => {
  await launchApp();
  await saveDraft(app, 'Lena');
  // A namesake saved later, and unsaved work that a kill left.
  phone.database.exec(`
    INSERT INTO customers VALUES (1, 'c', 'Lena', NULL, NULL, NULL, '', 'lena', 'lena', '');
    INSERT INTO recovery SELECT id, '{}' FROM receipts`);
  const stored = () =>
    phone.database
      .prepare(
        `SELECT name, customerId, (SELECT form FROM recovery) AS form
         FROM receipts JOIN templates ON templates.id = templateId`,
      )
      .get();

  await app.tap('preview');
  await app.tapNamed('Modern');
  await until(() => expect(stored().name).toBe('Modern'));
  expect(stored()).toMatchObject({ customerId: null, form: '{}' });
});
