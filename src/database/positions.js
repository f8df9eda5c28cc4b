import { includeOtherFields } from "../domain/fields";
import { KINDS } from "../domain/kinds";
import { HEADING_FIELDS, SURVEY_FIELDS } from "../domain/kinds/commonFields";

// Each field is stored in the column named after its key: wallThicknessMm in wall_thickness_mm.
const toColumnName = (key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const listKeys = (fields) => includeOtherFields(fields).map((field) => field.key);
const formatColumns = (keys) => keys.map(toColumnName).join(", ");
const formatPlaceholders = (keys) => keys.map(() => "?").join(", ");

const COMMON_KEYS = listKeys([...HEADING_FIELDS, ...SURVEY_FIELDS]);

const UPSERT_POSITION = `
  INSERT INTO positions (id, customer_id, kind, created_at, updated_at, ${formatColumns(COMMON_KEYS)})
  VALUES (?, ?, ?, ?, ?, ${formatPlaceholders(COMMON_KEYS)})
  ON CONFLICT (id) DO UPDATE SET
    ${["updatedAt", ...COMMON_KEYS].map((key) => `${toColumnName(key)} = excluded.${toColumnName(key)}`).join(", ")}`;

function buildStatements(kind) {
  const tableName = `${kind.id}_details`;
  const detailKeys = listKeys(kind.detailFields);
  return {
    detailKeys,
    replaceDetail: `REPLACE INTO ${tableName} (position_id, ${formatColumns(detailKeys)})
      VALUES (?, ${formatPlaceholders(detailKeys)})`,
    columns: [...COMMON_KEYS, ...detailKeys].map((key) => ({ key, columnName: toColumnName(key) })),
    // SQLite prepares `*` much faster than a list of aliases, and a save runs this once per kind.
    select: `SELECT * FROM positions JOIN ${tableName} ON position_id = id WHERE customer_id = ? AND kind = ?`,
  };
}

const STATEMENTS_BY_KIND = Object.fromEntries(KINDS.map((kind) => [kind.id, buildStatements(kind)]));
const NEWEST_FIRST = "ORDER BY created_at DESC, positions.rowid DESC";

function selectPositions(database, { customerId, kindId }, clause, clauseParameters = []) {
  const { select, columns } = STATEMENTS_BY_KIND[kindId];
  return database.getAllSync(`${select} ${clause}`, [customerId, kindId, ...clauseParameters]).map((row) => {
    const position = { id: row.id, kindId };
    for (const { key, columnName } of columns) position[key] = row[columnName];
    return position;
  });
}

export function upsertPosition(database, { customerId, kindId, positionId }, record, timestamp) {
  const { detailKeys, replaceDetail } = STATEMENTS_BY_KIND[kindId];
  const getValues = (keys) => keys.map((key) => record[key]);
  database.runSync(UPSERT_POSITION, [positionId, customerId, kindId, timestamp, timestamp, ...getValues(COMMON_KEYS)]);
  database.runSync(replaceDetail, [positionId, ...getValues(detailKeys)]);
}

export function deletePositionRow(database, positionId) {
  database.runSync("DELETE FROM positions WHERE id = ?", [positionId]);
}

/** Returns the customer's positions, ordered by kind and then by position number. */
export function listPositions(database, customerId) {
  return KINDS.flatMap(({ id }) => selectPositions(database, { customerId, kindId: id }, "ORDER BY position_no"));
}

export function getPosition(database, sheet) {
  const [position] = selectPositions(database, sheet, "AND id = ?", [sheet.positionId]);
  if (!position) throw new Error(`No ${sheet.kindId} position with id ${sheet.positionId}`);
  return position;
}

export function findLatestPosition(database, sheet) {
  return selectPositions(database, sheet, `${NEWEST_FIRST} LIMIT 1`)[0] ?? null;
}

/** Returns the id, kind, number and location of the customer's positions, newest first. */
export function listPositionHeadings(database, customerId) {
  return database.getAllSync(
    `SELECT id, kind AS kindId, position_no AS positionNo, location FROM positions WHERE customer_id = ? ${NEWEST_FIRST}`,
    [customerId],
  );
}

export function countPositionsByKind(database, customerId) {
  const rows = database.getAllSync(
    "SELECT kind, count(*) AS count FROM positions WHERE customer_id = ? GROUP BY kind",
    [customerId],
  );
  return Object.fromEntries(KINDS.map(({ id }) => [id, rows.find((row) => row.kind === id)?.count ?? 0]));
}
