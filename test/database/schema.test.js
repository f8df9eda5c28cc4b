import { readFileSync } from "node:fs";
import { join } from "node:path";
import { runTransaction } from "../../src/database/transaction";
import { KINDS } from "../../src/domain/kinds";
import { loadCustomers } from "../../src/services/customers";
import { loadSheet } from "../../src/services/sheets";
import { openStorage } from "../../src/services/startup";
import { retryPendingFileOperations } from "../../src/services/surveyFiles";
import { loadSurvey } from "../../src/services/surveys";
import { createFakeAdapters } from "../fakes";
import { FULL_RECORDS } from "../fixtures/fullRecords";
import { addPosition, createAdaptersWithCustomer, createOpenAdapters, failStatements } from "../support/storage";

describe("a database of schema version 1", () => {
  const customerId = "customer-1";
  let adapters;

  beforeEach(async () => {
    adapters = await createFakeAdapters();
    adapters.database.execSync(readFileSync(join(__dirname, "../fixtures/schemaVersion1.sql"), "utf8"));
    openStorage(adapters);
  });

  test("opens with its customer", () => {
    expect(loadSurvey(adapters, customerId).customer).toEqual({
      id: customerId,
      name: "Niccolò Weiß",
      address: "Via Verdi 2, Trento",
      phone: "+39 0461 000 000",
      email: "weiss@example.com",
      notes: "Third floor.",
      fileName: "survey_niccolo-weiss_20270110.txt",
      createdAt: 1799570460000,
      updatedAt: 1799570460000,
      lastSharedAt: 1799570470000,
    });
  });

  test("opens with every value of all five kinds", () => {
    const expectedPositions = KINDS.map(({ id }, index) => ({
      ...FULL_RECORDS[id],
      kindId: id,
      positionNo: index + 1,
    }));

    expect(loadSurvey(adapters, customerId).positions).toMatchObject(expectedPositions);
  });

  test("opens with its draft", () => {
    const { draftValues } = loadSheet(adapters, { customerId, kindId: "wood_window", positionId: null });

    expect(draftValues).toMatchObject({ positionNo: "6", widthMm: "12" });
  });

  test("completes its pending file write", async () => {
    await retryPendingFileOperations(adapters);

    expect(adapters.fileStore.listFileNames()).toEqual(["survey_niccolo-weiss_20270110.txt"]);
  });
});

test("a newer schema is left byte for byte as it was", async () => {
  const { adapters } = await createAdaptersWithCustomer();
  adapters.database.execSync("PRAGMA user_version = 99");
  const originalBytes = Buffer.from(adapters.database.exportBytes());

  expect(openStorage(adapters)).toBe("newerSchema");
  expect(originalBytes.equals(adapters.database.exportBytes())).toBe(true);
});

test("an interrupted migration runs again at the next start", async () => {
  const adapters = await createFakeAdapters();
  failStatements(adapters, /user_version =/);
  expect(openStorage(adapters)).toBe("failed");

  adapters.database.onStatement = () => {};
  openStorage(adapters);

  expect(loadCustomers(adapters)).toEqual([]);
});

test("the original error surfaces when SQLite has already rolled back", async () => {
  const { database } = await createOpenAdapters();

  function failOnFullDisk() {
    database.execSync("ROLLBACK");
    throw new Error("database or disk is full");
  }

  expect(() => runTransaction(database, failOnFullDisk)).toThrow("disk is full");
});

test.each(["width_mm = 99", "shape = 'arch'", "height2_mm = 900"])(
  "the schema rejects a rectangular window with %s",
  async (assignment) => {
    const { adapters, customerId } = await createAdaptersWithCustomer();
    addPosition(adapters, customerId, "wood_window");

    expect(() => adapters.database.runSync(`UPDATE wood_window_details SET ${assignment}`)).toThrow(
      "CHECK constraint failed",
    );
  },
);
