import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  fillInputs,
  getButton,
  getInput,
  pressButton,
  queryButton,
  renderApp,
  renderSurveyElements,
} from "../support/app";
import {
  addCustomer,
  addPosition,
  backdateAdapters,
  countRows,
  createOpenAdapters,
  failStatements,
} from "../support/storage";

async function renderHomeWithCustomers() {
  const adapters = await createOpenAdapters();
  addPosition(adapters, addCustomer(adapters, { name: "Newer Bianchi" }), "wood_window");
  addCustomer(backdateAdapters(adapters, 3), { name: "Older Rossi" });
  return renderApp(adapters);
}

async function renderNewCustomerCard() {
  const adapters = await renderApp();
  await pressButton("New customer");
  await fillInputs({ Name: "Test Rossi" });
  return adapters;
}

async function renderEditCustomerCard() {
  const adapters = await renderSurveyElements([["wood_window"]]);
  await pressButton("Edit customer");
  return adapters;
}

describe("Home", () => {
  test("lists customers newest first with their position counts", async () => {
    await renderHomeWithCustomers();

    const [firstRow, secondRow] = screen.getAllByRole("button", { name: /position/ });

    expect(firstRow).toHaveTextContent(/Newer Bianchi.*1 position/);
    expect(secondRow).toHaveTextContent(/Older Rossi.*0 positions/);
  });

  test("hides customers that do not match the search", async () => {
    await renderHomeWithCustomers();

    await fillInputs({ Search: "ross" });

    expect(screen.getAllByRole("button", { name: /position/ })).toEqual([getButton(/Older Rossi/)]);
  });

  test("says when nothing matches", async () => {
    await renderHomeWithCustomers();

    await fillInputs({ Search: "Verdi" });

    expect(screen.getByText("No customers match")).toBeVisible();
  });
});

describe("a new customer", () => {
  test("is on Home after going back from Survey elements", async () => {
    await renderNewCustomerCard();
    await pressButton("Next");

    await pressButton("Back");

    expect(getButton(/Test Rossi/)).toBeVisible();
  });

  test("is saved once by two taps on Next", async () => {
    const adapters = await renderNewCustomerCard();
    const nextButton = getButton("Next");

    await advanceTime(0, () => [1, 2].forEach(() => fireEvent.press(nextButton)));

    expect(countRows(adapters, "customers")).toBe(1);
  });

  test("stays in the form when the database write fails", async () => {
    failStatements(await renderNewCustomerCard(), /INSERT INTO customers/);

    await pressButton("Next");

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(getInput("Name")).toHaveDisplayValue("Test Rossi");
  });

  test("is saved with a warning when the file write fails", async () => {
    const { fileStore } = await renderNewCustomerCard();
    fileStore.writeError = new Error("No space left on device");

    await pressButton("Next");

    expect(screen.getByText(/^Customer saved, but the file could not be written/)).toBeOnTheScreen();
  });

  test("is not discarded without a question", async () => {
    await renderNewCustomerCard();

    await pressButton("Back");

    expect(screen.getByText("Discard changes?")).toBeVisible();
  });
});

describe("an existing customer", () => {
  test("shows the new name after Save", async () => {
    await renderEditCustomerCard();
    await fillInputs({ Name: "Anna Verdi" });

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Anna Verdi" })).toBeVisible();
  });

  test("is kept when Delete is cancelled", async () => {
    const adapters = await renderEditCustomerCard();
    await pressButton("Delete");

    await pressButton("Cancel");

    expect(countRows(adapters, "customers")).toBe(1);
  });

  test("goes with positions and file once Delete is confirmed", async () => {
    const adapters = await renderEditCustomerCard();
    await pressButton("Delete");

    await pressButton("Delete customer");

    expect(countRows(adapters, "positions")).toBe(0);
    expect(adapters.fileStore.listFileNames()).toEqual([]);
  });

  test("leaves no way back once deleted, even with unsaved edits", async () => {
    await renderEditCustomerCard();
    await fillInputs({ Name: "Edited" });
    await pressButton("Delete");

    await pressButton("Delete customer");

    expect(screen.getByText("No customers yet")).toBeVisible();
    expect(queryButton("Back")).toBeNull();
  });
});
