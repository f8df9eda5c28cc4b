// A sheet is identified by { customerId, kindId, positionId }, where positionId is null for a new position.
const SHEET_CONDITION = "customer_id = ? AND kind = ? AND position_id IS ?";

const getSheetParameters = ({ customerId, kindId, positionId }) => [customerId, kindId, positionId];

export function replaceDraft(database, sheet, values, timestamp) {
  database.runSync(
    "REPLACE INTO drafts (customer_id, kind, position_id, values_json, updated_at) VALUES (?, ?, ?, ?, ?)",
    [...getSheetParameters(sheet), JSON.stringify(values), timestamp],
  );
}

export function findDraftValues(database, sheet) {
  const row = database.getFirstSync(
    `SELECT values_json FROM drafts WHERE ${SHEET_CONDITION}`,
    getSheetParameters(sheet),
  );
  return row ? JSON.parse(row.values_json) : null;
}

export function deleteDraft(database, sheet) {
  database.runSync(`DELETE FROM drafts WHERE ${SHEET_CONDITION}`, getSheetParameters(sheet));
}

export function listDrafts(database, customerId) {
  return database.getAllSync(
    `SELECT kind AS kindId, position_id AS positionId, json_extract(values_json, '$.positionNo') AS positionNoText
     FROM drafts WHERE customer_id = ? ORDER BY updated_at DESC`,
    [customerId],
  );
}
