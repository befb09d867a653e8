import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { Text, TextInput, View } from 'react-native';
import { restoreBackupText } from '../acceptance';
import { EDITING } from '../editing';
import { typeTaxCases } from '../taxCases';
import { createBackupText, createTestDeps } from '../support/dependencies';
import { line } from '../support/receipts';
import { app, launchApp } from './app';

test.each(Object.keys(EDITING))('%s', async (name) => {
  await launchApp();
  await EDITING[name](app, expect);
});

test('every tax case shows as it is typed', async () => {
  await launchApp();
  await typeTaxCases(app);
});

/** How many inputs, texts and views one key in a price redraws. */
async function countRenders() {
  await app.type('line-2-price', '1');
  await app.counts('tap-guard', 0);
  const input = screen.getByTestId('line-2-price');
  const spies = [TextInput, Text, View].map(({ prototype }) => jest.spyOn(prototype, 'render'));
  const total = screen.getByTestId('total').children.join();
  // Not awaited, so that no timer's work is counted with the key's.
  act(() => input.props.onChangeText('12'));
  const counts = spies.map((spy) => spy.mock.calls.length);
  spies.forEach((spy) => spy.mockRestore());
  expect(screen.getByTestId('total').children.join()).not.toBe(total);
  return counts;
}

test('a key redraws its own field and the changed figures, with 3 lines or 200', async () => {
  const deps = await createTestDeps({ isPro: true });
  for (const count of [200, 3]) {
    const lines = Array.from({ length: count }, (_, index) => line(`Item ${index}`));
    await deps.sell({
      lines,
      taxRateBp: 887,
      taxRateExtra: 50,
      discountType: 'percent',
      discountValue: 1000,
    });
  }
  await launchApp();
  await restoreBackupText(app, await createBackupText(deps));

  const counts = [];
  for (const [row, count] of [3, 200].entries()) {
    await app.counts('receipt-row', 2);
    await fireEvent.press(screen.getAllByTestId('receipt-row')[row]);
    await app.tap('edit');
    await app.counts(`line-${count}`, 1);
    counts.push(await countRenders());
    await app.back();
    await app.tap('leave-discard');
    await app.counts('edit', 1);
    await app.back();
  }
  // The input, its label, and the two views of its outline. A figure is characters inside a text.
  expect(counts).toEqual([
    [1, 1, 2],
    [1, 1, 2],
  ]);
});
