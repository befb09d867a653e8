import { rmSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { readSettings } from '../../src/data/common';
import { LIST_TABLES } from '../../src/data/tables';

const MAIN_FILE = 'sales-receipt.db';

/** `beforeEach` sees each statement, and can throw in its place. */
export const createSql = (database, beforeEach = () => undefined) => ({
  async exec(script) {
    beforeEach(script);
    database.exec(script);
  },
  async all(query, params = []) {
    beforeEach(query);
    return database
      .prepare(query)
      .all(...params)
      .map((row) => ({ ...row }));
  },
});

/** Real SQLite databases by name: in memory, or on disk with the main one at `file`. */
export function createDatabaseFolder(file = ':memory:') {
  const isOnDisk = file !== ':memory:';
  const getPath = (name) =>
    name === ':memory:' ? name : !isOnDisk || name === MAIN_FILE ? file : `${file}.${name}`;
  const databases = new Map();

  function open(name) {
    if (!databases.has(name)) databases.set(name, new DatabaseSync(getPath(name)));
    return databases.get(name);
  }

  function isBlank(name) {
    try {
      return databases.get(name)?.prepare('PRAGMA user_version').get().user_version === 0;
    } catch {
      return false;
    }
  }

  function remove(name) {
    databases.get(name)?.close();
    databases.delete(name);
    if (getPath(name) === ':memory:') return;
    for (const suffix of ['', '-journal']) rmSync(getPath(name) + suffix, { force: true });
  }

  return {
    open,
    remove,
    getPath,
    has: (name) => databases.has(name),
    /** The names of the files that hold anything. */
    list: () =>
      [...databases.keys()].filter(
        (name) => name !== ':memory:' && open(name).serialize().length > 4096,
      ),
    getLive: () =>
      open(
        [...databases.keys()]
          .sort()
          .reverse()
          .find((it) => /^sales/.test(it) && !isBlank(it)) ?? MAIN_FILE,
      ),
    copy(from, to) {
      const bytes = open(from).serialize();
      if (getPath(to) === ':memory:') open(to).deserialize(bytes);
      else writeFileSync(getPath(to), bytes);
    },
    /** What the end of the process does to each connection. */
    kill() {
      for (const database of databases.values())
        if (database.isTransaction) database.exec('ROLLBACK');
    },
  };
}

/** The app's `DatabaseFiles` over such a folder. `beforeStep` can throw in place of any step. */
export const createDatabaseFiles = (folder, beforeStep) => ({
  async open(name) {
    beforeStep(`open ${name}`);
    return createSql(folder.open(name), beforeStep);
  },
  async copy(from, to) {
    beforeStep(`copy ${from}`);
    folder.copy(from, to);
  },
  async remove(name) {
    beforeStep(`remove ${name}`);
    folder.remove(name);
  },
});

/** Every record in a database, for comparing. */
export async function readAllRecords(database) {
  const sql = createSql(database);
  const records = { settings: await readSettings(sql) };
  for (const [name, table] of Object.entries(LIST_TABLES)) {
    records[name] = await table.select(sql, 'ORDER BY rowid');
  }
  return records;
}

const PAGE = 4096;

/** Ways in which a database's bytes go bad. Each takes them, and the page number of each table. */
export const DAMAGE = {
  'its header zeroed': (bytes) => bytes.fill(0, 0, 100),
  'its last 4 KB cut off': (bytes) => bytes.subarray(0, -PAGE),
  'the page of its settings zeroed': (bytes, { settings }) =>
    bytes.fill(0, (settings - 1) * PAGE, settings * PAGE),
  'the page of its receipts zeroed': (bytes, { receipts }) =>
    bytes.fill(0, (receipts - 1) * PAGE, receipts * PAGE),
};

/** The bytes of this database, with one kind of `DAMAGE`. */
export function damageDatabase(database, kind) {
  const tables = database.prepare('SELECT name, rootpage FROM sqlite_schema').all();
  const pages = Object.fromEntries(tables.map(({ name, rootpage }) => [name, rootpage]));
  return DAMAGE[kind](database.serialize(), pages);
}
