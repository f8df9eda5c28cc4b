import { getStartOfEarlierDay } from "./dates";
import { getShareState } from "./shareState";
import { parseField } from "./validation";

export const CONFIRMATION_WORD = "DELETE";
export const DAYS_FIELD = {
  key: "days",
  label: "Days",
  type: "integer",
  min: 1,
  max: 3650,
  requiredMessage: "Enter a number of days from 1 to 3650",
};

export function isConfirmed(confirmation) {
  return confirmation.trim() === CONFIRMATION_WORD;
}

/** Returns an explanation once `confirmation` can no longer become the confirmation word, otherwise null. */
export function findConfirmationError(confirmation) {
  const text = confirmation.trim();
  if (CONFIRMATION_WORD.startsWith(text)) return null;
  return CONFIRMATION_WORD.startsWith(text.toUpperCase()) ? "Use capital letters: DELETE" : "Type only the word DELETE";
}

/** Returns `{ cutoffTimestamp }` or `{ error }` for the typed number of days. */
export function parseCutoff(daysText, now) {
  const { value, error } = parseField(DAYS_FIELD, daysText);
  return error ? { error } : { cutoffTimestamp: getStartOfEarlierDay(now, value) };
}

function selectCustomers(customers, scope) {
  switch (scope.type) {
    case "customer":
      return customers.filter((customer) => customer.id === scope.customerId);
    case "older":
      return customers.filter((customer) => customer.lastChangedAt < scope.cutoffTimestamp);
    case "everything":
      return customers;
    default:
      throw new Error(`Unknown clear scope type: ${scope.type}`);
  }
}

function selectFileNames({ surveyFileNames, replacedFiles }, customers, scope) {
  if (scope.type === "everything") return surveyFileNames;
  const customerIds = new Set(customers.map((customer) => customer.id));
  const ownedFiles = [...customers, ...replacedFiles.filter((file) => customerIds.has(file.customerId))];
  const ownedFileNames = new Set(ownedFiles.map((file) => file.fileName));
  return surveyFileNames.filter((fileName) => ownedFileNames.has(fileName));
}

/**
 * Returns what `scope` removes from `inventory`. The screen shows this plan and the service deletes the same one.
 * `scope` is `{ type: "customer", customerId }`, `{ type: "older", cutoffTimestamp }` or `{ type: "everything" }`.
 */
export function buildClearPlan(inventory, scope) {
  const customers = selectCustomers(inventory.customers, scope);
  const fileNames = selectFileNames(inventory, customers, scope);
  return {
    customers,
    fileNames,
    positionCount: customers.reduce((sum, customer) => sum + customer.positionCount, 0),
    unsharedCount: customers.filter((customer) => !getShareState(customer).isCurrent).length,
    isEmpty: customers.length === 0 && fileNames.length === 0,
  };
}
