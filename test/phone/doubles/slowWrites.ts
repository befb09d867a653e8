import { phone } from '../phone';

// Every transaction first waits for `phone.writing`, which a test can set.
const sqlite = require('expo-sqlite');
const open = sqlite.openDatabaseAsync;
sqlite.openDatabaseAsync = async (...args) => {
  const database = await open(...args);
  const execAsync = async (script) => {
    if (script === 'BEGIN') await phone.writing;
    return database.execAsync(script);
  };
  return { ...database, execAsync };
};
