jest.mock('expo-sqlite', () => {
  const { phone } = require('../phone');
  const { createSql } = require('../../support/sqlite');
  const isIos = require('react-native').Platform.OS === 'ios';
  // node:sqlite binds numbers as doubles, as iOS does. iOS also cuts a string at NUL.
  const bound = (value) => (isIos && typeof value === 'string' ? value.split('\0')[0] : value);
  return {
    async openDatabaseAsync() {
      await phone.opening;
      const sql = createSql(phone.database, (statement) => phone.beforeSql(statement));
      return {
        execAsync: sql.exec,
        prepareAsync: async (query) => ({
          async executeAsync(params) {
            const rows = await sql.all(query, params.map(bound));
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => undefined,
        }),
      };
    },
  };
});
