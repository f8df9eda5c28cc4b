import { fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import {
  advanceTime,
  fillInputs,
  fillWindowSheet,
  getButton,
  getInput,
  getPicker,
  pressButton,
  renderSheet,
  selectRadio,
} from "../support/app";
import { countRows, failStatements, readRossiFile } from "../support/storage";

async function renderFilledSheet(textByLabel) {
  const adapters = await renderSheet("Wooden window");
  await fillWindowSheet(textByLabel);
  return adapters;
}

const readInputs = (labels) => labels.map((label) => getInput(label).props.value);

describe("after Insert position", () => {
  beforeEach(async () => {
    await renderFilledSheet({ Location: "Kitchen", Notes: "Rotten sill", "Special solutions": "Fly screen" });
    await pressButton("Insert position");
  });

  test("measurements, notes and special solutions are blank", () => {
    expect(readInputs(["Width", "Height", "Rebate depth", "Notes", "Special solutions"])).toEqual(["", "", "", "", ""]);
  });

  test("the location and pickers stay", () => {
    expect(getInput("Location")).toHaveDisplayValue("Kitchen");
    expect(getPicker("Window type")).toHaveAccessibleName("Window type, Two sashes");
  });

  test("the number advances", () => {
    expect(getInput("Position")).toHaveDisplayValue("2");
  });

  test("Done asks nothing", async () => {
    await pressButton("Done");

    expect(getButton("Wooden window, 1 position")).toBeVisible();
  });

  test("a newly opened sheet starts from the defaults", async () => {
    await pressButton("Done");

    await pressButton(/^Wooden window,/);

    expect(getPicker("Window type")).toHaveAccessibleName("Window type, not chosen");
  });

  test("the toast opens the saved position", async () => {
    await pressButton("Edit");

    expect(readInputs(["Position", "Width"])).toEqual(["1", "1200"]);
  });

  test("deleting that position from the toast frees its number", async () => {
    await pressButton("Edit");
    await pressButton("Delete");

    await pressButton("Delete position");

    expect(getInput("Position")).toHaveDisplayValue("1");
  });
});

test("two taps within 50 ms save once and show no error", async () => {
  const adapters = await renderFilledSheet();

  fireEvent.press(getButton("Insert position"));
  await advanceTime(40);
  fireEvent.press(getButton("Insert position"));

  expect(countRows(adapters, "positions")).toBe(1);
  expect(screen.queryByRole("alert")).toBeNull();
});

test("an arch changed to a rectangle is saved with no second height", async () => {
  const adapters = await renderFilledSheet();
  await selectRadio("Arch");
  await fillInputs({ "Second height": "1200" });
  await selectRadio("Rectangular");

  await pressButton("Insert position");

  expect(readRossiFile(adapters)).toContain("Height: 1400 mm\nRebate depth");
});

describe("a failed database write", () => {
  test("stores nothing and leaves the form filled", async () => {
    const adapters = await renderFilledSheet();
    failStatements(adapters, /^COMMIT/);

    await pressButton("Insert position");

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(getInput("Width")).toHaveDisplayValue("1200");
    expect(countRows(adapters, "positions")).toBe(0);
  });
});

describe("a failed file write", () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderFilledSheet();
    adapters.fileStore.writeError = new Error("No space left on device");
    await pressButton("Insert position");
  });

  test("leaves the save standing, with a warning", () => {
    expect(countRows(adapters, "positions")).toBe(1);
    expect(screen.getByText(/but the file could not be written/)).toBeOnTheScreen();
  });

  test("is repaired by Retry file in Survey view", async () => {
    adapters.fileStore.writeError = null;
    await pressButton("Done");
    await pressButton(/^View survey/);

    await pressButton("Retry file");

    expect(readRossiFile(adapters)).toContain("Pos 1");
    expect(screen.queryByText("Retry file")).toBeNull();
  });
});

describe("leaving with unsaved changes", () => {
  test.each(["Done", "Back"])("by %s asks first", async (buttonName) => {
    await renderFilledSheet();

    await pressButton(buttonName);

    expect(screen.getByText("Discard changes?")).toBeVisible();
  });

  test("by the hardware back key asks first", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderFilledSheet();
    const [, handleBackPress] = addListener.mock.calls.at(-1);

    await advanceTime(0, handleBackPress);

    expect(screen.getByText("Discard changes?")).toBeVisible();
  });

  test("by the swipe gesture asks first", async () => {
    await renderFilledSheet();

    fireEvent(getInput("Width"), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });

    expect(await screen.findByText("Discard changes?")).toBeVisible();
  });

  test("keeps the values on Keep editing", async () => {
    await renderFilledSheet();
    await pressButton("Done");

    await pressButton("Keep editing");

    expect(getInput("Width")).toHaveDisplayValue("1200");
  });

  test("returns to Survey elements on Discard", async () => {
    await renderFilledSheet();
    await pressButton("Done");

    await pressButton("Discard");

    expect(getButton("Wooden window, 0 positions")).toBeVisible();
  });
});
