import { wrapErrors, type AppErrorCode } from '../domain/errors';
import type { Sql } from '../native/database/types';

type Work<T> = (sql: Sql) => Promise<T>;

export interface Connection {
  /** Runs with no write in between, so that several statements see the same data. */
  read<T>(work: Work<T>): Promise<T>;
  /** Runs in one transaction, then waits for the change listener. */
  write<T>(work: Work<T>): Promise<T>;
  /** A transaction that changes nothing a screen shows. */
  writeSilently<T>(work: Work<T>): Promise<T>;
  /** Runs with nothing beside it, and in no transaction. */
  exclusive<T>(work: Work<T>): Promise<T>;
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

  const after = <T>(turn: Promise<unknown>, work: Work<T>, failure: AppErrorCode) =>
    wrapErrors(failure, () => turn.then(() => opening).then(work));

  function read<T>(work: Work<T>) {
    const result = after(lastWrite, work, 'readFailed');
    allWork = settled(allWork, result);
    return result;
  }

  function exclusive<T>(work: Work<T>) {
    const result = after(allWork, work, 'writeFailed');
    allWork = lastWrite = settled(result);
    return result;
  }

  const writeSilently = <T>(work: Work<T>) => exclusive((sql) => inTransaction(sql, work));

  return {
    read,
    exclusive,
    writeSilently,
    async write(work) {
      const result = await writeSilently(work);
      await onChange();
      return result;
    },
  };
}
