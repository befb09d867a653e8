jest.mock('expo-sqlite', () => {
  const { phone } = require('../phone');
  const { createSql } = require('../../support/sqlite');
  const isIos = require('react-native').Platform.OS === 'ios';
  // node:sqlite binds numbers as doubles, as iOS does. iOS also cuts a string at NUL.
  const bound = (value) => (isIos && typeof value === 'string' ? value.split('\0')[0] : value);
  return {
    async openDatabaseAsync(name) {
      await phone.opening;
      // The app opens a file once, so a second open is by the launch after a kill.
      if (phone.openDatabases.has(name)) {
        phone.databases.kill();
        phone.openDatabases.clear();
      }
      phone.openDatabases.add(name);
      const sql = createSql(phone.databases.open(name), (statement) => phone.beforeSql(statement));
      return {
        name,
        async execAsync(script) {
          if (script === 'BEGIN') await phone.writing;
          return sql.exec(script);
        },
        prepareAsync: async (query) => ({
          async executeAsync(params) {
            const rows = await sql.all(query, params.map(bound));
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => undefined,
        }),
        closeAsync: async () => void phone.openDatabases.delete(name),
      };
    },

    async deleteDatabaseAsync(name) {
      phone.beforeSql(`delete ${name}`);
      if (phone.openDatabases.has(name)) {
        throw new Error(`Unable to delete database '${name}' that is currently open.`);
      }
      if (!phone.databases.has(name)) throw new Error(`Database '${name}' not found`);
      phone.databases.remove(name);
    },

    backupDatabaseAsync: async ({ sourceDatabase, destDatabase }) =>
      phone.databases.copy(sourceDatabase.name, destDatabase.name),
  };
});
