import type * as z from 'zod/mini';
import type { RegionDefaults } from '../domain/defaults';
import type { Settings } from '../domain/records';
import { found, Refusal } from '../domain/refusal';
import type { Sql } from '../native/ports';
import type { Connection } from './connection';
import { settingsTable } from './tables';

/** What the Store needs from outside, so that tests can fix the clock and the ids. */
export interface StoreEnvironment {
  now(): Date;
  newId(): string;
  region: RegionDefaults;
}

export interface StoreContext extends StoreEnvironment {
  db: Connection;
}

/** Nothing is stored that a restore would refuse. */
export function checked<T>(schema: z.ZodMiniType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new Refusal('invalid', result.error.issues[0]?.path.join('.'));
  return result.data;
}

export const readSettings = async (sql: Sql): Promise<Settings> =>
  found((await settingsTable.select(sql, ''))[0]);

export async function requirePro(sql: Sql): Promise<void> {
  if (!(await readSettings(sql)).isPro) throw new Refusal('proOnly');
}
