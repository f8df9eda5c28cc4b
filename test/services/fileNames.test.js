import { CUSTOMER_FIELDS } from "../../src/domain/customer";
import { toFormValues } from "../../src/domain/fields";
import { deleteCustomers } from "../../src/services/clearData";
import { editCustomer } from "../../src/services/customers";
import {
  addCustomer,
  createAdaptersWithCustomer,
  createOpenAdapters,
  restartServices,
  ROSSI_FILE_NAME,
} from "../support/storage";

const renameCustomer = (adapters, customerId, name) =>
  editCustomer(adapters, customerId, toFormValues(CUSTOMER_FIELDS, { name }));

test.each([
  [["Test Rossi"], ["test-rossi"]],
  [
    ["Rossi", "ROSSI", "rossi"],
    ["rossi", "rossi-2", "rossi-3"],
  ],
  [["Niccolò D'Amico"], ["niccolo-d-amico"]],
  [["Weiß & Søn"], ["weiss-son"]],
  [["../A/B?"], ["a-b"]],
  [
    ["Иванов", "王伟"],
    ["customer", "customer-2"],
  ],
  [[`${"a".repeat(39)} b`], ["a".repeat(39)]],
])("the customers %j get the slugs %j", async (names, expectedSlugs) => {
  const adapters = await createOpenAdapters();

  for (const name of names) addCustomer(adapters, { name });

  expect(adapters.fileStore.listFileNames()).toEqual(expectedSlugs.map((slug) => `survey_${slug}_20270110.txt`));
});

test("a name that the slug drops is intact inside the file", async () => {
  const adapters = await createOpenAdapters();

  addCustomer(adapters, { name: "王伟" });

  expect(adapters.fileStore.files.get("survey_customer_20270110.txt")).toContain("Customer: 王伟\n");
});

test("deleting a namesake keeps the other file", async () => {
  const { adapters, customerId } = await createAdaptersWithCustomer();
  addCustomer(adapters, { name: "TEST ROSSI" });

  await deleteCustomers(adapters, [customerId]);

  expect(adapters.fileStore.listFileNames()).toEqual(["survey_test-rossi-2_20270110.txt"]);
});

test("a file on disk that no customer owns is not overwritten", async () => {
  const adapters = await createOpenAdapters();
  adapters.fileStore.files.set(ROSSI_FILE_NAME, "last copy");

  addCustomer(adapters, { name: "Test Rossi" });

  expect(adapters.fileStore.files.get(ROSSI_FILE_NAME)).toBe("last copy");
});

describe("a rename", () => {
  test("to the same slug rewrites the same file", async () => {
    const { adapters, customerId } = await createAdaptersWithCustomer();

    renameCustomer(adapters, customerId, "TEST ROSSI");

    expect([...adapters.fileStore.files]).toEqual([[ROSSI_FILE_NAME, expect.stringContaining("TEST ROSSI")]]);
  });

  test("keeps the creation date in another time zone and year", async () => {
    const { adapters, customerId } = await createAdaptersWithCustomer();
    global.setTimeZone("Pacific/Honolulu");
    adapters.clock.timestamp = Date.parse("2028-05-05");

    renameCustomer(adapters, customerId, "Verdi");

    expect(adapters.fileStore.listFileNames()).toEqual(["survey_verdi_20270110.txt"]);
  });

  test("keeps the old file for as long as the new one cannot be written", async () => {
    const { adapters, customerId } = await createAdaptersWithCustomer();
    adapters.fileStore.writeError = new Error("No space left on device");

    renameCustomer(adapters, customerId, "Verdi");

    expect(adapters.fileStore.listFileNames()).toEqual([ROSSI_FILE_NAME]);
  });

  test("that failed is completed at the next start", async () => {
    const { adapters, customerId } = await createAdaptersWithCustomer();
    adapters.fileStore.writeError = new Error("No space left on device");
    renameCustomer(adapters, customerId, "Verdi");

    const { fileStore } = await restartServices(adapters);

    expect(fileStore.listFileNames()).toEqual(["survey_verdi_20270110.txt"]);
  });
});
