import { markCustomerShared } from "../src/database/customers";
import { KINDS } from "../src/domain/kinds";
import { saveDraft } from "../src/services/sheets";
import { addCustomer, addPosition, backdateAdapters, buildSheetValues } from "./seeding";

const ROSSI_POSITIONS = [
  ["interior_door", { location: "Bathroom", widthMm: 700 }],
  ["interior_door", { location: "Bedroom", wallThicknessMm: 120, opening: "right_pull" }],
  ["wood_window", { location: "Kitchen" }],
  [
    "wood_window",
    { location: "Living room", shape: "arch", heightMm: 1620, height2Mm: 1280, opening: "side_hung_right" },
  ],
  [
    "wood_window",
    {
      location: "Attic",
      shape: "trapezoid",
      widthMm: 1400,
      heightMm: 1450,
      height2Mm: 820,
      opening: "fixed",
      windowType: "one_sash",
    },
  ],
  ["wood_window", { location: "Bathroom", widthMm: 600, heightMm: 900, windowType: "one_sash", glassType: "frosted" }],
  ["pvc_alu_window", { location: "Terrace", widthMm: 1600, heightMm: 2300, windowType: "french_door_two_leaves" }],
  [
    "roller_shutter",
    { location: "Kitchen", mounting: "recessed", guideDepthMm: 30, guideThicknessMm: 22, lintelCoverHeightMm: 280 },
  ],
  ["security_door", { location: "Entrance", opening: "right_push", securityClass: "rc3", cladding: "veneer" }],
];

const OTHER_CUSTOMERS = [
  { name: "Marta Keller", address: "Via Portici 3, Merano", ageDays: 295, positionCount: 5 },
  { name: "Hotel Bellavista", address: "Viale Roma 31, Levico", ageDays: 252, positionCount: 12, isShared: true },
  { name: "Casa Aurora", address: "Piazza Erbe 5, Rovereto", ageDays: 39, positionCount: 1, hasDraft: true },
  { name: "Niccolò Bianchi", address: "Via al Lago 2, Riva", ageDays: 23, positionCount: 21, isShared: true },
  { name: "Studio De Luca", address: "Corso Italia 8, Bolzano", ageDays: 1, positionCount: 0 },
];

export function seedSampleData(adapters) {
  for (const { ageDays, positionCount, isShared, hasDraft, ...customer } of OTHER_CUSTOMERS) {
    const pastAdapters = backdateAdapters(adapters, ageDays);
    const customerId = addCustomer(pastAdapters, customer);
    for (let index = 0; index < positionCount; index += 1) {
      addPosition(pastAdapters, customerId, ...ROSSI_POSITIONS[index % ROSSI_POSITIONS.length]);
    }
    if (isShared) markCustomerShared(adapters.database, customerId, pastAdapters.clock.now());
    if (hasDraft) {
      const sheet = { customerId, kindId: "wood_window", positionId: null };
      saveDraft(pastAdapters, sheet, buildSheetValues(pastAdapters, sheet, { rebateDepthMm: "" }));
    }
  }

  const customerId = addCustomer(adapters, {
    name: "Famiglia Rossi",
    address: "Via dei Tigli 14, Trento",
    phone: "+39 0461 000 000",
    email: "rossi@example.com",
    notes: "Second floor, no lift.",
  });
  for (const [kindId, record] of ROSSI_POSITIONS) addPosition(adapters, customerId, kindId, record);
}

/** One customer with long text in every field and the extreme sizes, for checking layouts. */
export function seedLongTextData(adapters) {
  const longText = "Made to measure from the drawing left with the caretaker, as agreed with the architect";
  const customerId = addCustomer(adapters, {
    name: "Wohnungseigentümergemeinschaft Oberer Sonnenhang, Haus B, care of Hausverwaltung Pichler & Partner",
    address: "Sankt-Ulrich-in-Gröden-Straße 128/B, staircase 3, fourth floor on the courtyard side, 39046 Ortisei",
  });
  for (const [index, kind] of KINDS.entries()) {
    const otherChoices = kind.fields
      .filter((field) => field.otherField)
      .flatMap((field) => [
        [field.key, "other"],
        [field.otherField.key, longText],
      ]);
    const [widthMm, heightMm] = index % 2 === 0 ? [6000, 100] : [100, 6000];
    addPosition(adapters, customerId, kind.id, {
      ...Object.fromEntries(otherChoices),
      positionNo: 9990 + index,
      location: "Second-floor corridor between the boiler room and the north staircase",
      widthMm,
      heightMm,
    });
  }
}
