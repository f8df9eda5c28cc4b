import { fireEvent, screen } from "@testing-library/react-native";
import { exportSurvey } from "../../src/services/sharing";
import {
  advanceTime,
  fillInputs,
  getButton,
  getInput,
  pressButton,
  queryButton,
  renderApp,
  selectRadio,
} from "../support/app";
import {
  addCustomer,
  addPosition,
  backdateAdapters,
  countRows,
  createOpenAdapters,
  failStatements,
} from "../support/storage";

const CONFIRMATION_LABEL = "Type DELETE to confirm";

const typeConfirmation = (text) => fillInputs({ [CONFIRMATION_LABEL]: text });
const getDeleteButton = () => getButton(/^Delete( \d+)?$/);

async function chooseOlderThan(days) {
  await selectRadio(/^Older than/);
  await fillInputs({ Days: days });
}

async function confirmEverything() {
  await selectRadio(/^Everything/);
  await typeConfirmation("DELETE");
}

test("with no data there is nothing to clear", async () => {
  await renderApp();

  await pressButton("Clear data");

  expect(screen.getByText("Nothing to clear")).toBeVisible();
});

test("a leftover survey file alone enables the button", async () => {
  const { fileStore } = await renderApp();
  fileStore.files.set("survey_lost_20200101.txt", "");
  await pressButton("Clear data");

  await confirmEverything();

  expect(getDeleteButton()).toBeEnabled();
});

describe("with two namesakes and a shared survey", () => {
  let adapters;

  beforeEach(async () => {
    adapters = await createOpenAdapters();
    const pastAdapters = backdateAdapters(adapters, 200);
    const oldCustomerId = addCustomer(pastAdapters, { name: "Rossi", address: "Via Roma 1" });
    addPosition(pastAdapters, oldCustomerId, "wood_window");
    addPosition(pastAdapters, oldCustomerId, "interior_door");
    addCustomer(adapters, { name: "Rossi", address: "Via Dante 9" });
    await exportSurvey(adapters, addCustomer(adapters, { name: "Bianchi" }));
    await renderApp(adapters);
    await pressButton("Clear data");
  });

  test("no scope is preselected", () => {
    expect(screen.getAllByRole("radio", { checked: false })).toHaveLength(3);
  });

  test("DELETE alone does not enable the button", async () => {
    await typeConfirmation("DELETE");

    expect(getDeleteButton()).toBeDisabled();
  });

  test("one namesake is found by address and deleted alone", async () => {
    await selectRadio(/^One customer/);
    await fillInputs({ Search: "dante" });
    await pressButton(/Rossi/);
    await typeConfirmation("DELETE");

    await pressButton("Delete 1");

    expect(getButton(/Rossi/)).toHaveTextContent(/Via Roma 1/);
  });

  test("the older-than scope shows its cutoff date", async () => {
    await chooseOlderThan("180");

    expect(screen.getByText("14 Jul 2026")).toBeVisible();
  });

  test("the summary counts what matches", async () => {
    await chooseOlderThan("180");

    for (const count of ["1 customer", "2 positions", "1 file"]) expect(screen.getByLabelText(count)).toBeVisible();
  });

  test("a shared survey carries a reminder to check that it arrived", async () => {
    await selectRadio(/^Everything/);

    expect(screen.getByText("Share opened 10 Jan")).toBeVisible();
    expect(screen.getByText("Check that it arrived")).toBeVisible();
  });

  test("unshared surveys are counted in the warning", async () => {
    await selectRadio(/^Everything/);

    expect(screen.getByText("This cannot be undone. 2 surveys have unshared changes.")).toBeVisible();
  });

  test("nothing can be deleted when nothing matches", async () => {
    await chooseOlderThan("3650");

    await typeConfirmation("DELETE");

    expect(screen.getByText(/^Nothing matches/)).toBeVisible();
    expect(getDeleteButton()).toBeDisabled();
  });

  test.each(["", "0", "1.5", "-3", "99999"])("the number of days %j is refused", async (days) => {
    await chooseOlderThan(days);

    await typeConfirmation("DELETE");

    expect(screen.getByRole("alert")).toHaveTextContent(/from 1 to 3650/);
    expect(getDeleteButton()).toBeDisabled();
  });

  test("lower-case delete is explained", async () => {
    await selectRadio(/^Everything/);

    await typeConfirmation("delete");

    expect(screen.getByText("Use capital letters: DELETE")).toBeVisible();
    expect(getDeleteButton()).toBeDisabled();
  });

  test("spaces around DELETE are ignored", async () => {
    await selectRadio(/^Everything/);

    await typeConfirmation(" DELETE ");

    expect(getDeleteButton()).toBeEnabled();
  });

  test.each([
    ["the scope", () => selectRadio(/^Everything/)],
    ["the number of days", () => fillInputs({ Days: "18" })],
  ])("changing %s empties the confirmation", async (subject, changeSelection) => {
    await chooseOlderThan("180");
    await typeConfirmation("DELETE");

    await changeSelection();

    expect(getInput(CONFIRMATION_LABEL)).toHaveDisplayValue("");
  });

  test("changing the customer empties the confirmation", async () => {
    await selectRadio(/^One customer/);
    await pressButton(/Bianchi/);
    await typeConfirmation("DELETE");

    await pressButton("Change");
    await pressButton(/Via Roma/);

    expect(getInput(CONFIRMATION_LABEL)).toHaveDisplayValue("");
  });

  test("the return key does not delete", async () => {
    await confirmEverything();

    await advanceTime(100, () => fireEvent(getInput(CONFIRMATION_LABEL), "submitEditing"));

    expect(countRows(adapters, "customers")).toBe(3);
  });

  test("the button is busy while the deletion runs", async () => {
    await confirmEverything();

    fireEvent.press(getDeleteButton());

    expect(getButton("Deleting")).toBeBusy();
    await advanceTime(0);
  });

  test("a deletion ends on Home with its counts", async () => {
    await confirmEverything();

    await pressButton("Delete 3");

    expect(screen.getByText("Deleted 3 customers, 2 positions and 3 files")).toBeOnTheScreen();
    expect(queryButton("Back")).toBeNull();
  });

  test("a database failure says that nothing was removed", async () => {
    await confirmEverything();
    failStatements(adapters, /^DELETE FROM customers/);

    await pressButton("Delete 3");

    expect(screen.getByText(/Nothing was removed/)).toBeOnTheScreen();
    expect(getDeleteButton()).toBeEnabled();
  });

  test("a file that could not be deleted is reported", async () => {
    await confirmEverything();
    adapters.fileStore.deleteError = new Error("Permission denied");

    await pressButton("Delete 3");

    expect(screen.getByText(/3 files could not be deleted/)).toBeOnTheScreen();
  });
});
