// Every change records its file operation in the transaction that causes it. The functions here carry those
// operations out. They never throw: an operation that fails stays pending and is retried at the next start.
import {
  completeFileOperations,
  enqueueFileWrite,
  filterPendingDeletions,
  listPendingFileOperations,
  listReplacedFileNames,
} from "../database/fileOperations";
import { formatSurveyFile } from "../domain/surveyText";
import { tryOperation, yieldToEventLoop } from "./operations";
import { loadSurvey } from "./surveys";

const DELETION_BATCH_SIZE = 100;

/** Returns the names in `fileNames` that were deleted. */
function deleteFiles(fileStore, fileNames) {
  return fileNames.filter((fileName) =>
    tryOperation(() => {
      fileStore.deleteFile(fileName);
      return true;
    }, false),
  );
}

/** Rewrites the customer's file, then deletes the files that it replaces. Returns whether the write succeeded. */
export function completeSurveyFileWrite(adapters, customerId) {
  const { database, fileStore } = adapters;
  return tryOperation(() => {
    const survey = loadSurvey(adapters, customerId);
    fileStore.writeFile(survey.customer.fileName, formatSurveyFile(survey));
    const deletedFileNames = deleteFiles(fileStore, listReplacedFileNames(database, customerId));
    completeFileOperations(database, [survey.customer.fileName, ...deletedFileNames]);
    return true;
  }, false);
}

/** Rewrites the customer's file whether or not a write is pending. Returns whether the write succeeded. */
export function rewriteSurveyFile(adapters, customerId) {
  return tryOperation(() => {
    enqueueFileWrite(adapters.database, customerId);
    return completeSurveyFileWrite(adapters, customerId);
  }, false);
}

function deleteFileBatch({ database, fileStore }, fileNames) {
  // A name whose deletion was completed since the last batch may belong to a new customer by now.
  const pendingFileNames = filterPendingDeletions(database, fileNames);
  const deletedFileNames = deleteFiles(fileStore, pendingFileNames);
  tryOperation(() => completeFileOperations(database, deletedFileNames));
  return pendingFileNames.length - deletedFileNames.length;
}

/** Deletes `fileNames` in batches that keep the interface responsive. Resolves to the number that failed. */
export async function completeFileDeletions(adapters, fileNames) {
  let failedFileCount = 0;
  for (let index = 0; index < fileNames.length; index += DELETION_BATCH_SIZE) {
    if (index > 0) await yieldToEventLoop();
    const batch = fileNames.slice(index, index + DELETION_BATCH_SIZE);
    failedFileCount += tryOperation(() => deleteFileBatch(adapters, batch), batch.length);
  }
  return failedFileCount;
}

export async function retryPendingFileOperations(adapters) {
  const operations = tryOperation(() => listPendingFileOperations(adapters.database), []);
  const customerIds = new Set(operations.map(({ customerId }) => customerId).filter(Boolean));
  const unownedFileNames = operations.filter(({ customerId }) => !customerId).map(({ fileName }) => fileName);

  await completeFileDeletions(adapters, unownedFileNames);
  for (const customerId of customerIds) {
    completeSurveyFileWrite(adapters, customerId);
    await yieldToEventLoop();
  }
}
