import { enqueueFileWrite } from "../database/fileOperations";
import { runTransaction } from "../database/transaction";
import { completeSurveyFileWrite } from "./surveyFiles";

/**
 * Runs `applyChange(timestamp)` in one transaction with the pending write of the customer's file, then writes the file.
 * Returns whether the file was written. Throws, storing nothing, if the transaction fails.
 */
export function commitSurveyChange(adapters, customerId, applyChange) {
  const { database, clock } = adapters;
  runTransaction(database, () => {
    applyChange(clock.now());
    enqueueFileWrite(database, customerId);
  });
  return completeSurveyFileWrite(adapters, customerId);
}
