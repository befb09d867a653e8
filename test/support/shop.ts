import { EMPTY_FILTER, STARTER_TEMPLATES } from '../../src/domain/defaults';
import { saveTemplate } from '../../src/services/logos';
import { createTestDeps, uuid } from './dependencies';
import { RED_PNG } from './images';
import { BUSINESS, customer, line, SALE } from './receipts';

export const BRAND = {
  id: uuid(9001),
  name: 'Brand',
  layout: 'modern',
  accentColor: '#A4262C',
  footer: 'Old footer',
};
export const LENA = uuid(9002);

/** A Pro shop with some of every kind of record. */
export async function createStockedDeps(options = {}) {
  const deps = await createTestDeps({ isPro: true, ...options });
  const { store, sell } = deps;
  await store.updateSettings({ business: BUSINESS, defaultTaxBp: 825, paper: 'roll' });
  await saveTemplate(deps, BRAND, RED_PNG);
  const lena = customer('Lena Café', { address: '48 Market Lane' });
  await store.saveCustomer(LENA, lena);
  await store.saveView('Lena', { ...EMPTY_FILTER, customerId: LENA, statuses: ['paid'] });

  const paid = await sell(
    { ...SALE, customerId: LENA, customerSnapshot: lena, templateId: BRAND.id },
    ['issued', 'paid'],
  );
  await sell({ lines: [line('抹茶 🍵\n"large"', 9_999_999_999, 125)] }, ['paid', 'refunded']);
  await sell({ templateId: STARTER_TEMPLATES[1].id }, ['voided']);
  const draft = await sell({
    ...SALE,
    discountType: 'fixed',
    discountValue: 3000,
    currency: 'EUR',
  });
  return Object.assign(deps, { paid, draft });
}
