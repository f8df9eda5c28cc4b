/** Runs the synchronous `operation` in one transaction and returns its result. */
export function runTransaction(database, operation) {
  database.execSync("BEGIN IMMEDIATE");
  try {
    const result = operation();
    database.execSync("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; a second ROLLBACK would throw and hide `error`.
    if (database.isInTransactionSync()) database.execSync("ROLLBACK");
    throw error;
  }
}
