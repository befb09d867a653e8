import axe from 'axe-core';
import { fillSale, goPro } from '../test/acceptance';
import { createBackupText } from '../test/support/dependencies';
import { createStockedDeps } from '../test/support/shop';
import { expect, test } from './app';

// Visits every screen and sheet. SHOTS=<folder> also keeps a picture of each.
const VIEWS = [
  { name: '390-light', width: 390, height: 844, colorScheme: 'light' },
  { name: '320-dark', width: 320, height: 568, colorScheme: 'dark' },
  { name: '1024-dark', width: 1024, height: 768, colorScheme: 'dark' },
  // A browser reports no font scale, so the short window stands in for it in the editor.
  { name: '390-large', width: 390, height: 499, colorScheme: 'light', isLarge: true },
  ...(process.env.SHOTS
    ? [
        { name: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
        { name: '320-light', width: 320, height: 568, colorScheme: 'light' },
        { name: '1024-light', width: 1024, height: 768, colorScheme: 'light' },
      ]
    : []),
];

/** In the page: doubles the text, as a phone's largest font setting does. Headers and tabs don't grow. */
function doubleText() {
  window.doubled ??= new Set();
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!rule.style || window.doubled.has(rule)) continue;
    window.doubled.add(rule);
    for (const name of ['font-size', 'line-height']) {
      const value = rule.style.getPropertyValue(name);
      if (value.endsWith('px')) rule.style.setProperty(name, `${2 * parseFloat(value)}px`);
    }
  }
  for (const label of document.querySelectorAll('[role="tab"] [dir]'))
    label.style.font = '12px/16px sans-serif';
}

/** In the page: controls that are too small for a thumb, and text that runs off the side. */
function misfits() {
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const small = [
    ...document.querySelectorAll(
      'button, input, textarea, [role="radio"], [role="checkbox"], [role="tab"]',
    ),
  ].filter(
    (element) => isShown(element) && Math.min(element.offsetWidth, element.offsetHeight) < 44,
  );
  const outside = [...document.querySelectorAll('[dir="auto"]')].filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return isShown(element) && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
  });
  return [...small, ...outside].map((element) => element.ariaLabel ?? element.textContent);
}

async function findViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // The frames allow no script, so axe can't enter them.
  const options = { iframes: false, resultTypes: ['violations'] };
  return page.evaluate(async (given) => (await window.axe.run(given)).violations, options);
}

async function tour(app, look) {
  const visit = async (name, ...taps) => {
    for (const id of taps) await (id === 'back' ? app.back() : app.tap(id));
    await look(name);
  };
  await visit('empty-list');
  await visit('empty-customers', 'tab-customers');
  await visit('free-filter', 'tab-receipts', 'filter');
  await visit('upgrade', 'save-view');
  await visit('new', 'cancel', 'cancel', 'new-receipt');
  await fillSale(app);
  await app.type('customer-name', 'Lena Café and Bakery of Market Lane');
  await app.type('line-2-quantity', '1,250');
  await visit('fault');
  await visit('leave', 'back');
  await app.tap('leave-stay');
  await app.type('line-2-quantity', '1');
  await visit('editor-end', 'customer-details', 'notes');
  await app.tap('add-cash-received');
  await app.type('cash-received', '50');
  await visit('payment', 'add-payment-reference');
  await visit('language', 'language');
  await visit('undo', 'cancel', 'line-1', 'line-1-remove');
  await app.tap('undo');
  await visit('preview', 'preview');
  await visit('confirm', 'back', 'paid-and-share');
  await app.tap('confirm');
  await visit('business-sheet', 'business-name');
  await visit('detail', 'business-skip');
  await visit('settings', 'back', 'tab-settings');
  await app.picks('restore', '{}');
  await visit('restore-error', 'restore-error');
  await visit('erase', 'delete-all');
  await app.tap('cancel');
  await app.picks('restore', await createBackupText(await createStockedDeps()));
  await visit('restore', 'restore-summary');
  await app.tap('confirm');
  await app.counts('toast', 1);
  await visit('list', 'tab-receipts');
  await goPro(app);
  await visit('pro-filter', 'filter');
  await visit('filtered', 'filter-draft', 'filter-apply');
  await visit('draft', 'receipt-row');
  await visit('export', 'back', 'export', 'export-range');
  await visit('customers', 'back', 'tab-customers');
  await visit('customer', 'customer-row');
  await visit('templates', 'back', 'tab-templates');
  await visit('starter', 'template-row');
  await visit('template', 'back', 'tab-settings', 'logo-setting');
  for (const form of ['business', 'numbering', 'defaults', 'wording', 'privacy'])
    await visit(form, 'back', `${form}-setting`);
  await app.page.evaluate(() => localStorage.clear());
  await app.restart();
  await app.counts('disclaimer-accept', 1);
  await visit('welcome');
}

for (const { name: view, width, height, colorScheme, isLarge } of VIEWS) {
  test.describe(view, () => {
    test.use({ viewport: { width, height }, colorScheme });

    test('every screen fits, and passes axe', async ({ app }) => {
      test.slow();
      const faults = [];
      let count = 0;
      await tour(app, async (name) => {
        await app.page.waitForTimeout(300);
        if (isLarge) await app.page.evaluate(doubleText);
        await app.page.waitForTimeout(150);
        if (process.env.SHOTS) {
          const number = String(++count).padStart(2, '0');
          await app.page.screenshot({ path: `${process.env.SHOTS}/${view}/${number}-${name}.png` });
        }
        const violations = await findViolations(app.page);
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        faults.push(
          ...serious.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${name}: ${id} ${html.slice(0, 150)}`),
          ),
          ...(await app.page.evaluate(misfits)).map((what) => `${name}: misfit ${what}`),
        );
      });
      expect(faults).toEqual([]);
    });
  });
}
