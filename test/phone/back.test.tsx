import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { startDraft } from '../acceptance';
import { app, isIos, launchApp, until } from './app';

let handlers;
beforeEach(() => {
  handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.push(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
});

/** The back swipe on iOS. On Android the system's Back, which the latest listener gets first. */
const goBack = () =>
  isIos ? app.back() : act(async () => handlers.findLast((handler) => handler()));

test('going back with unsaved work asks, and Keep editing keeps it', async () => {
  await launchApp();
  await startDraft(app);
  await goBack();
  await app.tap('leave-stay');
  await app.holds('line-1-description', 'Tea');
  await app.counts('leave-stay', 0);
  await goBack();
  await app.tap('leave-discard');
  await app.seesText('No receipts yet');
});

test('going back during a save ends on the receipt, and then goes to the list', async () => {
  await launchApp();
  await startDraft(app);
  const release = await app.holdWrites();
  await app.tap('save');
  await goBack();
  await release();
  await app.sees('status', 'Draft');
  await app.counts('leave-save', 0);
  await goBack();
  await app.sees('receipt-row', /Tea/);
});

test('a swipe that was under way as Save was tapped loses neither the receipt nor the tabs', async () => {
  await launchApp();
  await app.tap('new-receipt');
  const release = await app.holdWrites();
  await app.tap('save');
  const editor = screen.container.queryAll((it) => Boolean(it.props.onDismissed)).at(-1);
  await act(async () => editor.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
  await release();
  // The native stack can't take the swipe back, so the receipt's screen may stand in the editor's place.
  await until(() =>
    expect(screen.queryByTestId('status') ?? screen.queryByTestId('receipt-row')).toBeTruthy(),
  );
  if (screen.queryByTestId('status')) await goBack();
  await app.sees('receipt-row', /R-0001/);
  await app.counts('tab-receipts', 1);
});
