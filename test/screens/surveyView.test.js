import { screen } from "@testing-library/react-native";
import { KINDS } from "../../src/domain/kinds";
import { FULL_RECORDS } from "../fixtures/fullRecords";
import { getButton, getDialogButton, getInput, pressButton, pressElement, renderSurveyView } from "../support/app";
import { readRossiFile, ROSSI_FILE_NAME } from "../support/storage";

test("an empty survey says so", async () => {
  await renderSurveyView();

  expect(screen.getByText("No positions recorded")).toBeVisible();
});

test("positions are grouped in tile order, then by number", async () => {
  await renderSurveyView([
    ["roller_shutter", { positionNo: 1 }],
    ["wood_window", { positionNo: 10 }],
    ["wood_window", { positionNo: 9 }],
    ["interior_door", { positionNo: 20 }],
  ]);

  const labels = screen.getAllByText(/^Pos \d+$/).map((element) => element.props.children);

  expect(labels).toEqual(["Pos 20", "Pos 9", "Pos 10", "Pos 1"]);
});

test("a doubtful size is marked", async () => {
  await renderSurveyView([["wood_window", { widthMm: 120 }], ["wood_window"]]);

  expect(screen.getAllByText("Check size")).toHaveLength(1);
});

describe.each(KINDS)("$label with every field filled", (kind) => {
  const record = FULL_RECORDS[kind.id];

  test("shows every millimetre value", async () => {
    await renderSurveyView([[kind.id, record]]);

    for (const { key } of kind.millimetreFields) {
      expect(getButton(/Pos 1/)).toHaveTextContent(new RegExp(`(^|\\D)${record[key]}\\s`));
    }
  });

  test("reopens with every typed value", async () => {
    await renderSurveyView([[kind.id, record]]);

    await pressButton(/Pos 1/);

    const typedFields = kind.storedFields.filter(
      ({ type, key }) => !["choice", "date"].includes(type) && key in record,
    );
    for (const { key, label } of typedFields) expect(getInput(label).props.value).toBe(String(record[key]));
  });

  test("is unchanged by reopening and saving", async () => {
    const adapters = await renderSurveyView([[kind.id, record]]);
    const expectedText = readRossiFile(adapters);
    adapters.fileStore.files.clear();
    await pressButton(/Pos 1/);

    await pressButton("Save");

    expect(readRossiFile(adapters)).toBe(expectedText);
  });
});

test("a confirmed deletion leaves the list and the file", async () => {
  const adapters = await renderSurveyView([["wood_window"]]);
  await pressButton(/Pos 1/);
  await pressButton("Delete");

  await pressButton("Delete position");

  expect(screen.getByText("No positions recorded")).toBeVisible();
  expect(readRossiFile(adapters)).not.toContain("Pos 1");
});

test("the file text can be read in the app", async () => {
  await renderSurveyView([["wood_window"]]);

  await pressButton("Show file text");

  expect(screen.getByText(/^Pos 1 – Wooden window Date: 2027-01-10 .* Glass type: Double low-E$/)).toBeVisible();
});

test("Export file hands the file to the share sheet", async () => {
  const { shareSheet } = await renderSurveyView([["wood_window"]]);

  await pressButton("Export file");

  expect(shareSheet.calls).toEqual([`file:///documents/${ROSSI_FILE_NAME}`]);
});

test("the header shows the share state", async () => {
  await renderSurveyView([["wood_window"]]);
  expect(screen.getByText("1 position · not shared yet")).toBeVisible();

  await pressButton("Share by e-mail");

  expect(screen.getByText("1 position · share opened 10 Jan")).toBeVisible();
});

test("a file that cannot be rewritten is reported instead of shared", async () => {
  const { fileStore } = await renderSurveyView([["wood_window"]]);
  fileStore.writeError = new Error("No space left on device");

  await pressButton("Share by e-mail");

  expect(screen.getByText(/nothing was shared/)).toBeOnTheScreen();
});

describe("with no mail app", () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderSurveyView([["wood_window"]]);
    adapters.mailComposer.hasAccount = false;
    await pressButton("Share by e-mail");
  });

  test("Export file is offered", async () => {
    await pressElement(getDialogButton("Export file"));

    expect(adapters.shareSheet.calls).toHaveLength(1);
  });

  test("Copy text copies the survey without its byte-order mark", async () => {
    await pressButton("Copy text");

    expect(adapters.clipboard.text).toBe(readRossiFile(adapters).slice(1));
  });
});
