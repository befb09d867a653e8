import { saveDraft, startDraft } from '../test/acceptance';
import { expect, test } from './app';

// Late enough that a sheet has stopped sliding, and soon enough to be a double tap.
const GAP_MS = 280;

/** Taps twice at the top of a button, then at its bottom, since each is over something else next. */
async function tapEdgesTwice(app, id, check) {
  for (const edge of [0.1, 0.9]) {
    const { width, height } = await app.find(id).boundingBox();
    await app.tapTwice(id, GAP_MS, { x: width / 2, y: height * edge });
    await app.page.waitForTimeout(400);
    await check();
  }
}

async function cancelQuestion(app) {
  await app.counts('confirm', 1);
  await app.tapTwice('cancel', GAP_MS);
  await app.page.waitForTimeout(300);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

for (const [width, height] of [
  [390, 844],
  [1024, 768],
]) {
  test.describe(`at ${width} wide`, () => {
    test.use({ viewport: { width, height } });

    test('a double tap never answers the question that it opens', async ({ app }) => {
      await startDraft(app);
      for (const id of ['issue', 'paid-and-share']) {
        await tapEdgesTwice(app, id, () => cancelQuestion(app));
      }
      await app.tap('save');
      for (const id of ['delete', 'status-void'])
        await tapEdgesTwice(app, id, () => cancelQuestion(app));
      await app.sees('status', 'Draft');
    });
  });
}

test('a double tap does nothing on the screen that it opens', async ({ app }) => {
  await saveDraft(app);
  await app.tapTwice('edit', GAP_MS);
  await app.type('line-1-price', '30');
  await app.tap('preview');
  await app.counts('pdf-frame', 1);
  await app.tapTwice('back', GAP_MS);
  await app.page.waitForTimeout(300);
  await app.counts('leave-save', 0);
  await app.tapTwice('save', GAP_MS);
  await app.page.waitForTimeout(300);
  await app.sees('status', 'Draft');
});
