import { fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import {
  advanceTime,
  fillInputs,
  fillWindowSheet,
  getButton,
  getInput,
  killAndRestartApp,
  pressButton,
  renderSheet,
  renderSurveyView,
  typeText,
} from "../support/app";
import { countRows, failStatements } from "../support/storage";

async function continueDraft() {
  await pressButton(/Test Rossi/);
  await pressButton("Continue");
}

describe("a width typed half a second before a kill", () => {
  let adapters;

  beforeEach(async () => {
    const killedAdapters = await renderSheet("Wooden window");
    await typeText("Width", "1234");
    await advanceTime(500);
    adapters = await killAndRestartApp(killedAdapters);
  });

  test("marks the customer on Home", () => {
    expect(getButton(/Test Rossi/)).toHaveTextContent(/Unfinished/);
  });

  test("is restored by Continue", async () => {
    await continueDraft();

    expect(getInput("Width")).toHaveDisplayValue("1234");
  });

  test("is marked as not saved once restored", async () => {
    await continueDraft();

    expect(screen.getByText(/^Restored as you left it/)).toBeVisible();
  });

  test("is restored by the tile as well", async () => {
    await pressButton(/Test Rossi/);

    await pressButton(/^Wooden window,/);

    expect(getInput("Width")).toHaveDisplayValue("1234");
  });

  test("is removed by Discard", async () => {
    await continueDraft();
    await pressButton("Done");

    await pressButton("Discard");

    expect(screen.queryByText("Continue")).toBeNull();
    expect(countRows(adapters, "drafts")).toBe(0);
  });

  test("does not reach a customer created after its own was deleted", async () => {
    await pressButton(/Test Rossi/);
    await pressButton("Edit customer");
    await pressButton("Delete");
    await pressButton("Delete customer");
    await pressButton("New customer");
    await fillInputs({ Name: "Bianchi" });
    await pressButton("Next");

    await pressButton(/^Wooden window,/);

    expect(getInput("Width")).toHaveDisplayValue("");
  });
});

test("an edit is restored after a kill", async () => {
  const adapters = await renderSurveyView([["wood_window"]]);
  await pressButton(/Pos 1/);
  await fillInputs({ Width: "1250" });
  await killAndRestartApp(adapters);

  await continueDraft();

  expect(getInput("Width")).toHaveDisplayValue("1250");
  expect(getButton("Save")).toBeVisible();
});

test("a draft is stored during continuous typing", async () => {
  const adapters = await renderSheet("Wooden window");

  for (const notes of ["a", "ab", "abc"]) {
    fireEvent.changeText(getInput("Notes"), notes);
    await advanceTime(160);
  }

  expect(countRows(adapters, "drafts")).toBe(1);
});

test("a draft is stored at once on blur", async () => {
  const adapters = await renderSheet("Wooden window");
  await typeText("Width", "9");

  fireEvent(getInput("Width"), "blur");

  expect(countRows(adapters, "drafts")).toBe(1);
});

test("a draft is stored at once on going to the background", async () => {
  const adapters = await renderSheet("Wooden window");
  await typeText("Width", "9");
  const [, handleAppStateChange] = AppState.addEventListener.mock.calls.at(-1);

  handleAppStateChange("background");

  expect(countRows(adapters, "drafts")).toBe(1);
});

test("a late write does not revive a saved draft", async () => {
  const adapters = await renderSheet("Wooden window");
  await fillWindowSheet();
  fireEvent.changeText(getInput("Width"), "1300");

  fireEvent.press(getButton("Insert position"));
  await advanceTime(1000);

  expect(countRows(adapters, "drafts")).toBe(0);
});

test("a draft goes with its position", async () => {
  const adapters = await renderSurveyView([["wood_window"]]);
  await pressButton(/Pos 1/);
  await fillInputs({ Width: "1250" });
  await pressButton("Delete");

  await pressButton("Delete position");
  await advanceTime(1000);

  expect(countRows(adapters, "drafts")).toBe(0);
});

test("a draft that cannot be stored is reported", async () => {
  failStatements(await renderSheet("Wooden window"), /INTO drafts/);

  await fillInputs({ Width: "1200" });

  expect(screen.getByText(/^This sheet will be lost if the app closes/)).toBeOnTheScreen();
});
