import { buildClearPlan, parseCutoff } from "../../src/domain/clearPlan";
import { KINDS } from "../../src/domain/kinds";
import { loadAssistanceOptions } from "../../src/services/assistance";
import { clearData, deleteCustomers, loadClearInventory } from "../../src/services/clearData";
import { loadCustomers } from "../../src/services/customers";
import { saveDraft } from "../../src/services/sheets";
import {
  addCustomer,
  addPosition,
  backdateAdapters,
  countRows,
  createOpenAdapters,
  failStatements,
  restartServices,
} from "../support/storage";

const EVERYTHING = { type: "everything" };

let adapters;

beforeEach(async () => {
  adapters = await createOpenAdapters();
});

const buildPlan = (scope) => buildClearPlan(loadClearInventory(adapters), scope);
const clearScope = (scope) => clearData(adapters, buildPlan(scope), "DELETE");
const buildOlderScope = (days) => ({ type: "older", ...parseCutoff(String(days), adapters.clock.now()) });
const listCustomerNames = () => loadCustomers(adapters).map(({ name }) => name);

function addCustomerAt(timestamp, name) {
  return addCustomer({ ...adapters, clock: { now: () => timestamp } }, { name });
}

describe("older than N days", () => {
  test.each([
    ["in winter", "2027-01-10T09:41+01:00", "2026-12-11T00:00+01:00"],
    ["across the spring clock change", "2027-04-10T00:30+02:00", "2027-03-11T00:00+01:00"],
    ["across the autumn clock change", "2027-11-10T23:30+01:00", "2027-10-11T00:00+02:00"],
  ])("cuts at local midnight to the millisecond %s", async (season, now, expectedCutoff) => {
    adapters.clock.timestamp = Date.parse(now);
    addCustomerAt(Date.parse(expectedCutoff) - 1, "Before");
    addCustomerAt(Date.parse(expectedCutoff), "At");
    addCustomerAt(Date.parse(expectedCutoff) + 1, "After");

    await clearScope(buildOlderScope(30));

    expect(listCustomerNames()).toEqual(["After", "At"]);
  });

  test("keeps an old customer with a recent position whole", async () => {
    const customerId = addCustomer(backdateAdapters(adapters, 100), { name: "Rossi" });
    addPosition(backdateAdapters(adapters, 100), customerId, "wood_window");
    addPosition(backdateAdapters(adapters, 1), customerId, "wood_window");

    await clearScope(buildOlderScope(30));

    expect(countRows(adapters, "positions")).toBe(2);
  });

  test("keeps an old customer with a recent draft", async () => {
    const customerId = addCustomer(backdateAdapters(adapters, 100), { name: "Rossi" });
    saveDraft(adapters, { customerId, kindId: "wood_window", positionId: null }, { widthMm: "12" });

    await clearScope(buildOlderScope(30));

    expect(listCustomerNames()).toEqual(["Rossi"]);
  });
});

describe("everything", () => {
  test("counts and deletes a survey file that no customer owns", async () => {
    adapters.fileStore.files.set("survey_lost_20200101.txt", "");
    expect(buildPlan(EVERYTHING)).toMatchObject({ fileNames: ["survey_lost_20200101.txt"], isEmpty: false });

    await clearScope(EVERYTHING);

    expect(adapters.fileStore.listFileNames()).toEqual([]);
  });

  test("keeps unrelated files", async () => {
    addCustomer(adapters, { name: "Rossi" });
    adapters.fileStore.files.set("notes.txt", "").set("survey_photo.jpg", "");

    await clearScope(EVERYTHING);

    expect(adapters.fileStore.listFileNames()).toEqual(["notes.txt", "survey_photo.jpg"]);
  });

  test("keeps the support address", async () => {
    await clearScope(EVERYTHING);

    expect(loadAssistanceOptions(adapters).supportEmail).toBe("support@example.com");
  });

  test("leaves no row in any dependent table", async () => {
    const customerId = addCustomer(adapters, { name: "Rossi" });
    for (const { id } of KINDS) addPosition(adapters, customerId, id);
    saveDraft(adapters, { customerId, kindId: "wood_window", positionId: null }, {});

    await clearScope(EVERYTHING);

    const tableNames = ["positions", "drafts", "pending_file_operations", ...KINDS.map(({ id }) => `${id}_details`)];
    expect(tableNames.filter((tableName) => countRows(adapters, tableName) > 0)).toEqual([]);
  });
});

test("deletes only the customers in the plan", async () => {
  addCustomer(adapters, { name: "Listed" });
  const plan = buildPlan(EVERYTHING);
  addCustomer(adapters, { name: "Added later" });

  await clearData(adapters, plan, "DELETE");

  expect(listCustomerNames()).toEqual(["Added later"]);
});

test.each(["", "delete", "DELETE!", "DEL ETE"])("the service refuses the confirmation %j", async (confirmation) => {
  addCustomer(adapters, { name: "Rossi" });

  await expect(clearData(adapters, buildPlan(EVERYTHING), confirmation)).rejects.toThrow("Invalid confirmation");
  expect(listCustomerNames()).toEqual(["Rossi"]);
});

test("a failed commit removes neither customer nor file", async () => {
  addCustomer(adapters, { name: "Rossi" });
  failStatements(adapters, /^COMMIT/);

  await expect(clearScope(EVERYTHING)).rejects.toThrow("disk is full");
  expect(listCustomerNames()).toEqual(["Rossi"]);
  expect(adapters.fileStore.files.size).toBe(1);
});

describe("a file that could not be deleted", () => {
  beforeEach(async () => {
    addCustomer(adapters, { name: "Rossi" });
    adapters.fileStore.deleteError = new Error("Permission denied");
    await clearScope(EVERYTHING);
  });

  test("is deleted at the next start", async () => {
    expect((await restartServices(adapters)).fileStore.listFileNames()).toEqual([]);
  });

  test("does not take a new namesake's file with it", async () => {
    adapters.fileStore.files.clear();
    addCustomer(adapters, { name: "Rossi" });

    expect((await restartServices(adapters)).fileStore.listFileNames()).toEqual(["survey_rossi-2_20270110.txt"]);
  });
});

describe("the database file", () => {
  const readDatabaseText = () => Buffer.from(adapters.database.exportBytes()).toString("latin1");

  test("holds no trace of a deleted customer", async () => {
    const customerId = addCustomer(adapters, { name: "Zanzibar" });
    addPosition(adapters, customerId, "roller_shutter");
    saveDraft(adapters, { customerId, kindId: "roller_shutter", positionId: null }, { reference: "Zanzibar" });

    await deleteCustomers(adapters, [customerId]);

    expect(readDatabaseText()).not.toMatch(/zanzibar/i);
  });

  // With secure_delete alone, this sequence leaves copies behind in rebalanced pages.
  test("holds no trace of customers deleted one by one from among others", async () => {
    const customers = Array.from({ length: 120 }, (_, index) => {
      const isKept = index % 3 === 0;
      const name = isKept ? `Kept ${index}` : `Zanzibar ${index}`;
      return { isKept, id: addCustomer(adapters, { name, notes: "n".repeat((index * 7) % 300) }) };
    });

    for (const { id } of customers.filter(({ isKept }) => !isKept)) await deleteCustomers(adapters, [id]);

    expect(readDatabaseText().match(/zanzibar/gi)).toBeNull();
  });
});
