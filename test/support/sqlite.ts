/** `beforeEach` sees each statement, and can throw in its place. */
export const createSql = (database, beforeEach = () => undefined) => ({
  async exec(script) {
    for (const statement of script.startsWith('DELETE') ? script.split(';') : [script]) {
      beforeEach(statement);
      database.exec(statement);
    }
  },
  async all(query, params = []) {
    beforeEach(query);
    return database
      .prepare(query)
      .all(...params)
      .map((row) => ({ ...row }));
  },
});
