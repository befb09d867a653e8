import { expect, test, vi } from 'vitest';
import { US } from '../../test/support/receipts';
import { createLauncher } from './boot';

test('starting over keeps the Store, and a double tap on "Try again" reopens it once', async () => {
  const openDatabase = vi.fn().mockRejectedValue(new Error('I/O error'));
  const start = createLauncher({
    region: US,
    databases: { open: openDatabase },
    sharer: {},
    preferences: { read: vi.fn() },
  });
  const { deps } = await start();
  expect((await start()).deps).toBe(deps);

  const [first, second] = await Promise.all([start(deps), start(deps)]);
  expect(first.deps).not.toBe(deps);
  expect(second.deps).toBe(first.deps);
  expect(openDatabase).toHaveBeenCalledTimes(2);
});
