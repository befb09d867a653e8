import { asRefusal, type RefusalCode } from '../domain/refusal';
import type { Sql } from '../native/ports';

type Work<T> = (sql: Sql) => Promise<T>;

export interface Connection {
  /** Runs with no write in between, so that several statements see the same data. */
  read<T>(work: Work<T>): Promise<T>;
  /** Runs in one transaction, then waits for the change listener. */
  write<T>(work: Work<T>): Promise<T>;
  /** A transaction that changes nothing a screen shows. */
  writeQuietly<T>(work: Work<T>): Promise<T>;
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

export function connect(sql: Sql, onChange: () => unknown): Connection {
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<T>(work: () => Promise<T>, failure: RefusalCode): Promise<T> {
    const result = queue.then(work).catch((error: unknown) => {
      throw asRefusal(error, failure);
    });
    queue = result.catch(() => undefined);
    return result;
  }

  const writeQuietly = <T>(work: Work<T>) => enqueue(() => inTransaction(sql, work), 'writeFailed');

  return {
    read: (work) => enqueue(() => work(sql), 'readFailed'),
    writeQuietly,
    async write(work) {
      const result = await writeQuietly(work);
      await onChange();
      return result;
    },
  };
}
