import { startDraft } from '../test/acceptance';
import { expect, test } from './app';

async function saveAgain(app, check) {
  for (let round = 0; round < 3; round++) {
    await app.tap('save');
    await app.tap('edit');
    await check();
  }
  await app.tap('save');
}

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });
  test('points and commas both work, and survive saving', async ({ app }) => {
    await startDraft(app);
    await app.type('line-1-quantity', '0,2');
    await app.type('line-1-price', '1234.50');
    await app.type('tax-rate', '9.5');
    await saveAgain(app, async () => {
      await app.holds('line-1-quantity', '0,2');
      await app.holds('tax-rate', '9,5');
      await app.sees('total', '270,36');
    });
    const { text } = await app.exported('export-csv');
    expect(text).toMatch(
      /,EUR,.*,9\.50,23\.46,270\.36,,1,Tea,0\.2,1234\.50,246\.90,false,,false,246\.90,,,,\r\n$/,
    );
    await app.tap('preview');
    await expect(app.find('paper-a4')).toBeChecked();
    expect(await app.printed('share')).toContain('1.234,50');
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('1 March stays 1 March', async ({ app }) => {
      await startDraft(app);
      await app.type('issue-date', '2026-03-01');
      await saveAgain(app, () => app.holds('issue-date', '2026-03-01'));
      expect((await app.exported('export-csv')).text).toContain(',2026-03-01,');
      await app.tap('share');
      expect(await app.printed('business-skip')).toContain('Mar 1, 2026');
      await app.back();
      await app.sees('receipt-row', /Mar\s1,\s2026/);
    });
  });
}

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });
  test('New at 23:30 on 30 June is dated 30 June', async ({ app }) => {
    await app.page.clock.setSystemTime(new Date('2026-07-01T03:30:00Z'));
    await app.tap('new-receipt');
    await app.holds('issue-date', '2026-06-30');
  });
});

/** In the page: where each of these pieces of an element's text starts, from the left. */
function findLefts(element, pieces) {
  const node = document.createTreeWalker(element, NodeFilter.SHOW_TEXT).nextNode();
  return pieces.map((piece) => {
    const range = new Range();
    range.setStart(node, node.data.indexOf(piece));
    range.setEnd(node, node.data.indexOf(piece) + piece.length);
    return range.getBoundingClientRect().left;
  });
}

test('digit groups keep their order on the screens, beside Arabic and Hebrew', async ({ app }) => {
  const expectInOrder = async (...pieces) => {
    const text = app.page
      .getByText(new RegExp(pieces.join('.*').replace('+', '\\+')))
      .filter({ visible: true })
      .last();
    const lefts = await text.evaluate(findLefts, pieces);
    expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
  };
  await startDraft(app, 'ليلى');
  await app.type('line-1-description', 'כבל 12 34 56');
  await app.tap('add-line');
  await expectInOrder('12', '34', '56');
  await app.tap('customer-details');
  await app.type('customer-email', 'دبي');
  await app.type('customer-phone', '+971 50 123 4567');
  await app.type('customer-address', 'טלפון: 04 555 0199');
  await app.type('notes', 'للتحويل:\n1234 5678 9012');
  await app.tap('save-customer');
  await app.tap('save');
  await app.sees('status', 'Draft');
  await expectInOrder('04', '555', '0199');
  await expectInOrder('1234', '5678', '9012');
  await app.back();
  await app.tap('tab-customers');
  await expectInOrder('+971', '50', '123', '4567');
});
