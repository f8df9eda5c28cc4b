// A list is bound as one JSON array, so that a statement's parameter count does not grow with it.
const JSON_VALUES = "SELECT value FROM json_each(?)";

const listFileNames = (database, query, parameters) =>
  database.getAllSync(query, parameters).map((row) => row.file_name);

export function enqueueFileWrite(database, customerId) {
  database.runSync(
    "INSERT OR IGNORE INTO pending_file_operations SELECT file_name, 'write', id FROM customers WHERE id = ?",
    [customerId],
  );
}

export function enqueueReplacedFileDeletion(database, customerId, fileName) {
  database.runSync("REPLACE INTO pending_file_operations VALUES (?, 'delete', ?)", [fileName, customerId]);
}

export function enqueueFileDeletions(database, fileNames) {
  database.runSync("REPLACE INTO pending_file_operations SELECT value, 'delete', NULL FROM json_each(?)", [
    JSON.stringify(fileNames),
  ]);
}

export function completeFileOperations(database, fileNames) {
  database.runSync(`DELETE FROM pending_file_operations WHERE file_name IN (${JSON_VALUES})`, [
    JSON.stringify(fileNames),
  ]);
}

export function listPendingFileOperations(database) {
  return database.getAllSync(
    "SELECT file_name AS fileName, operation, customer_id AS customerId FROM pending_file_operations",
  );
}

export function listReplacedFileNames(database, customerId) {
  const query = "SELECT file_name FROM pending_file_operations WHERE customer_id = ? AND operation = 'delete'";
  return listFileNames(database, query, [customerId]);
}

export function filterPendingDeletions(database, fileNames) {
  const query = `SELECT file_name FROM pending_file_operations
    WHERE operation = 'delete' AND file_name IN (${JSON_VALUES})`;
  return listFileNames(database, query, [JSON.stringify(fileNames)]);
}

/** Returns the current and the replaced file names of the customers. */
export function listOwnedFileNames(database, customerIds) {
  const query = `SELECT file_name FROM customers WHERE id IN (${JSON_VALUES})
    UNION SELECT file_name FROM pending_file_operations WHERE customer_id IN (${JSON_VALUES})`;
  return listFileNames(database, query, [JSON.stringify(customerIds), JSON.stringify(customerIds)]);
}

export function hasPendingFileWrite(database, customerId) {
  const query = "SELECT 1 FROM pending_file_operations WHERE customer_id = ? AND operation = 'write'";
  return database.getFirstSync(query, [customerId]) !== null;
}

export function isFileNameReserved(database, fileName) {
  const query = `SELECT 1 FROM customers WHERE file_name = ?
    UNION ALL SELECT 1 FROM pending_file_operations WHERE file_name = ?`;
  return database.getFirstSync(query, [fileName, fileName]) !== null;
}
