import type * as z from 'zod/mini';
import type { Sql, SqlValue } from '../native/database/types';

interface TableSpec<Row, Written> {
  name: string;
  /** The record's fields, each of which is a column. */
  shape: Record<keyof Row, z.ZodMiniType>;
  /** Columns that exist for look-up only, and are worked out on each write. */
  derived?: Record<string, (row: Written) => string>;
}

export interface Table<Row, Written = Row> {
  /** `clause` is all that follows `FROM table`. */
  select(sql: Sql, clause: string, params?: SqlValue[]): Promise<Row[]>;
  /** All rows in the order of writing, a page at a time. */
  selectPages(sql: Sql): AsyncIterable<Row[]>;
  /** If a row breaks a constraint, those before it stay until the transaction ends. */
  insert(sql: Sql, rows: readonly Written[]): Promise<void>;
  /** Updates in place if the key exists, so that nothing cascades. */
  put(sql: Sql, row: Written, key?: string): Promise<void>;
}

// A page takes some tens of milliseconds to check where there is no JIT.
const VALUES_PER_PAGE = 8000;
const quoted = (column: string) => `"${column}"`;

/** A field's type, inside any `nullable` or default. */
function getBaseType({ def }: z.ZodMiniType): string {
  return 'innerType' in def ? getBaseType(def.innerType as z.ZodMiniType) : def.type;
}

// Rows cross to and from SQLite as JSON: it is far faster than a value at a time on web, and
// integers stay integers on iOS, which binds every number as a double.
export function defineTable<Row extends object, Written extends Row = Row>(
  spec: TableSpec<Row, Written>,
): Table<Row, Written> {
  const { name, derived = {} } = spec;
  const fields = Object.keys(spec.shape) as (keyof Row & string)[];
  const derivations = Object.values(derived);
  const columns = [...fields, ...Object.keys(derived)].map(quoted);

  const asJson = (field: keyof Row & string) => {
    const type = getBaseType(spec.shape[field]);
    if (type === 'boolean') return `json(iif("${field}", 'true', 'false'))`;
    return type === 'object' || type === 'array' ? `json("${field}")` : quoted(field);
  };
  const record = `json_object(${fields.map((field) => `'${field}', ${asJson(field)}`).join()})`;
  const insertion = `INTO ${name} (${columns.join()})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM jsonb_each(?) WHERE true`;

  const encode = (rows: readonly Written[]) =>
    JSON.stringify(
      rows.map((row) => [
        ...fields.map((field) => row[field]),
        ...derivations.map((derive) => derive(row)),
      ]),
    );

  return {
    select: (sql, clause, params) =>
      selectJson(sql, `SELECT ${record} AS record FROM ${name} ${clause}`, params),
    async *selectPages(sql) {
      const size = Math.ceil(VALUES_PER_PAGE / Math.max(fields.length, 4));
      for (let after = 0; ;) {
        const rows = await selectJson<[rowid: number, Row]>(
          sql,
          `SELECT '[' || rowid || ',' || ${record} || ']' AS record FROM ${name}
           WHERE rowid > ? ORDER BY rowid LIMIT ?`,
          [after, size],
        );
        if (rows.length > 0) yield rows.map(([, row]) => row);
        if (rows.length < size) return;
        after = rows[size - 1]?.[0] ?? after;
      }
    },
    async insert(sql, rows) {
      if (rows.length > 0) await sql.all(`INSERT OR FAIL ${insertion}`, [encode(rows)]);
    },
    async put(sql, row, key = 'id') {
      const updates = columns
        .filter((column) => column !== quoted(key))
        .map((column) => `${column} = excluded.${column}`);
      await sql.all(`INSERT ${insertion} ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`, [
        encode([row]),
      ]);
    },
  };
}

/** The first column of each row, which the query must call `value`. */
export async function selectValues<T>(sql: Sql, query: string, params?: SqlValue[]): Promise<T[]> {
  return (await sql.all<{ value: T }>(query, params)).map((row) => row.value);
}

/**
 * Parses each row's JSON, which the query must call `record`. They cross as one text, which is far
 * faster than a row at a time. SQLite keeps a subquery's order for an aggregate such as this.
 */
export async function selectJson<T>(sql: Sql, query: string, params?: SqlValue[]): Promise<T[]> {
  const joined = `SELECT group_concat(record) AS value FROM (${query})`;
  const [records] = await selectValues<string | null>(sql, joined, params);
  return JSON.parse(`[${records ?? ''}]`) as T[];
}

/** `from` is all that follows `FROM`. */
export async function countRows(sql: Sql, from: string, params?: SqlValue[]): Promise<number> {
  const [count = 0] = await selectValues<number>(
    sql,
    `SELECT count(*) AS value FROM ${from}`,
    params,
  );
  return count;
}
