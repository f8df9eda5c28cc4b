const SUMMARY_COLUMNS = `id, name, address, phone, email, file_name AS fileName,
  created_at AS createdAt, updated_at AS updatedAt, last_shared_at AS lastSharedAt`;

// A change always sorts after the last share, even when the clock was set back in between.
const SET_UPDATED_AT = "updated_at = max(?, ifnull(last_shared_at, 0) + 1)";

/** Returns every customer, newest first. `lastChangedAt` includes drafts. */
export function listCustomers(database) {
  return database.getAllSync(
    `SELECT ${SUMMARY_COLUMNS},
       (SELECT count(*) FROM positions WHERE customer_id = customers.id) AS positionCount,
       ifnull(draft_count, 0) AS draftCount,
       max(updated_at, ifnull(draft_updated_at, 0)) AS lastChangedAt
     FROM customers
     LEFT JOIN (
       SELECT customer_id, count(*) AS draft_count, max(updated_at) AS draft_updated_at FROM drafts GROUP BY customer_id
     ) ON customer_id = customers.id
     ORDER BY created_at DESC, customers.rowid DESC`,
  );
}

export function getCustomer(database, customerId) {
  const customer = database.getFirstSync(`SELECT ${SUMMARY_COLUMNS}, notes FROM customers WHERE id = ?`, [customerId]);
  if (!customer) throw new Error(`No customer with id ${customerId}`);
  return customer;
}

export function findLastChangedCustomer(database) {
  return database.getFirstSync(`SELECT ${SUMMARY_COLUMNS} FROM customers ORDER BY updated_at DESC, rowid DESC LIMIT 1`);
}

export function insertCustomer(database, { id, name, address, phone, email, notes, fileName }, timestamp) {
  database.runSync(
    `INSERT INTO customers (id, name, address, phone, email, notes, file_name, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, address, phone, email, notes, fileName, timestamp, timestamp],
  );
}

export function updateCustomer(database, { id, name, address, phone, email, notes, fileName }, timestamp) {
  database.runSync(
    `UPDATE customers SET name = ?, address = ?, phone = ?, email = ?, notes = ?, file_name = ?, ${SET_UPDATED_AT}
     WHERE id = ?`,
    [name, address, phone, email, notes, fileName, timestamp, id],
  );
}

export function markCustomerUpdated(database, customerId, timestamp) {
  database.runSync(`UPDATE customers SET ${SET_UPDATED_AT} WHERE id = ?`, [timestamp, customerId]);
}

export function markCustomerShared(database, customerId, timestamp) {
  database.runSync("UPDATE customers SET last_shared_at = ? WHERE id = ?", [timestamp, customerId]);
}

export function deleteCustomerRows(database, customerIds) {
  database.runSync("DELETE FROM customers WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(customerIds)]);
}
