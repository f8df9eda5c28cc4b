import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

let sqlJsPromise;

/**
 * An in-memory SQLite database with the database adapter's methods, optionally loaded from `bytes`.
 * `onStatement(source)` runs before each statement and may throw; `openError` makes `openSync` throw.
 */
export async function createFakeDatabase(bytes) {
  sqlJsPromise ??= initSqlJs();
  const { Database } = await sqlJsPromise;
  const connection = new Database(bytes);

  function selectRows(source, parameters = []) {
    database.onStatement(source);
    const statement = connection.prepare(source);
    try {
      statement.bind(parameters);
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => (row[columnNames[index]] = value));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  const database = {
    openError: null,
    onStatement() {},
    openSync() {
      if (database.openError) throw database.openError;
    },
    execSync(source) {
      database.onStatement(source);
      connection.exec(source);
    },
    runSync: selectRows,
    getAllSync: selectRows,
    getFirstSync: (source, parameters) => selectRows(source, parameters)[0] ?? null,
    // sql.js does not expose sqlite3_get_autocommit; BEGIN fails exactly when a transaction is open.
    isInTransactionSync() {
      try {
        connection.exec("BEGIN; COMMIT");
        return false;
      } catch {
        return true;
      }
    },
    /** Returns the database file. sql.js reopens the connection, which resets its pragmas as a restart does. */
    exportBytes: () => connection.export(),
    close: () => connection.close(),
  };
  return database;
}
