import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type { ItemSuggestion } from '../domain/store';
import { toIdentityKey, toSearchKey } from '../domain/text';
import type { Sql } from '../native/database/types';

const SHOWN = 10;
/** "Most sold" looks this many receipts back, so that it follows the season and stays quick. */
const RECENT_RECEIPTS = 500;
/** A price is looked for in this many of an item's lines, or a new currency would read them all. */
const RECENT_LINES = 500;
const IS_SALE = `status IN ('issued', 'paid')`;

const MOST_SOLD = `
  SELECT itemKey, sum(${IS_SALE}) AS score, max(lineItems.seq) AS latest
  FROM (SELECT id, status FROM receipts ORDER BY seq DESC LIMIT ${RECENT_RECEIPTS}) AS recent
  CROSS JOIN lineItems ON receiptId = recent.id
  WHERE status <> 'voided'
  GROUP BY itemKey ORDER BY score DESC, latest DESC LIMIT ${SHOWN}`;

// Those that start with the text come first.
const MATCHING = `
  SELECT itemKey, (instr(itemKey, ?1) = 1) * 1000000000 + count(*) AS score, max(seq) AS latest
  FROM lineItems WHERE instr(itemKey, ?1)
  GROUP BY itemKey ORDER BY score DESC, latest DESC LIMIT ${SHOWN}`;

const SAME_SPELLING = 'line.itemKey = item.itemKey AND line.description = item.description';

/** Steps through the index from one spelling of each key to the next, and reads only recent lines. */
const selectSpellings = (keys: string) => `
  WITH RECURSIVE item (itemKey, score, description) AS (
    SELECT itemKey, score, '' FROM (${keys})
    UNION ALL
    SELECT itemKey, score, (
      SELECT min(description) FROM lineItems AS line
      WHERE line.itemKey = item.itemKey AND line.description > item.description)
    FROM item WHERE description IS NOT NULL)
  SELECT item.*, min(seq) AS oldest, max(seq) AS latest, count(*) AS uses
  FROM item CROSS JOIN lineItems ON seq IN (
    SELECT seq FROM lineItems AS line WHERE ${SAME_SPELLING} ORDER BY seq DESC LIMIT ${RECENT_LINES})
  GROUP BY item.description`;

const lastLine = (where: string, order: string) => `
  (SELECT json_array(${IS_SALE}, ${order}, unitPrice, untaxed)
   FROM lineItems AS line CROSS JOIN receipts ON receipts.id = receiptId
   WHERE ${SAME_SPELLING} AND line.seq >= item.oldest AND currency = ?2 AND ${where}
   ORDER BY ${order} DESC LIMIT 1)`;

// With no sale, the newest Draft's price stands in: an old Draft that is saved again is no newer.
const PRICED_LINE = `coalesce(
  ${lastLine(IS_SALE, 'line.seq')},
  ${lastLine(`status IN ('draft', 'refunded')`, 'receipts.seq')})`;

interface Spelling {
  description: string;
  score: number;
  latest: number;
  uses: number;
  pricedLine: string | null;
}

type PricedLine = [isSale: number, order: number, unitPrice: number, untaxed: number];

function toSuggestion(spellings: Spelling[]): ItemSuggestion {
  const lines = spellings.flatMap(({ pricedLine }) =>
    pricedLine ? [JSON.parse(pricedLine) as PricedLine] : [],
  );
  const [last] = orderBy(lines, [0, 1], ['desc', 'desc']);
  return {
    description: maxBy(spellings, 'latest')?.description ?? '',
    unitPrice: last?.[2] ?? null,
    untaxed: Boolean(last?.[3]),
  };
}

/** Search ignores accents, but "Bò" and "Bơ" are two items, each with its own price. */
export async function suggestItems(
  sql: Sql,
  text: string,
  currency: string,
): Promise<ItemSuggestion[]> {
  const key = toSearchKey(text);
  const spellings = await sql.all<Spelling>(
    `SELECT description, score, latest, uses, ${PRICED_LINE} AS pricedLine
     FROM (${selectSpellings(key ? MATCHING : MOST_SOLD)}) AS item`,
    [key, currency],
  );
  const items = Object.values(
    groupBy(spellings, ({ description }) => `:${toIdentityKey(description)}`),
  );
  const ranks = [
    (item: Spelling[]) => item[0]?.score,
    (item: Spelling[]) => sumBy(item, 'uses'),
    (item: Spelling[]) => maxBy(item, 'latest')?.latest,
  ];
  return orderBy(items, ranks, ['desc', 'desc', 'desc']).slice(0, SHOWN).map(toSuggestion);
}
