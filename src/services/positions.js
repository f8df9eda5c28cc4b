// `sheet` is { customerId, kindId, positionId }, where positionId is null for a new position.
import { markCustomerUpdated } from "../database/customers";
import { deleteDraft } from "../database/drafts";
import { enqueueFileWrite } from "../database/fileOperations";
import { deletePositionRow, upsertPosition } from "../database/positions";
import { runTransaction } from "../database/transaction";
import { getKind } from "../domain/kinds";
import { validatePosition } from "../domain/positionRules";
import { requireValidRecord } from "../domain/validation";
import { completeSurveyFileWrite } from "./surveyFiles";

/** Runs `change(timestamp)` in one transaction, then rewrites the file. Returns whether the file was written. */
function commitSurveyChange(adapters, customerId, change) {
  const { database, clock } = adapters;
  const now = clock.now();
  runTransaction(database, () => {
    change(now);
    markCustomerUpdated(database, customerId, now);
    enqueueFileWrite(database, customerId);
  });
  return completeSurveyFileWrite(adapters, customerId);
}

/** Inserts or updates a position. Throws, storing nothing, if `values` are invalid or the database write fails. */
export function savePosition(adapters, sheet, values) {
  const record = requireValidRecord(validatePosition(getKind(sheet.kindId), values));
  const positionId = sheet.positionId ?? adapters.createId();
  const isFileWritten = commitSurveyChange(adapters, sheet.customerId, (timestamp) => {
    upsertPosition(adapters.database, { ...sheet, positionId }, record, timestamp);
    deleteDraft(adapters.database, sheet);
  });
  return { positionId, record, isFileWritten };
}

export function deletePosition(adapters, { customerId, positionId }) {
  const isFileWritten = commitSurveyChange(adapters, customerId, () =>
    deletePositionRow(adapters.database, positionId),
  );
  return { isFileWritten };
}
