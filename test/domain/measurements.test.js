import { getKind } from "../../src/domain/kinds";
import { WIDTH_FIELD } from "../../src/domain/kinds/commonFields";
import { parseField } from "../../src/domain/validation";

const parseWidth = (text) => parseField(WIDTH_FIELD, text);

test.each([
  ["1200", 1200],
  [" 1200 ", 1200],
  ["01200", 1200],
  ["1200 mm", 1200],
  ["1200MM", 1200],
  ["1200.0 mm", 1200],
  ["1200\r\n", 1200],
  ["1.200", 1200],
  ["1,200", 1200],
  ["1 200", 1200],
  ["1\u202f200", 1200],
  ["1'200", 1200],
  ["1.200 mm", 1200],
  ["0.850", 850],
  ["1.235 m", 1235],
  ["1,2m", 1200],
  ["1.2350 m", 1235],
  ["123,5 cm", 1235],
  ["120 cm", 1200],
  ["١٢٠٠", 1200],
  ["۱٫۲۰۰", 1200],
  ["１２００", 1200],
  ["\u200e1200", 1200],
  ["100", 100],
  ["6000", 6000],
])("reads the width %j as %i mm", (text, expectedWidth) => {
  expect(parseWidth(text)).toEqual({ value: expectedWidth });
});

test.each(["120,5", "1.2", "120.55 cm", "1.2345 m", "0.850 mm", "12 00", "12a", "-800", "1e3", "120²", "1200 in"])(
  "asks for whole millimetres when given %j",
  (text) => {
    expect(parseWidth(text)).toEqual({ error: "Enter the width in whole millimetres" });
  },
);

test.each(["99", "6001", "12000", "12.000", "0"])("reports the range for the width %j", (text) => {
  expect(parseWidth(text)).toEqual({ error: "Width must be between 100 and 6000 mm" });
});

describe("a depth", () => {
  const rebateField = getKind("wood_window").fields.find(({ key }) => key === "rebateDepthMm");

  test.each([0, 1000])("accepts %i", (depth) => {
    expect(parseField(rebateField, String(depth))).toEqual({ value: depth });
  });

  test("rejects 1001", () => {
    expect(parseField(rebateField, "1001")).toEqual({ error: "Rebate depth must be between 0 and 1000 mm" });
  });
});
