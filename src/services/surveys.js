import { getCustomer } from "../database/customers";
import { listDrafts } from "../database/drafts";
import { hasPendingFileWrite } from "../database/fileOperations";
import { countPositionsByKind, listPositions } from "../database/positions";

export function loadSurvey({ database }, customerId) {
  return { customer: getCustomer(database, customerId), positions: listPositions(database, customerId) };
}

export function loadSurveyWithFileState(adapters, customerId) {
  return { ...loadSurvey(adapters, customerId), isFileStale: hasPendingFileWrite(adapters.database, customerId) };
}

export function loadSurveyOverview({ database }, customerId) {
  const countsByKind = countPositionsByKind(database, customerId);
  return {
    customer: getCustomer(database, customerId),
    countsByKind,
    positionCount: Object.values(countsByKind).reduce((sum, count) => sum + count, 0),
    drafts: listDrafts(database, customerId),
  };
}
