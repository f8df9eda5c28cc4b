import { defineChoiceField, defineSizeField } from "../fields";
import { measureArch } from "../geometry/arch";
import { buildShapeSymbol } from "../geometry/shapeSymbol";

export const SHAPE_FIELD = defineChoiceField(
  "shape",
  "Shape",
  { rectangular: "Rectangular", trapezoid: "Trapezoid", arch: "Arch" },
  { defaultValue: "rectangular", buildSymbol: buildShapeSymbol },
);
export const SECOND_HEIGHT_FIELD = defineSizeField("height2Mm", "Second height");

const SECOND_HEIGHT_FIELDS_BY_SHAPE = {
  trapezoid: { ...SECOND_HEIGHT_FIELD, requiredMessage: "Enter the second height of the trapezoid" },
  arch: { ...SECOND_HEIGHT_FIELD, requiredMessage: "Enter the second height of the arch" },
  other: { ...SECOND_HEIGHT_FIELD, isOptional: true },
};

const LEFT_SIDE = { text: "left side" };
const RIGHT_SIDE = { text: "right side", shortText: "right" };
const SIDES = { text: "sides" };

export function resolveSecondHeightField(field, { shape }) {
  if (field !== SECOND_HEIGHT_FIELD) return field;
  return SECOND_HEIGHT_FIELDS_BY_SHAPE[shape] ?? null;
}

export function findSecondHeightErrors({ heightMm, height2Mm }) {
  if (height2Mm === null || height2Mm !== heightMm) return {};
  return { height2Mm: "Second height must differ from the height" };
}

export function getHeightQualifiers({ shape, heightMm, height2Mm }) {
  if (shape === "trapezoid") return { heightMm: LEFT_SIDE, height2Mm: RIGHT_SIDE };
  if (shape !== "arch") return {};
  return heightMm !== null && height2Mm > heightMm
    ? { heightMm: SIDES, height2Mm: { text: "to the top", shortText: "top" } }
    : { heightMm: { text: "to the top" }, height2Mm: SIDES };
}

function findArchMeasures({ shape, widthMm, heightMm, height2Mm }) {
  const isCompleteArch = shape === "arch" && widthMm && heightMm && height2Mm && heightMm !== height2Mm;
  return isCompleteArch ? measureArch(widthMm, heightMm, height2Mm) : null;
}

export function describeArch(record) {
  const arch = findArchMeasures(record);
  if (!arch) return null;
  return arch.radius === null ? `Rise ${arch.rise} mm` : `Rise ${arch.rise} mm · radius ${arch.radius} mm`;
}

export function listArchHints(record) {
  const arch = findArchMeasures(record);
  if (!arch || arch.radius !== null) return [];
  const key = record.height2Mm < record.heightMm ? "height2Mm" : "heightMm";
  return [{ key, message: "The curve is taller than a semicircle. Check the height at the sides." }];
}
