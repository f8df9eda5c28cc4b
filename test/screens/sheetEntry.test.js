import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  advanceTime,
  chooseOption,
  fillInputs,
  fillWindowSheet,
  getButton,
  getInput,
  getPicker,
  pressButton,
  queryButton,
  renderApp,
  renderSheet,
  selectRadio,
  typeText,
} from "../support/app";
import { createOpenAdapters } from "../support/storage";

const renderWindowSheet = (positions) => renderSheet("Wooden window", positions);

describe("errors", () => {
  test("wait while the field is being typed in", async () => {
    await renderWindowSheet();

    await typeText("Width", "12");

    expect(screen.queryByText(/^Width must be/)).toBeNull();
  });

  test("appear when the field loses focus", async () => {
    await renderWindowSheet();

    await fillInputs({ Width: "12000" });

    expect(screen.getByRole("alert", { name: "Width must be between 100 and 6000 mm" })).toBeVisible();
  });

  test("clear as soon as the value is valid", async () => {
    await renderWindowSheet();
    await fillInputs({ Width: "80" });

    await typeText("Width", "0");

    expect(screen.queryByText(/^Width must be/)).toBeNull();
  });

  test("appear on Second height when Height is changed to equal it", async () => {
    await renderWindowSheet();
    await selectRadio("Arch");

    await fillInputs({ "Second height": "1500", Height: "1500" });

    expect(screen.getByText("Second height must differ from the height")).toBeVisible();
  });

  test("are announced on submit, starting with the first", async () => {
    await renderWindowSheet();

    await pressButton("Insert position");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Enter the width");
  });

  test("from a submit stay when the focus moves on an untouched sheet", async () => {
    await renderWindowSheet();
    await pressButton("Insert position");

    fireEvent(getInput("Location"), "blur");

    expect(screen.getByText("Enter the width")).toBeVisible();
  });

  test("name a position number that is already used", async () => {
    await renderWindowSheet([["wood_window"]]);

    await fillInputs({ Position: "1" });

    expect(screen.getByText("Position number already used")).toBeVisible();
  });
});

describe("the small-size hint", () => {
  test("waits for a pause in typing", async () => {
    await renderWindowSheet();

    await typeText("Width", "120");
    expect(queryButton("Use 1200")).toBeNull();

    await advanceTime(1000);
    expect(screen.getByText("120 mm is very small. Did you mean 1200?")).toBeVisible();
  });

  test("corrects the value in one tap", async () => {
    await renderWindowSheet();
    await fillInputs({ Width: "120" });

    await pressButton("Use 1200");

    expect(getInput("Width")).toHaveDisplayValue("1200");
  });
});

describe("Same as Pos N", () => {
  const positions = [
    ["wood_window", { widthMm: 900 }],
    ["wood_window", { widthMm: 950, location: "Attic", notes: "Rotten sill", surveyDate: "2026-01-01" }],
    ["interior_door"],
  ];

  test("copies the latest position of the kind", async () => {
    await renderWindowSheet(positions);

    await pressButton("Same as Pos 2");

    expect(getInput("Width")).toHaveDisplayValue("950");
    expect(getPicker("Glass type")).toHaveAccessibleName("Glass type, Double low-E");
  });

  test("leaves number, location, date and notes", async () => {
    await renderWindowSheet(positions);

    await pressButton("Same as Pos 2");

    expect(["Position", "Location", "Notes"].map((label) => getInput(label).props.value)).toEqual(["4", "", ""]);
    expect(getButton("Date, 10 Jan 2027")).toBeVisible();
  });

  test("goes away once a measurement is typed", async () => {
    await renderWindowSheet(positions);

    await typeText("Width", "8");

    expect(queryButton(/^Same as/)).toBeNull();
  });
});

test("a location chip fills the field", async () => {
  await renderWindowSheet([["interior_door", { location: "Boiler room" }]]);
  fireEvent(getInput("Location"), "focus");

  await pressButton("Boiler room");

  expect(getInput("Location")).toHaveDisplayValue("Boiler room");
});

test("the calendar sets the date", async () => {
  await renderWindowSheet();
  await pressButton(/^Date,/);
  await pressButton("Previous month");

  await pressButton("24 Dec 2026");

  expect(getButton("Date, 24 Dec 2026")).toBeVisible();
});

test("the caption names the survey type, viewpoint and opening", async () => {
  await renderWindowSheet();

  await fillWindowSheet();

  expect(screen.getByText("Finished opening · from inside · tilt and turn, left")).toBeVisible();
});

test("the drawing is one described image", async () => {
  await renderWindowSheet();

  await fillWindowSheet();

  expect(screen.getByRole("img")).toHaveAccessibleName(
    "Wooden window drawing · 1200 × 1400 mm · Two sashes · Tilt and turn, left",
  );
});

test("Next field after the last measurement opens the first unanswered picker", async () => {
  await renderWindowSheet();
  await typeText("Rebate depth", "55");

  await pressButton("Next field");

  expect(screen.getByRole("radio", { name: "Top-hung" })).toBeVisible();
});

test("a screen reader can choose through the picker's actions", async () => {
  await renderWindowSheet();
  const { name } = getPicker("Opening").props.accessibilityActions.find(({ label }) => label === "Tilt");

  fireEvent(getPicker("Opening"), "accessibilityAction", { nativeEvent: { actionName: name } });

  expect(getPicker("Opening")).toHaveAccessibleName("Opening, Tilt");
});

test("an optional picker can be cleared", async () => {
  await renderSheet("Security door");
  await chooseOption("Security class", "RC3");

  await chooseOption("Security class", "None");

  expect(getPicker("Security class")).toHaveAccessibleName("Security class, not chosen");
});

test("a shutter's reference starts as the customer's name", async () => {
  await renderSheet("Roller shutter");

  expect(getInput("Reference")).toHaveDisplayValue("Test Rossi");
});

test.each([
  ["Europe/Rome", "2027-01-10T00:30+01:00"],
  ["America/Los_Angeles", "2027-01-10T23:30-08:00"],
])("around midnight in %s, form, file and file name have the local date", async (timeZone, localTime) => {
  global.setTimeZone(timeZone);
  const { fileStore } = await renderApp(await createOpenAdapters({ clock: { now: () => Date.parse(localTime) } }));
  await pressButton("New customer");
  await fillInputs({ Name: "Rossi" });
  await pressButton("Next");
  await pressButton(/^Wooden window,/);
  await fillWindowSheet();

  await pressButton("Insert position");

  expect(getButton("Date, 10 Jan 2027")).toBeVisible();
  expect(fileStore.files.get("survey_rossi_20270110.txt")).toContain("Date: 2027-01-10");
});
