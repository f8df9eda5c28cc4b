import { openDatabaseSync } from "expo-sqlite";
import { createDatabase } from "../../src/adapters/database";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));

function createConnection() {
  const methodNames = ["execSync", "runSync", "getAllSync", "getFirstSync", "isInTransactionSync"];
  return Object.fromEntries(methodNames.map((name) => [name, jest.fn(() => `${name} result`)]));
}

beforeEach(() => openDatabaseSync.mockReset().mockImplementation(createConnection));

test("opens one connection however often it is asked", () => {
  const database = createDatabase();

  database.openSync();
  database.openSync();

  expect(openDatabaseSync.mock.calls).toEqual([["mullion.db"]]);
});

test("opens again after a failure", () => {
  const database = createDatabase();
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error("unable to open database file");
  });
  expect(database.openSync).toThrow("unable to open");

  database.openSync();

  expect(database.isInTransactionSync()).toBe("isInTransactionSync result");
});

test.each(["runSync", "getAllSync", "getFirstSync"])("%s passes its statement and parameters", (methodName) => {
  const database = createDatabase();
  database.openSync();

  expect(database[methodName]("SELECT ?", [1])).toBe(`${methodName} result`);
  expect(openDatabaseSync.mock.results[0].value[methodName]).toHaveBeenCalledWith("SELECT ?", [1]);
});
