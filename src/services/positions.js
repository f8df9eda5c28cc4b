// `sheet` is { customerId, kindId, positionId }, where positionId is null for a new position.
import { markCustomerUpdated } from "../database/customers";
import { deleteDraft } from "../database/drafts";
import { deletePositionRow, upsertPosition } from "../database/positions";
import { getKind } from "../domain/kinds";
import { validatePosition } from "../domain/positionRules";
import { requireValidRecord } from "../domain/validation";
import { commitSurveyChange } from "./surveyChanges";

/** Inserts or updates a position. Throws, storing nothing, if `values` are invalid or the database write fails. */
export function savePosition(adapters, sheet, values) {
  const record = requireValidRecord(validatePosition(getKind(sheet.kindId), values));
  const positionId = sheet.positionId ?? adapters.createId();
  const isFileWritten = commitSurveyChange(adapters, sheet.customerId, (timestamp) => {
    upsertPosition(adapters.database, { ...sheet, positionId }, record, timestamp);
    deleteDraft(adapters.database, sheet);
    markCustomerUpdated(adapters.database, sheet.customerId, timestamp);
  });
  return { positionId, record, isFileWritten };
}

export function deletePosition(adapters, { customerId, positionId }) {
  const isFileWritten = commitSurveyChange(adapters, customerId, (timestamp) => {
    deletePositionRow(adapters.database, positionId);
    markCustomerUpdated(adapters.database, customerId, timestamp);
  });
  return { isFileWritten };
}
