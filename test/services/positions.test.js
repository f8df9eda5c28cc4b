import { deletePosition } from "../../src/services/positions";
import { loadSheet } from "../../src/services/sheets";
import { loadSurvey } from "../../src/services/surveys";
import {
  addPosition,
  countRows,
  createAdaptersWithCustomer,
  failStatements,
  readRossiFile,
  recordStatements,
  restartServices,
} from "../support/storage";

let adapters;
let customerId;

beforeEach(async () => {
  ({ adapters, customerId } = await createAdaptersWithCustomer());
});

test("the next number follows the highest of any kind", () => {
  addPosition(adapters, customerId, "interior_door", { positionNo: 7 });

  const { savedValues } = loadSheet(adapters, { customerId, kindId: "wood_window", positionId: null });

  expect(savedValues.positionNo).toBe("8");
});

test("a shutter may share its window's number", () => {
  addPosition(adapters, customerId, "wood_window", { positionNo: 3 });

  addPosition(adapters, customerId, "roller_shutter", { positionNo: 3 });

  expect(readRossiFile(adapters).match(/^Pos 3/gm)).toHaveLength(2);
});

test("the database rejects a number used twice in one kind", () => {
  addPosition(adapters, customerId, "wood_window", { positionNo: 3 });

  expect(() => addPosition(adapters, customerId, "wood_window", { positionNo: 3 })).toThrow("UNIQUE constraint failed");
});

test("the service rejects invalid values", () => {
  expect(() => addPosition(adapters, customerId, "wood_window", { shape: "arch" })).toThrow("height2Mm");
});

test("deleting a position renumbers nothing", () => {
  const positionId = addPosition(adapters, customerId, "wood_window");
  addPosition(adapters, customerId, "wood_window");

  deletePosition(adapters, { customerId, positionId });

  expect(readRossiFile(adapters).match(/^Pos \d/gm)).toEqual(["Pos 2"]);
});

test("a save updates the customer's timestamp", () => {
  adapters.clock.timestamp += 1000;

  addPosition(adapters, customerId, "wood_window");

  expect(loadSurvey(adapters, customerId).customer.updatedAt).toBe(adapters.clock.timestamp);
});

test("a failure on the detail row leaves no position row", () => {
  failStatements(adapters, /INTO wood_window_details/);

  expect(() => addPosition(adapters, customerId, "wood_window")).toThrow("disk is full");
  expect(countRows(adapters, "positions")).toBe(0);
});

test("a failed file write is retried at the next start", async () => {
  adapters.fileStore.writeError = new Error("No space left on device");
  addPosition(adapters, customerId, "wood_window");

  expect(readRossiFile(await restartServices(adapters))).toContain("Pos 1");
});

test("start-up keeps a survey file that no customer refers to", async () => {
  adapters.fileStore.files.set("survey_lost_20200101.txt", "last copy");

  const { fileStore } = await restartServices(adapters);

  expect(fileStore.files.get("survey_lost_20200101.txt")).toBe("last copy");
});

test("the statement count of a save does not grow with the survey", () => {
  const statementCounts = Array.from({ length: 20 }, () => {
    const statements = recordStatements(adapters);
    addPosition(adapters, customerId, "wood_window");
    return statements.length;
  });

  expect(statementCounts.at(-1)).toBe(statementCounts[0]);
});
