import { test as base } from '@playwright/test';
import { openChromiumPrinter, openWebKitPrinter } from '../test/support/pdf';

export { expect } from '@playwright/test';

// PDF_SET=whole prints every case in both engines. Otherwise a quick set is printed in Chromium.
export const isWhole = process.env.PDF_SET === 'whole';
export const ENGINES = isWhole ? ['Chromium', 'WebKit'] : ['Chromium'];

const OPENERS = { Chromium: openChromiumPrinter, WebKit: openWebKitPrinter };

/** `print(engine, pages)` gives a PDF's bytes. A worker starts each engine once. */
export const test = base.extend({
  print: [
    async ({ browser }, use) => {
      const printers = {};
      await use(async (engine, pages) => {
        printers[engine] ??= await OPENERS[engine](browser);
        return printers[engine].print(pages);
      });
      await Promise.all(Object.values(printers).map((printer) => printer.close()));
    },
    { scope: 'worker' },
  ],
});

/** A PDF's spaces are guessed from gaps, so text is compared without them. */
export const squeeze = (text) => text.replace(/[\s\p{Cf}]/gu, '');
