import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AppError } from '../domain/errors';
import { createConnection } from './connection';

const sql = { exec: async () => undefined };
const job = fc.record({
  kind: fc.constantFrom('read', 'write', 'writeSilently', 'exclusive'),
  fails: fc.boolean(),
});

test('only reads overlap, and nothing overtakes a write or is overtaken by one', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(job), async (scheduler, jobs) => {
      const db = createConnection(scheduler.schedule(Promise.resolve(sql)), () => undefined);
      const ended = new Set();
      const early = [];
      const results = jobs.map(({ kind, fails }, at) =>
        db[kind](async () => {
          const mustWait = (other, index) =>
            (kind !== 'read' || other.kind !== 'read') && !ended.has(index);
          if (jobs.slice(0, at).some(mustWait)) early.push(at);
          await scheduler.schedule(Promise.resolve());
          ended.add(at);
          if (fails) throw new Error('I/O error');
        }),
      );
      const outcomes = await scheduler.waitFor(Promise.allSettled(results));
      expect(early).toEqual([]);
      expect(outcomes.map(({ status }) => status === 'rejected')).toEqual(
        jobs.map(({ fails }) => fails),
      );
    }),
  );
});

test('a read does not wait for another read', async () => {
  const db = createConnection(Promise.resolve(sql), () => undefined);
  void db.read(() => new Promise(() => undefined));
  expect(await db.read(async () => 'answered')).toBe('answered');
});

test('if the database does not open, all work is refused for that reason', async () => {
  const db = createConnection(Promise.reject(new AppError('databaseNewer')), () => undefined);
  for (const run of [db.read, db.write, db.read]) {
    await expect(run(async () => 'ran')).rejects.toMatchObject({ code: 'databaseNewer' });
  }
});
