import type * as z from 'zod/mini';
import type { RegionDefaults } from '../domain/defaults';
import { AppError, requireRecord } from '../domain/errors';
import type { Settings } from '../domain/records';
import type { Sql } from '../native/database/types';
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
export function validate<T>(schema: z.ZodMiniType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success)
    throw new AppError('invalid', result.error.issues[0]?.path.join('.'), result.error);
  return result.data;
}

export const readSettings = async (sql: Sql): Promise<Settings> =>
  requireRecord((await settingsTable.select(sql, ''))[0]);

export async function requirePro(sql: Sql): Promise<void> {
  if (!(await readSettings(sql)).isPro) throw new AppError('proOnly');
}
