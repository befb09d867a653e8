import { wrapErrors } from '../domain/errors';
import type { Sql } from '../native/database/types';

type Work<T> = (sql: Sql) => Promise<T>;

export interface Connection {
  /** Runs with no write in between, so that several statements see the same data. */
  read<T>(work: Work<T>): Promise<T>;
  /** Runs in one transaction, then waits for the change listener. */
  write<T>(work: Work<T>): Promise<T>;
  /** A transaction that changes nothing a screen shows. */
  writeSilently<T>(work: Work<T>): Promise<T>;
  /** Runs with nothing beside it, even if the database did not open. */
  exclusive<T>(work: () => Promise<T>): Promise<T>;
  /** Changes the files alone, then goes on with the database that `reopen` finds among them. */
  replace(change: () => Promise<void>, reopen: () => Promise<Sql>): Promise<void>;
}

// expo-sqlite's own transaction helpers roll each other back when they overlap.
export async function inTransaction<T>(sql: Sql, work: Work<T>): Promise<T> {
  await sql.exec('BEGIN');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this failure would hide the real one.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

// Holds no result, so that the queue keeps no record in memory.
const settled = (...work: Promise<unknown>[]) => Promise.allSettled(work).then(() => undefined);

/**
 * Takes work at once: it waits for `opening`, and fails as that does. A write runs alone, in its
 * turn. The reads between two writes run together, since each step is a trip to another thread.
 */
export function createConnection(opening: Promise<Sql>, onChange: () => unknown): Connection {
  let lastWrite = settled(opening);
  let allWork = lastWrite;

  function read<T>(work: Work<T>) {
    const result = wrapErrors('readFailed', () => lastWrite.then(() => opening).then(work));
    allWork = settled(allWork, result);
    return result;
  }

  function exclusive<T>(work: () => Promise<T>) {
    const result = wrapErrors('writeFailed', () => allWork.then(work));
    allWork = lastWrite = settled(result);
    return result;
  }

  const writeSilently = <T>(work: Work<T>) =>
    exclusive(async () => inTransaction(await opening, work));

  return {
    read,
    exclusive,
    writeSilently,
    async write(work) {
      const result = await writeSilently(work);
      await onChange();
      return result;
    },
    async replace(change, reopen) {
      await exclusive(() => change().finally(() => settled((opening = reopen()))));
      await onChange();
    },
  };
}
