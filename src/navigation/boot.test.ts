import { expect, test, vi } from 'vitest';
import { US } from '../../test/support/receipts';
import { bootOn } from './boot';

test('starting over keeps the Store, and a double tap on "Try again" reopens it once', async () => {
  const openDatabase = vi.fn().mockRejectedValue(new Error('I/O error'));
  const start = bootOn({ region: US, openDatabase, outbox: {}, preferences: { read: vi.fn() } });
  const { kit } = await start();
  expect((await start()).kit).toBe(kit);

  const [first, second] = await Promise.all([start(kit), start(kit)]);
  expect(first.kit).not.toBe(kit);
  expect(second.kit).toBe(first.kit);
  expect(openDatabase).toHaveBeenCalledTimes(2);
});
