import { nameBusiness, seesTotals, startDraft } from '../test/acceptance';
import numberCases from '../test/cases/number-input.json';
import totalsCases from '../test/cases/totals.json';
import { typeTaxCases } from '../test/taxCases';
import { expect, test } from './app';

test('every totals case shows as it is typed', async ({ app }) => {
  await app.tap('new-receipt');
  await app.tap('add-line');
  await app.tap('add-line');
  const grouped = (figure) => figure.replace(/\B(?=(\d{3})+\.)/g, ',');
  const filled = [false, false, false];
  for (const { lines, discount, taxRate, expected } of totalsCases) {
    for (const index of [2, 1, 0]) {
      if (!lines[index] && !filled[index]) continue;
      await app.type(`line-${index + 1}-quantity`, lines[index]?.qty ?? '1');
      await app.type(`line-${index + 1}-price`, lines[index]?.price ?? '');
      filled[index] = Boolean(lines[index]);
    }
    await app.type('discount-value', discount.value);
    await app.tap(`discount-${discount.type}`);
    await app.type('tax-rate', taxRate);
    await seesTotals(app, ...Object.values(expected).map(grouped));
  }
});

/** The text of the PDF that the editor's preview prints, without spaces. */
async function printFromEditor(app) {
  await app.tap('preview');
  const text = await app.printed('share');
  await app.back();
  return text.replace(/\s/g, '');
}

test('every tax case shows as it is typed, and is read back from its PDF', async ({ app }) => {
  await nameBusiness(app);
  await typeTaxCases(app, async ([, discount, tax, total]) => {
    const page = await printFromEditor(app);
    expect(page).toContain(`$${total}`);
    for (const figure of [discount, tax]) if (figure !== '0.00') expect(page).toContain(figure);
  });
});

const INPUTS = {
  amount: 'line-1-price',
  quantity: 'line-1-quantity',
  percent: 'discount-value',
  tax: 'tax-rate',
};
const DECIMALS = { amount: 2, quantity: 3, percent: 2 };

for (const locale of new Set(numberCases.map((it) => it.locale))) {
  test.describe(locale, () => {
    test.use({ locale });
    const mark = new Intl.NumberFormat(`${locale}-u-nu-latn`).format(1.5)[1];

    /** As the app shows it, but for grouping. */
    function toShown({ field, value, rate }) {
      const plain = rate ?? (value / 10 ** DECIMALS[field]).toFixed(DECIMALS[field]);
      return (field === 'amount' ? plain : String(Number(plain))).replace('.', mark);
    }
    const ungrouped = (text) => text.replace(mark === '.' ? /[,'’\s]/g : /[.\s]/g, '');

    test('typed numbers are understood or refused, and reach the PDF', async ({ app }) => {
      const cases = numberCases.filter((it) => it.locale === locale);
      await nameBusiness(app);
      await startDraft(app);
      await app.tap('discount-percent');
      for (const { field, text, error } of cases.filter((it) => it.error)) {
        await app.type(INPUTS[field], text);
        await app.sees(`${INPUTS[field]}-error`, new RegExp(error.replace("'", '’'), 'i'));
        await app.isDisabled('save');
        await app.type(INPUTS[field], '1');
      }

      const valid = cases.filter((it) => !it.error);
      const rows = valid.filter(({ field }) => field === 'amount' || field === 'quantity');
      for (const [index, given] of rows.entries()) {
        const id = `line-${index + 2}`;
        await app.find(`line-${index + 1}-price`).press('Enter');
        await app.type(`${id}-description`, `Case${index}x`);
        await app.type(`${id}-price`, given.field === 'amount' ? given.text : '1');
        if (given.field === 'quantity') await app.type(`${id}-quantity`, given.text);
      }
      const rates = valid.filter((given) => !rows.includes(given));
      for (const { field, text } of rates) await app.type(INPUTS[field], text);

      const page = ungrouped(await printFromEditor(app));
      for (const [index, given] of rows.entries()) {
        const [row] = page.split(`Case${index}x`)[1].split('Case');
        expect(row, given.text).toContain(toShown(given));
      }
      for (const given of rates) expect(page, given.text).toContain(toShown(given));
    });
  });
}
