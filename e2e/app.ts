import { expect, test as base } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { printInChromium, readPdf } from '../test/support/pdf';

export { expect };

/** A headless browser has no print dialog, so this notes what would have gone to it. */
function recordPrints() {
  const { get } = Object.getOwnPropertyDescriptor(HTMLIFrameElement.prototype, 'contentWindow');
  Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
    get() {
      const inner = get.call(this);
      inner.print = () => (window.prints ??= []).push({ html: this.srcdoc, title: document.title });
      return inner;
    },
  });
}

function holdWrites() {
  const { postMessage } = Worker.prototype;
  const held = [];
  Worker.prototype.postMessage = function (message) {
    if (message.data?.source === 'BEGIN') held.push(() => postMessage.call(this, message));
    else postMessage.call(this, message);
  };
  window.releaseWrites = () => {
    Worker.prototype.postMessage = postMessage;
    held.forEach((send) => send());
  };
}

export function createDriver(page) {
  // Screens beneath the top one stay in the page, hidden.
  const all = (id) =>
    page.locator(`[data-testid="${id}"]:not([aria-hidden="true"] *)`).filter({ visible: true });
  const find = (id) => all(id).first();
  const prints = () => page.evaluate(() => window.prints ?? []);

  /** A closed line has no inputs, so a seller taps it first. */
  async function openLine(id) {
    const [, row] = /^(line-\d+)-/.exec(id) ?? [];
    if (!row) return;
    await expect(find(row).or(find(id))).toBeVisible();
    if (await find(row).isVisible()) await find(row).click();
  }

  return {
    page,
    all,
    find,
    prints,
    tap: (id) => find(id).click(),
    tapNamed: (name) => page.getByLabel(name, { exact: true }).filter({ visible: true }).click(),
    async type(id, text) {
      await openLine(id);
      await find(id).fill(text);
    },
    /** Two taps on one spot, whatever is under it by the second. */
    async tapTwice(id, gap = 120, position) {
      await find(id).hover({ position });
      for (const wait of [gap, 0]) {
        await page.mouse.down();
        await page.mouse.up();
        await page.waitForTimeout(wait);
      }
    },
    async typeAfterScrolling(id, text) {
      await openLine(id);
      await find(id).press('End');
      await find('editor-list').evaluate((list) => list.scrollTo({ y: 20_000, animated: false }));
      await expect(find(id)).not.toBeInViewport();
      await page.keyboard.type(text);
    },
    /** Makes the database keep every write waiting, until the function that this returns is called. */
    async holdWrites() {
      await page.evaluate(holdWrites);
      return () => page.evaluate(() => window.releaseWrites());
    },
    lists: (id, texts) => expect(all(id)).toHaveText(texts),
    isChecked: (id) => expect(find(id)).toBeChecked(),
    hasTitle: (name) => expect(page.getByRole('heading', { name, level: 1 })).toBeVisible(),
    back: () => find('back').click(),
    sees: (id, text) => expect(find(id)).toHaveText(text),
    seesText: (text) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    holds: (id, value) => expect(find(id)).toHaveValue(value),
    counts: (id, count) => expect(all(id)).toHaveCount(count),
    isDisabled: (id) => expect(find(id)).toBeDisabled(),
    restart: () => page.reload(),
    goOffline: () => page.context().setOffline(true),

    async exported(id) {
      const [download] = await Promise.all([page.waitForEvent('download'), find(id).click()]);
      const text = await readFile(await download.path(), 'utf8');
      return { name: download.suggestedFilename(), text };
    },

    async picks(id, content, name = 'backup.json', mimeType = 'application/json') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), find(id).click()]);
      await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
    },

    /** The text of a real PDF of what this button sends to the print dialog. */
    async printed(id) {
      const before = (await prints()).length;
      await find(id).click();
      // A seller with no business name is asked for one, and here goes on without.
      const skip = id.startsWith('business') ? null : find('business-skip');
      await expect
        .poll(
          async () => {
            if (await skip?.isVisible()) await skip.click({ timeout: 1000 }).catch(() => undefined);
            return (await prints()).length;
          },
          { intervals: [50] },
        )
        .toBe(before + 1);
      const pdf = await printInChromium(page.context().browser(), (await prints()).at(-1).html);
      return (await readPdf(pdf)).text;
    },
  };
}

/** Every test also shows that nothing threw, and that no other origin was asked for anything. */
export const test = base.extend({
  async app({ page, context }, use) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.replace(/^blob:/, '').startsWith(process.env.APP_URL)) faults.push(url);
    });
    await page.addInitScript(recordPrints);
    await page.goto(process.env.APP_URL);
    const app = createDriver(page);
    await app.tap('disclaimer-accept');
    await use(app);
    expect(faults).toEqual([]);
  },
});
