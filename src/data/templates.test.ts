import { expect, test } from 'vitest';
import { uuid } from '../../test/support/dependencies';
import { BRAND, createStockedDeps } from '../../test/support/shop';
import { CLASSIC_TEMPLATE } from '../domain/defaults';
import { loadPages } from '../services/pdf';

const refused = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const OTHER = { ...BRAND, id: uuid(9100), name: 'Other', logoPath: null };

test('starter templates, and a template that a Draft uses, stay', async () => {
  const { store, edit, draft } = await createStockedDeps();
  await refused(store.saveTemplate({ ...CLASSIC_TEMPLATE, footer: 'Mine' }), 'starterTemplate');
  await refused(store.deleteTemplate(CLASSIC_TEMPLATE.id), 'starterTemplate');
  await edit(draft, { templateId: BRAND.id });
  await refused(store.checkTemplateDeletion(BRAND.id), 'templateInUse');
  await refused(store.deleteTemplate(BRAND.id), 'templateInUse');
});

test('a template that only issued receipts use can go, and their pages stay as they were', async () => {
  const deps = await createStockedDeps();
  const { store, paid } = deps;
  const before = await store.getReceipt(paid);
  const { html } = await loadPages(deps, before);
  await store.deleteTemplate(BRAND.id);

  expect((await store.listTemplates()).map(({ name }) => name)).not.toContain('Brand');
  expect(await store.getReceipt(paid)).toEqual(before);
  expect((await loadPages(deps, before)).html).toBe(html);
  expect((await store.getReceipt(await store.duplicate(paid))).templateId).toBe(
    CLASSIC_TEMPLATE.id,
  );
  await store.saveTemplate({ ...OTHER, name: 'Brand' });
});

test('two templates can’t share a name', async () => {
  const { store } = await createStockedDeps();
  await refused(store.saveTemplate({ ...OTHER, name: ' BRAND' }), 'nameTaken');
  await refused(store.saveTemplate({ ...OTHER, name: 'classic' }), 'nameTaken');
  await store.saveTemplate({ ...BRAND, name: 'BRAND', logoPath: null });
});

test('the next receipt takes a template that was just made, and then the last-used one leads', async () => {
  const { store, sell } = await createStockedDeps();
  const findTemplateId = async (id) => (await store.getReceipt(id)).templateId;
  await store.saveTemplate(OTHER, true);
  await store.abandonEdit(await store.createDraft());
  const next = await store.createDraft();
  expect(await findTemplateId(next)).toBe(OTHER.id);

  await sell({ templateId: CLASSIC_TEMPLATE.id });
  expect(await findTemplateId(await store.createDraft())).toBe(CLASSIC_TEMPLATE.id);
});
