import { getCustomer, insertCustomer, listCustomers, updateCustomer } from "../database/customers";
import { enqueueReplacedFileDeletion, isFileNameReserved } from "../database/fileOperations";
import { validateCustomer } from "../domain/customer";
import { toCalendarDate } from "../domain/dates";
import { buildFileName, buildSlug, parseCreationDate } from "../domain/fileNames";
import { requireValidRecord } from "../domain/validation";
import { commitSurveyChange } from "./surveyChanges";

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
  const record = requireValidRecord(validateCustomer(values));
  const customerId = adapters.createId();
  const isFileWritten = commitSurveyChange(adapters, customerId, (timestamp) => {
    const isAvailable = (fileName) => isFileNameAvailable(adapters, fileName);
    const fileName = buildFileName(record.name, toCalendarDate(timestamp), isAvailable);
    insertCustomer(adapters.database, { ...record, id: customerId, fileName }, timestamp);
  });
  return { customerId, isFileWritten };
}

/** Updates a customer and rewrites the file. Throws, storing nothing, if the database write fails. */
export function editCustomer(adapters, customerId, values) {
  const { database } = adapters;
  const record = requireValidRecord(validateCustomer(values));
  const isFileWritten = commitSurveyChange(adapters, customerId, (timestamp) => {
    const customer = getCustomer(database, customerId);
    const fileName = chooseFileNameAfterEdit(adapters, customer, record.name);
    updateCustomer(database, { ...record, id: customerId, fileName }, timestamp);
    if (fileName !== customer.fileName) enqueueReplacedFileDeletion(database, customerId, customer.fileName);
  });
  return { isFileWritten };
}
