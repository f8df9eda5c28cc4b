import { getCustomer, insertCustomer, listCustomers, updateCustomer } from "../database/customers";
import { enqueueFileWrite, enqueueReplacedFileDeletion, isFileNameReserved } from "../database/fileOperations";
import { runTransaction } from "../database/transaction";
import { validateCustomer } from "../domain/customer";
import { toCalendarDate } from "../domain/dates";
import { buildFileName, buildSlug, parseCreationDate } from "../domain/fileNames";
import { requireValidRecord } from "../domain/validation";
import { completeSurveyFileWrite } from "./surveyFiles";

export function loadCustomers({ database }) {
  return listCustomers(database);
}

function isFileNameAvailable({ database, fileStore }, fileName) {
  return !isFileNameReserved(database, fileName) && !fileStore.hasFile(fileName);
}

function chooseFileNameAfterEdit(adapters, customer, newName) {
  if (buildSlug(newName) === buildSlug(customer.name)) return customer.fileName;
  const isAvailable = (fileName) => fileName === customer.fileName || isFileNameAvailable(adapters, fileName);
  return buildFileName(newName, parseCreationDate(customer.fileName), isAvailable);
}

/** Stores a new customer and writes the file. Throws, storing nothing, if the database write fails. */
export function createCustomer(adapters, values) {
  const { database, clock } = adapters;
  const record = requireValidRecord(validateCustomer(values));
  const customerId = adapters.createId();
  const now = clock.now();

  runTransaction(database, () => {
    const fileName = buildFileName(record.name, toCalendarDate(now), (name) => isFileNameAvailable(adapters, name));
    insertCustomer(database, { ...record, id: customerId, fileName }, now);
    enqueueFileWrite(database, customerId);
  });
  return { customerId, isFileWritten: completeSurveyFileWrite(adapters, customerId) };
}

/** Updates a customer and rewrites the file. Throws, storing nothing, if the database write fails. */
export function editCustomer(adapters, customerId, values) {
  const { database, clock } = adapters;
  const record = requireValidRecord(validateCustomer(values));

  runTransaction(database, () => {
    const customer = getCustomer(database, customerId);
    const fileName = chooseFileNameAfterEdit(adapters, customer, record.name);
    updateCustomer(database, { ...record, id: customerId, fileName }, clock.now());
    if (fileName !== customer.fileName) enqueueReplacedFileDeletion(database, customerId, customer.fileName);
    enqueueFileWrite(database, customerId);
  });
  return { customerId, isFileWritten: completeSurveyFileWrite(adapters, customerId) };
}
