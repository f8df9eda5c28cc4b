import { compactDatabase } from "../database/compactDatabase";
import { deleteCustomerRows, listCustomers } from "../database/customers";
import { enqueueFileDeletions, listOwnedFileNames, listPendingFileOperations } from "../database/fileOperations";
import { runTransaction } from "../database/transaction";
import { CONFIRMATION_WORD, isConfirmed } from "../domain/clearPlan";
import { isSurveyFileName } from "../domain/fileNames";
import { tryOperation, yieldToEventLoop } from "./operations";
import { completeFileDeletions } from "./surveyFiles";

/** Returns everything that `buildClearPlan` selects from. */
export function loadClearInventory({ database, fileStore }) {
  return {
    customers: listCustomers(database),
    surveyFileNames: fileStore.listFileNames().filter(isSurveyFileName),
    replacedFiles: listPendingFileOperations(database).filter(({ operation }) => operation === "delete"),
  };
}

/**
 * Deletes the customers in one transaction, then their files and `additionalFileNames`.
 * Rejects, removing nothing, if the transaction fails. A file that fails is counted and stays pending.
 */
export async function deleteCustomers(adapters, customerIds, additionalFileNames = []) {
  const { database } = adapters;
  // Lets the caller's progress indicator render before the synchronous transaction.
  await yieldToEventLoop();

  const fileNames = runTransaction(database, () => {
    const uniqueFileNames = [...new Set([...listOwnedFileNames(database, customerIds), ...additionalFileNames])];
    deleteCustomerRows(database, customerIds);
    enqueueFileDeletions(database, uniqueFileNames);
    return uniqueFileNames;
  });
  const failedFileCount = await completeFileDeletions(adapters, fileNames);
  // Compacting needs free storage. Without it the deletion still stands, and the next one compacts.
  tryOperation(() => compactDatabase(database));
  return { failedFileCount };
}

export async function clearData(adapters, plan, confirmation) {
  if (!isConfirmed(confirmation)) throw new Error(`Invalid confirmation: expected "${CONFIRMATION_WORD}"`);
  const customerIds = plan.customers.map((customer) => customer.id);
  return deleteCustomers(adapters, customerIds, plan.fileNames);
}
