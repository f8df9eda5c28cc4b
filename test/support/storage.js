import { addCustomer } from "../../dev/seeding";
import { openStorage } from "../../src/services/startup";
import { retryPendingFileOperations } from "../../src/services/surveyFiles";
import { createFakeAdapters } from "../fakes";
import { createFakeDatabase } from "../fakes/database";
import { createFakeFileStore } from "../fakes/fileStore";

export { addCustomer, addPosition, backdateAdapters, buildSheetValues } from "../../dev/seeding";

export const ROSSI_FILE_NAME = "survey_test-rossi_20270110.txt";

export async function createOpenAdapters(overrides) {
  const adapters = await createFakeAdapters(overrides);
  openStorage(adapters);
  return adapters;
}

/** Returns open adapters that hold the customer Test Rossi, and that customer's id. */
export async function createAdaptersWithCustomer() {
  const adapters = await createOpenAdapters();
  return { adapters, customerId: addCustomer(adapters, { name: "Test Rossi" }) };
}

/** Returns unopened adapters over a copy of what `adapters` have stored at this instant, as after a kill. */
export async function copyStoredState({ database, fileStore, clock }) {
  return createFakeAdapters({
    database: await createFakeDatabase(database.exportBytes()),
    fileStore: createFakeFileStore(new Map(fileStore.files)),
    clock,
  });
}

/** Runs the app's start-up on a copy of the stored state and returns its adapters. */
export async function restartServices(adapters) {
  const restartedAdapters = await copyStoredState(adapters);
  openStorage(restartedAdapters);
  await retryPendingFileOperations(restartedAdapters);
  return restartedAdapters;
}

export function countRows({ database }, tableName) {
  return database.getFirstSync(`SELECT count(*) AS count FROM ${tableName}`).count;
}

export function readRossiFile({ fileStore }) {
  return fileStore.files.get(ROSSI_FILE_NAME);
}

/** Makes every statement that matches `pattern` throw, as on a full disk. */
export function failStatements({ database }, pattern) {
  database.onStatement = (source) => {
    if (pattern.test(source)) throw new Error("database or disk is full");
  };
}

/** Returns an array that collects the statements run from now on. */
export function recordStatements({ database }) {
  const statements = [];
  database.onStatement = (source) => statements.push(source);
  return statements;
}
