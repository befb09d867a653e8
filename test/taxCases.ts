import { seesTotals } from './acceptance';
import taxCases from './cases/tax.json';

const grouped = (figure) => figure.replace(/\B(?=(\d{3})+\.)/g, ',');

/** Types each case of tax.json, and hands its figures to `check` while they are on the screen. */
export async function typeTaxCases(app, check = () => undefined) {
  await app.tap('new-receipt');
  await app.tap('add-line');
  const switches = { 'tax-included': false, 'line-1-untaxed': false, 'line-2-untaxed': false };
  async function turn(id, value = false) {
    if (switches[id] !== value) await app.tap(id);
    switches[id] = value;
  }
  for (const { lines, discount, taxRate, included, expected } of taxCases) {
    await app.type('tax-rate', taxRate);
    await turn('tax-included', included);
    await app.type('discount-value', discount.value);
    await app.tap(`discount-${discount.type}`);
    for (const [index, given] of [lines[0], lines[1]].entries()) {
      await app.type(`line-${index + 1}-description`, given ? 'Item' : '');
      await app.type(`line-${index + 1}-quantity`, given?.qty ?? '1');
      await app.type(`line-${index + 1}-price`, given?.price ?? '');
      await turn(`line-${index + 1}-untaxed`, given?.untaxed);
    }
    const figures = Object.values(expected).map(grouped);
    await seesTotals(app, ...figures);
    await check(figures);
  }
}
