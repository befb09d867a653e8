import { ACTIVE_FILTER, hasFreeSlot } from '../domain/allowance';
import { dayOf } from '../domain/day';
import { CLASSIC } from '../domain/defaults';
import { numberKey, receiptNumber } from '../domain/numbering';
import { blankContent, contentOf, lookOf, newDraft, withContent } from '../domain/receipt';
import type { ReceiptWithLines } from '../domain/receipt';
import { contentSchema, type ReceiptContent, type Settings } from '../domain/records';
import { found, Refusal } from '../domain/refusal';
import { canMove, needsLines, type Move } from '../domain/status';
import type { Store } from '../domain/store';
import type { Sql } from '../native/ports';
import { checked, readSettings, requirePro, type StoreContext } from './common';
import { linkCustomer } from './customers';
import { freeCounter, isTaken } from './numbers';
import { countMatching, readReceipt } from './receiptQueries';
import { dropRecovery } from './recovery';
import { lineItemsTable, receiptsTable, statusEventsTable } from './tables';
import { readTemplate } from './templates';

type Seed = Omit<ReceiptContent, 'number' | 'issueDate'>;

async function readDraft(sql: Sql, id: string): Promise<ReceiptWithLines> {
  const receipt = found(await readReceipt(sql, id));
  if (receipt.status !== 'draft') throw new Refusal('notDraft');
  return receipt;
}

/** Without Pro, a Draft may keep the custom template that it has, but take no other. */
async function checkTemplate(sql: Sql, draft: ReceiptWithLines, templateId: string) {
  const { builtIn } = found(await readTemplate(sql, templateId));
  if (!builtIn && templateId !== draft.templateId) await requirePro(sql);
}

async function markSaved(sql: Sql, id: string): Promise<void> {
  await sql.all('DELETE FROM provisionalDrafts WHERE receiptId = ?', [id]);
  await dropRecovery(sql, id);
}

/** New starts with the last-used template and payment method. */
async function blankSeed(sql: Sql, settings: Settings): Promise<Seed> {
  const blank = blankContent(settings);
  const [last] = await receiptsTable.select(sql, 'ORDER BY seq DESC LIMIT 1');
  if (!last) return blank;
  const { paymentMethod } = settings.paymentMethods.includes(last.paymentMethod) ? last : blank;
  return { ...blank, paymentMethod, templateId: last.templateId };
}

export function receiptWriteMethods({ db, now, newId }: StoreContext) {
  async function putReceipt(sql: Sql, receipt: ReceiptWithLines): Promise<void> {
    await receiptsTable.put(sql, receipt);
    await sql.all('DELETE FROM lineItems WHERE receiptId = ?', [receipt.id]);
    await lineItemsTable.insert(
      sql,
      receipt.lines.map((line, index) => ({
        ...line,
        id: newId(),
        receiptId: receipt.id,
        position: index + 1,
      })),
    );
  }

  /** The one way that a receipt comes to be, so the free limit has no way round it. */
  async function insertDraft(sql: Sql, settings: Settings, seed: Seed) {
    if (!settings.isPro && !hasFreeSlot(await countMatching(sql, ACTIVE_FILTER))) {
      throw new Refusal('freeLimit');
    }
    const counter = await freeCounter(sql, settings);
    await sql.all('UPDATE settings SET nextNumber = ?', [counter + 1]);

    const allowed = settings.isPro || found(await readTemplate(sql, seed.templateId)).builtIn;
    const instant = now();
    const receipt = withContent(newDraft(newId(), instant.toISOString()), {
      ...seed,
      number: receiptNumber({ ...settings, nextNumber: counter }),
      issueDate: dayOf(instant),
      templateId: allowed ? seed.templateId : CLASSIC.id,
    });
    await putReceipt(sql, receipt);
    return { id: receipt.id, counter };
  }

  async function move(sql: Sql, receipt: ReceiptWithLines, to: Move): Promise<ReceiptWithLines> {
    if (!canMove(receipt.status, to)) throw new Refusal('forbiddenMove');
    if (needsLines(to) && receipt.lines.length === 0) throw new Refusal('noLines');

    const at = now().toISOString();
    const moved = { ...receipt, status: to, updatedAt: at };
    if (receipt.status === 'draft') {
      const { business } = await readSettings(sql);
      moved.businessSnapshot = business.name ? business : null;
      moved.templateSnapshot = lookOf(found(await readTemplate(sql, receipt.templateId)));
    }
    await receiptsTable.put(sql, moved);
    await statusEventsTable.insert(sql, [
      { id: newId(), receiptId: receipt.id, from: receipt.status, to, at },
    ]);
    return moved;
  }

  return {
    createDraft: () =>
      db.write(async (sql) => {
        const settings = await readSettings(sql);
        const { id, counter } = await insertDraft(sql, settings, await blankSeed(sql, settings));
        await sql.all('INSERT INTO provisionalDrafts VALUES (?, ?)', [id, counter]);
        return id;
      }),

    duplicate: (id) =>
      db.write(async (sql) => {
        const original = contentOf(found(await readReceipt(sql, id)));
        return (await insertDraft(sql, await readSettings(sql), original)).id;
      }),

    saveDraft: (id, typed, moves = []) =>
      db.write(async (sql) => {
        const draft = await readDraft(sql, id);
        const content = checked(contentSchema, typed);
        if (await isTaken(sql, content.number, id))
          throw new Refusal('numberTaken', content.number);
        await checkTemplate(sql, draft, content.templateId);

        let receipt = withContent(
          { ...draft, updatedAt: now().toISOString() },
          { ...content, customerId: await linkCustomer(sql, content, { now, newId }) },
        );
        await putReceipt(sql, receipt);
        await markSaved(sql, id);
        for (const to of moves) receipt = await move(sql, receipt, to);
      }),

    chooseTemplate: (id, templateId) =>
      db.write(async (sql) => {
        const draft = await readDraft(sql, id);
        await checkTemplate(sql, draft, templateId);
        await receiptsTable.put(sql, { ...draft, templateId, updatedAt: now().toISOString() });
      }),

    changeStatus: (id, to) =>
      db.write(async (sql) => {
        await move(sql, found(await readReceipt(sql, id)), to);
        await markSaved(sql, id);
      }),

    retireNumber: (number) =>
      db.writeQuietly(async (sql) => {
        await sql.all('INSERT OR IGNORE INTO sentNumbers VALUES (?)', [numberKey(number)]);
      }),

    deleteDraft: (id) =>
      db.write(async (sql) => {
        await readDraft(sql, id);
        await sql.all('DELETE FROM receipts WHERE id = ?', [id]);
      }),
  } satisfies Partial<Store>;
}
