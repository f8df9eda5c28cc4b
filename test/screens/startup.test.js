import { screen } from "@testing-library/react-native";
import { getButton, killAndRestartApp, pressButton, renderApp } from "../support/app";
import { addPosition, createAdaptersWithCustomer, failStatements, readRossiFile } from "../support/storage";

let adapters;
let customerId;

beforeEach(async () => {
  ({ adapters, customerId } = await createAdaptersWithCustomer());
});

test("a pending file write is completed after start-up", async () => {
  adapters.fileStore.writeError = new Error("No space left on device");
  addPosition(adapters, customerId, "wood_window");
  await renderApp(adapters);

  expect(readRossiFile(await killAndRestartApp(adapters))).toContain("Pos 1");
});

test("a database that will not open can be retried", async () => {
  adapters.database.openError = new Error("unable to open database file");
  await renderApp(adapters);
  expect(screen.getByText("Your surveys could not be opened")).toBeVisible();
  adapters.database.openError = null;

  await pressButton("Retry");

  expect(getButton(/Test Rossi/)).toBeVisible();
});

test("a newer schema asks for an update and touches no file", async () => {
  adapters.fileStore.writeError = new Error("No space left on device");
  addPosition(adapters, customerId, "wood_window");
  adapters.fileStore.writeError = null;
  adapters.database.execSync("PRAGMA user_version = 99");

  await renderApp(adapters);

  expect(screen.getByText("Update Mullion to continue")).toBeVisible();
  expect(readRossiFile(adapters)).not.toContain("Pos 1");
});

test("Info shows the version", async () => {
  await renderApp(adapters);

  await pressButton("Info");

  expect(screen.getByText("Version 1.0.0")).toBeVisible();
});

test("breadcrumbs hold screen names only", async () => {
  await renderApp(adapters);

  await pressButton(/Test Rossi/);

  expect(adapters.crashReporter.screenNames).toEqual(["Home", "SurveyElements"]);
});

describe("a screen that fails to render", () => {
  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    await renderApp(adapters);
    failStatements(adapters, /GROUP BY kind/);
    await pressButton(/Test Rossi/);
  });

  afterEach(() => console.error.mockRestore());

  test("is reported", () => {
    expect(adapters.crashReporter.errors).toEqual([new Error("database or disk is full")]);
  });

  test("shows a recovery screen that leads back to Home", async () => {
    await pressButton("Back to customers");

    expect(getButton(/Test Rossi/)).toBeVisible();
  });
});
