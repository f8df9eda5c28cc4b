import { openDatabaseSync } from "expo-sqlite";

const DATABASE_NAME = "mullion.db";

/** One connection, opened on demand so that a failure reaches the app and can be retried. */
export function createDatabase() {
  let connection;
  return {
    openSync() {
      connection ??= openDatabaseSync(DATABASE_NAME);
    },
    execSync: (source) => connection.execSync(source),
    runSync: (source, parameters = []) => connection.runSync(source, parameters),
    getAllSync: (source, parameters = []) => connection.getAllSync(source, parameters),
    getFirstSync: (source, parameters = []) => connection.getFirstSync(source, parameters),
    isInTransactionSync: () => connection.isInTransactionSync(),
  };
}
