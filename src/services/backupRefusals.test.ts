import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { expectRoundTrip, readEverything } from '../../test/support/backup';
import {
  createBackupText as backUp,
  createTestDeps,
  hasher,
} from '../../test/support/dependencies';
import { noop, restoreText as restore, toPickedFile, uuid } from '../../test/support/dependencies';
import { BLUE_PNG, RED_PNG } from '../../test/support/images';
import { createStockedDeps } from '../../test/support/shop';
import { toCanonicalJson } from '../documents/backup/format';
import { translateError } from '../i18n';
import { checkBackup, restoreBackup } from './backup';

let shop;
let good;
beforeAll(async () => {
  shop = await createStockedDeps();
  good = await backUp(shop);
});

/** The good file with a change, and a checksum that is right for it. */
async function altered(change) {
  const file = JSON.parse(good);
  change(file.data, file);
  return JSON.stringify({
    ...file,
    checksum: await hasher.hashText(toCanonicalJson(file.data ?? null)),
  });
}

describe('a bad file', () => {
  const BAD = {
    backupEmpty: () => ' \n',
    backupCutOff: () => good.slice(0, good.length / 2),
    backupNotJson: () => 'receipt_number,receipt_total\r\nR-1,5.00',
    backupFormat: () => '{}',
    backupNewer: () => good.replace('"version":2', '"version":3').replace('Lena', 'Mona'),
    backupVersion: () => good.replace('"version":2', '"version":0'),
    backupChecksum: () => good.replace('"receiptId":"1', '"receiptId":"2'),
    backupReference: () =>
      altered((data) => void (data.receipts.shift(), (data.receipts[0].currency = '?'))),
    backupRecord: () => altered((data) => (data.lineItems[1].unitPrice = 5.5)),
    backupDuplicate: () => altered((data) => (data.receipts[1].number = 'r-0001')),
    backupTotals: () => altered((data) => data.receipts[0].total++),
    backupHistory: () => altered((data) => data.statusEvents.shift()),
    backupCounts: () => altered((_, file) => file.counts.receipts++),
    backupLogo: () => good.replace(RED_PNG, BLUE_PNG),
  };

  test('gets the message of the first check that it fails, and changes nothing', async () => {
    const before = await readEverything(shop);
    const messages = new Set();
    for (const [code, make] of Object.entries(BAD)) {
      const error = await restore(shop, await make()).catch((thrown) => thrown);
      expect(error.code).toBe(code);
      messages.add(translateError(error));
    }
    expect(messages.size).toBe(Object.keys(BAD).length);
    expect([...messages].join()).toContain('lineItems[1].unitPrice');
    expect(await readEverything(shop)).toEqual(before);
  });

  test.each([
    ['cash below the total', 'backupTotals', (data) => (data.receipts[0].cashReceived = 1)],
    ['tax said to be included', 'backupTotals', (data) => (data.receipts[0].taxIncluded = true)],
    ['a line said to be untaxed', 'backupTotals', (data) => (data.lineItems[0].untaxed = true)],
    [
      'a Draft with print settings',
      'backupHistory',
      ({ receipts }) => (receipts[3].printSnapshot = receipts[0].printSnapshot),
    ],
    [
      'a rate above 100%',
      'backupRecord',
      ({ receipts }) => Object.assign(receipts[3], { taxRateBp: 10_000, taxRateExtra: 1 }),
    ],
    [
      'a default rate above 100%',
      'backupRecord',
      ({ settings }) => Object.assign(settings, { defaultTaxBp: 10_000, defaultTaxExtra: 1 }),
    ],
    ['an archived starter', 'backupRecord', (data) => (data.templates[0].archived = true)],
    ['two lines in one place', 'backupDuplicate', (data) => (data.lineItems[1].position = 1)],
    ['an id twice', 'backupDuplicate', (data) => data.customers.push(data.customers[0])],
    ['a step out of Voided', 'backupRecord', (data) => (data.statusEvents[1].from = 'voided')],
  ])('with %s is refused', async (_, code, change) => {
    await expect(restore(shop, await altered(change))).rejects.toMatchObject({ code });
    expect(shop.folder.list()).toEqual(['sales-receipt.db']);
  });

  test('names the number that it has twice', async () => {
    const error = await restore(shop, await BAD.backupDuplicate()).catch((thrown) => thrown);
    expect(translateError(error)).toContain('(r-0001)');
  });

  test('that is cut off just after any bracket is called cut off', async () => {
    for (const { index } of good.slice(0, -1).matchAll(/[{}[\]]/g)) {
      const cut = good.slice(0, index + 1);
      await expect(restore(shop, cut)).rejects.toMatchObject({ code: 'backupCutOff' });
    }
  });

  test('over the size limit is not read', async () => {
    const file = { size: 500_000_001, read: vi.fn() };
    expect(translateError(await checkBackup(shop, file, noop).catch((it) => it))).toContain(
      '500 MB',
    );
    expect(file.read).not.toHaveBeenCalled();
  });

  test.each([
    ['[', '{"a":[1,2]},', 'backupFormat'],
    ['{"data":{"rows":[', '"text",', 'backupFormat'],
    ['{"note":"', 'long ', 'backupFormat'],
    ['{"format":"receipt-backup","version":3,"data":{"more":[', '{"a":1},', 'backupNewer'],
    ['', 'a,b;', 'backupNotJson'],
    ['', 'x', 'backupNotJson'],
  ])('of 400 MB that goes %s%s… is refused from its start', async (head, unit, code) => {
    const start = toPickedFile(head + unit.repeat(5e6 / unit.length));
    // Reading past these 5 MB would fail in another way.
    const file = { ...start, size: 400e6 };
    await expect(checkBackup(shop, file, noop)).rejects.toMatchObject({ code });
  });

  test('with 300,000 empty records is refused at the first', async () => {
    const text = await altered((data) => {
      Object.assign(data, { receipts: Array(300_000).fill({}), lineItems: [], statusEvents: [] });
    });
    const error = await restore(shop, text).catch((thrown) => thrown);
    expect(translateError(error)).toContain('receipts[0].number');
  });

  /** Either a clear refusal, or records that the Store takes and can back up again. */
  async function expectClearOutcome(text) {
    const deps = await createTestDeps({ isPro: true });
    const backup = await checkBackup(deps, toPickedFile(text), noop).catch((error) => error);
    if (backup instanceof Error) return void expect(backup.code).toMatch(/^backup/);
    await restoreBackup(deps, backup);
    await expectRoundTrip(deps);
  }

  test('with damaged text is clearly refused', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(30), fc.string({ maxLength: 3 }), (at, cut, put) => {
        const place = at % good.length;
        return expectClearOutcome(good.slice(0, place) + put + good.slice(place + cut));
      }),
      { numRuns: 300 },
    ));

  test('with any value changed under a right checksum is refused or sound', () => {
    const listSlots = (node) =>
      Object.entries(node).flatMap(([key, value]) => [
        [node, key],
        ...(value && typeof value === 'object' ? listSlots(value) : []),
      ]);
    const odd = fc.constantFrom(
      undefined,
      null,
      -1,
      0,
      1,
      1e300,
      '',
      'draft',
      true,
      [],
      {},
      uuid(1),
    );
    return fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat()), odd, async (at, value) =>
        expectClearOutcome(
          await altered((_, file) => {
            const slots = listSlots(file);
            const [node, key] = slots[at % slots.length];
            node[key] = value;
          }),
        ),
      ),
      { numRuns: 600 },
    );
  });
});
