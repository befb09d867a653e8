import { ACTIVE_FILTER, hasFreeSlot } from '../domain/allowance';
import { toDay } from '../domain/day';
import { CLASSIC_TEMPLATE } from '../domain/defaults';
import { AppError, requireRecord } from '../domain/errors';
import { formatReceiptNumber, toNumberKey } from '../domain/numbering';
import {
  applyContent,
  createBlankContent,
  createDraftBase,
  pickTemplateStyle,
  toContent,
  toCustomerDetails,
} from '../domain/receipt';
import {
  resolvePrintSettings,
  type InitialContent,
  type ReceiptWithLines,
} from '../domain/receipt';
import { contentSchema, type Settings } from '../domain/records';
import { canTransition, needsLines, type StatusTransition } from '../domain/status';
import type { Store } from '../domain/store';
import { isSameName } from '../domain/text';
import type { Sql } from '../native/database/types';
import { readSettings, requirePro, validate, type StoreContext } from './common';
import { findCurrentCustomer, linkCustomer } from './customers';
import { findFreeCounter, findNumberUse } from './numbers';
import { countMatching, readReceipt } from './receiptQueries';
import { dropRecovery } from './recovery';
import { lineItemsTable, receiptsTable, statusEventsTable } from './tables';
import { readTemplate } from './templates';

async function readDraft(sql: Sql, id: string): Promise<ReceiptWithLines> {
  const receipt = requireRecord(await readReceipt(sql, id));
  if (receipt.status !== 'draft') throw new AppError('notDraft');
  return receipt;
}

/** Without Pro, a Draft may keep the custom template that it has, but take no other. */
async function checkTemplate(sql: Sql, draft: ReceiptWithLines, templateId: string) {
  const { builtIn } = requireRecord(await readTemplate(sql, templateId));
  if (!builtIn && templateId !== draft.templateId) await requirePro(sql);
}

async function markSaved(sql: Sql, id: string): Promise<void> {
  // From here on, the last-used template is this receipt's.
  await sql.all(
    `UPDATE settings SET nextTemplateId = NULL
     WHERE nextTemplateId IS NOT NULL AND EXISTS (SELECT 1 FROM provisionalDrafts WHERE receiptId = ?)`,
    [id],
  );
  await sql.all('DELETE FROM provisionalDrafts WHERE receiptId = ?', [id]);
  await dropRecovery(sql, id);
}

/** New starts with the last-used template and payment method. */
async function createInitialContent(sql: Sql, settings: Settings): Promise<InitialContent> {
  const blank = createBlankContent(settings);
  const [last] = await receiptsTable.select(sql, 'ORDER BY seq DESC LIMIT 1');
  return {
    ...blank,
    paymentMethod:
      settings.paymentMethods.find((it) => last && isSameName(it, last.paymentMethod)) ??
      blank.paymentMethod,
    templateId: settings.nextTemplateId ?? last?.templateId ?? blank.templateId,
  };
}

export function createReceiptWriteMethods({ db, now, newId, region }: StoreContext) {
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
  async function insertDraft(sql: Sql, settings: Settings, content: InitialContent) {
    if (!settings.isPro && !hasFreeSlot(await countMatching(sql, ACTIVE_FILTER))) {
      throw new AppError('freeLimit');
    }
    const counter = await findFreeCounter(sql, settings);
    await sql.all('UPDATE settings SET nextNumber = ?', [counter + 1]);

    const template = await readTemplate(sql, content.templateId);
    const allowed = template && (settings.isPro || template.builtIn);
    const instant = now();
    const receipt = applyContent(createDraftBase(newId(), instant.toISOString()), {
      ...content,
      number: formatReceiptNumber({ ...settings, nextNumber: counter }),
      issueDate: toDay(instant),
      templateId: allowed ? content.templateId : CLASSIC_TEMPLATE.id,
    });
    await putReceipt(sql, receipt);
    await sql.all('INSERT INTO provisionalDrafts VALUES (?, ?)', [receipt.id, counter]);
    return receipt.id;
  }

  async function transition(
    sql: Sql,
    receipt: ReceiptWithLines,
    to: StatusTransition,
  ): Promise<ReceiptWithLines> {
    if (!canTransition(receipt.status, to)) throw new AppError('forbiddenTransition');
    if (needsLines(to) && receipt.lines.length === 0) throw new AppError('noLines');

    const at = now().toISOString();
    const changed = { ...receipt, status: to, updatedAt: at };
    if (receipt.status === 'draft') {
      const settings = await readSettings(sql);
      const { business } = settings;
      changed.printSnapshot = resolvePrintSettings(receipt, settings, region.format);
      changed.businessSnapshot = business.name ? business : null;
      changed.templateSnapshot = pickTemplateStyle(
        requireRecord(await readTemplate(sql, receipt.templateId)),
      );
    }
    await receiptsTable.put(sql, changed);
    await statusEventsTable.insert(sql, [
      { id: newId(), receiptId: receipt.id, from: receipt.status, to, at },
    ]);
    return changed;
  }

  return {
    createDraft: () =>
      db.write(async (sql) => {
        const settings = await readSettings(sql);
        return insertDraft(sql, settings, await createInitialContent(sql, settings));
      }),

    duplicate: (id) =>
      db.write(async (sql) => {
        const original = toContent(requireRecord(await readReceipt(sql, id)));
        const customer = await findCurrentCustomer(sql, original);
        return insertDraft(sql, await readSettings(sql), {
          ...original,
          customerId: customer?.id ?? null,
          ...(customer && { customerSnapshot: toCustomerDetails(customer) }),
          // These belong to the one payment.
          paymentReference: '',
          cashReceived: null,
        });
      }),

    saveDraft: (id, typed, transitions = []) =>
      db.write(async (sql) => {
        const draft = await readDraft(sql, id);
        const content = validate(contentSchema, typed);
        if ((await findNumberUse(sql, content.number, id)) === 'taken') {
          throw new AppError('numberTaken', content.number);
        }
        await checkTemplate(sql, draft, content.templateId);

        let receipt = applyContent(
          { ...draft, updatedAt: now().toISOString() },
          { ...content, customerId: await linkCustomer(sql, content, { now, newId }) },
        );
        await putReceipt(sql, receipt);
        await markSaved(sql, id);
        for (const to of transitions) receipt = await transition(sql, receipt, to);
      }),

    chooseTemplate: (id, templateId) =>
      db.write(async (sql) => {
        const draft = await readDraft(sql, id);
        await checkTemplate(sql, draft, templateId);
        await receiptsTable.put(sql, { ...draft, templateId, updatedAt: now().toISOString() });
      }),

    changeStatus: (id, to) =>
      db.write(async (sql) => {
        const receipt = requireRecord(await readReceipt(sql, id));
        // Written again, so that its prices count as the latest sale's.
        if (receipt.status === 'draft') await putReceipt(sql, receipt);
        await transition(sql, receipt, to);
        await markSaved(sql, id);
      }),

    retireNumber: (number) =>
      db.writeSilently(async (sql) => {
        await sql.all('INSERT OR IGNORE INTO sentNumbers VALUES (?)', [toNumberKey(number)]);
      }),

    deleteDraft: (id) =>
      db.write(async (sql) => {
        await readDraft(sql, id);
        await sql.all('DELETE FROM receipts WHERE id = ?', [id]);
      }),
  } satisfies Partial<Store>;
}
