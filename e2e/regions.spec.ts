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
    expect(text).toMatch(/,EUR,.*,9\.50,23\.46,270\.36,,1,Tea,0\.2,1234\.50,246\.90\r\n$/);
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
