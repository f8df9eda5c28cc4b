import { CUSTOMER_FIELDS } from "../src/domain/customer";
import { toFormValues } from "../src/domain/fields";
import { getKind } from "../src/domain/kinds";
import { createCustomer } from "../src/services/customers";
import { savePosition } from "../src/services/positions";
import { loadSheet } from "../src/services/sheets";

const WINDOW = {
  widthMm: 1200,
  heightMm: 1400,
  rebateDepthMm: 55,
  opening: "tilt_turn_left",
  windowType: "two_sashes",
  glassType: "double_low_e",
};
const DOOR = { widthMm: 800, heightMm: 2100, wallThicknessMm: 100, opening: "left_push" };

/** The required values of a position, by kind id. */
export const TYPICAL_RECORDS = {
  interior_door: DOOR,
  security_door: { ...DOOR, widthMm: 900, wallThicknessMm: 300 },
  wood_window: WINDOW,
  pvc_alu_window: { ...WINDOW, frameType: "z_frame" },
  roller_shutter: { widthMm: 1200, heightMm: 1400, wallDepthMm: 350, mounting: "in_opening", operation: "motor" },
};

/** Returns `adapters` with a clock that stands `dayCount` days earlier. */
export function backdateAdapters(adapters, dayCount) {
  const timestamp = adapters.clock.now() - dayCount * 24 * 60 * 60 * 1000;
  return { ...adapters, clock: { now: () => timestamp } };
}

/** Saves a customer through the service and returns the id. */
export function addCustomer(adapters, record) {
  return createCustomer(adapters, toFormValues(CUSTOMER_FIELDS, record)).customerId;
}

/** Returns the values of a new sheet, filled with a typical position and then with `record`. */
export function buildSheetValues(adapters, sheet, record = {}) {
  const { savedValues } = loadSheet(adapters, sheet);
  return toFormValues(getKind(sheet.kindId).storedFields, {
    ...savedValues,
    ...TYPICAL_RECORDS[sheet.kindId],
    ...record,
  });
}

/** Saves a typical position, changed by `record`, through the service and returns the id. */
export function addPosition(adapters, customerId, kindId, record) {
  const sheet = { customerId, kindId, positionId: null };
  return savePosition(adapters, sheet, buildSheetValues(adapters, sheet, record)).positionId;
}
