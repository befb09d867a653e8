import {
  differsByAccents,
  hasCommonContact,
  hasCompatibleContact,
  isSameCustomer,
} from '../domain/customers';
import { EMPTY_CUSTOMER } from '../domain/receipt';
import type { CustomerDetails, ReceiptFilter } from '../domain/records';
import { parseSearch, type SearchTerm } from '../domain/search';
import type { ListPosition } from '../domain/store';
import { isSameName, toSearchKey } from '../domain/text';
import type { Sql, SqlValue } from '../native/database/types';
import { and, condition, containsTerm, hasPhone, isAmong, or, type Condition } from './conditions';
import { readCustomer } from './customers';
import { selectValues } from './table';

export const listUsedMethods = (sql: Sql): Promise<string[]> =>
  selectValues(
    sql,
    `SELECT DISTINCT paymentMethod AS value FROM receipts WHERE paymentMethod <> ''`,
  );

function matchText(term: SearchTerm): Condition {
  const anywhere = containsTerm('searchText', term);
  if (term.beside.length === 0) return anywhere;
  const inField = (column: string) =>
    and(
      containsTerm(column, term),
      or(...term.beside.map((word) => condition(`instr(${column}, ?)`, word))),
    );
  const inItem = inField('itemKey');
  const inAnyItem = `EXISTS (SELECT 1 FROM lineItems WHERE receiptId = receipts.id AND ${inItem.text})`;
  return and(
    anywhere,
    or(inField('customerKey'), inField('numberKey'), condition(inAnyItem, ...inItem.params)),
  );
}

const matchTerm = (term: SearchTerm): Condition =>
  or(
    ...term.days.map((day) => condition('issueDate LIKE ?', day)),
    ...term.totals.map((total) => condition('total = ?', total)),
    hasPhone(term),
    matchText(term),
  );

interface NamedReceipts {
  /** The link and the details that these receipts have in common, as JSON. */
  signature: string;
  snapshot: string;
  linkedId: string | null;
  linkedName: string | null;
}

const SIGNATURE = 'json_array(customerId, customerSnapshot)';

/** The receipts that are linked to the customer, and those in their name that are no one else's. */
async function matchCustomer(
  sql: Sql,
  { customerId, customerName }: ReceiptFilter,
): Promise<Condition> {
  const saved = await readCustomer(sql, customerId);
  const customer = saved ?? { ...EMPTY_CUSTOMER, name: customerName ?? '' };
  if (!customer.name) return or();

  const key = toSearchKey(customer.name);
  const groups = await sql.all<NamedReceipts>(
    `SELECT ${SIGNATURE} AS signature, customerSnapshot AS snapshot, customerId AS linkedId,
       (SELECT name FROM customers WHERE id = customerId) AS linkedName
     FROM receipts WHERE customerKey = ? GROUP BY customerId, customerSnapshot`,
    [key],
  );
  const theirs = groups.filter(({ snapshot, linkedId, linkedName }) => {
    const details = JSON.parse(snapshot) as CustomerDetails;
    if (saved && linkedId === saved.id) {
      return (
        !differsByAccents(details.name, saved.name) ||
        hasCompatibleContact(details, saved) ||
        hasCommonContact(details, saved)
      );
    }
    const isFree = !saved || linkedName === null || differsByAccents(linkedName, customer.name);
    return isFree && isSameCustomer(details, customer);
  });
  const among = isAmong(
    SIGNATURE,
    theirs.map(({ signature }) => signature),
  );
  return condition(
    `seq IN (SELECT seq FROM receipts WHERE customerId = ? AND customerKey <> ?
       UNION ALL SELECT seq FROM receipts WHERE customerKey = ? AND ${among.text})`,
    customerId,
    key,
    key,
    ...among.params,
  );
}

async function matchMethod(sql: Sql, method: string): Promise<Condition> {
  const spellings = (await listUsedMethods(sql)).filter((used) => isSameName(used, method));
  return isAmong('paymentMethod', [method, ...spellings]);
}

/** All that follows `FROM receipts` for this filter, and the values that it binds. */
export async function buildWhere(
  sql: Sql,
  filter: ReceiptFilter,
  after?: ListPosition,
): Promise<[string, SqlValue[]]> {
  const ifSet = (text: string, value: SqlValue) => value !== null && condition(text, value);
  const { text, params } = and(
    filter.statuses.length > 0 && isAmong('status', filter.statuses),
    ifSet('issueDate >= ?', filter.from),
    ifSet('issueDate <= ?', filter.to),
    ifSet('total >= ?', filter.minTotal),
    ifSet('total <= ?', filter.maxTotal),
    (filter.customerId ?? filter.customerName) !== null && (await matchCustomer(sql, filter)),
    filter.paymentMethod !== null && (await matchMethod(sql, filter.paymentMethod)),
    after !== undefined &&
      condition(
        '(issueDate, createdAt, id) < (?, ?, ?)',
        after.issueDate,
        after.createdAt,
        after.id,
      ),
    ...parseSearch(filter.query).map(matchTerm),
  );
  return [`INDEXED BY receiptsByDate WHERE ${text}`, params];
}
