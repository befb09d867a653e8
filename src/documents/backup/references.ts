import { AppError } from '../../domain/errors';
import type { ListName } from '../../domain/records';
import { toJsonObject } from './format';

// A saved view may outlive its customer, so that link is not listed.
const LINKS: { list: ListName; field: string; target: ListName }[] = [
  { list: 'lineItems', field: 'receiptId', target: 'receipts' },
  { list: 'statusEvents', field: 'receiptId', target: 'receipts' },
  { list: 'receipts', field: 'customerId', target: 'customers' },
  { list: 'receipts', field: 'templateId', target: 'templates' },
];

/** Notes ids as the lists go by, in any order. It assumes nothing about the records' shapes. */
export function createReferenceChecker() {
  const ids = new Map(LINKS.map(({ target }) => [target, new Set<unknown>()]));
  // Each id that was referred to before it was seen, and the first record that did so.
  const links = LINKS.map((link) => ({ ...link, waiting: new Map<unknown, number>() }));

  return {
    /** `first` is the place of the first of these records in their list. */
    add(name: ListName, page: unknown[], first: number): void {
      const records = page.map(toJsonObject);
      const own = ids.get(name);
      if (own) for (const { id } of records) own.add(id);
      for (const { list, field, target, waiting } of links) {
        if (list !== name) continue;
        const known = ids.get(target);
        records.forEach(({ [field]: id }, index) => {
          if (id != null && !waiting.has(id) && !known?.has(id)) waiting.set(id, first + index);
        });
      }
    },

    check(): void {
      for (const { list, field, target, waiting } of links) {
        const known = ids.get(target);
        waiting.forEach((index, id) => {
          if (!known?.has(id)) throw new AppError('backupReference', `${list}[${index}].${field}`);
        });
      }
    },
  };
}
