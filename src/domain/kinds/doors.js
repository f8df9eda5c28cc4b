import { defineChoiceField, defineDepthField, formatChoice } from "../fields";
import { buildDoorDrawing, buildDoorElevation } from "../geometry/door";
import { getDoorMotion } from "../geometry/doorMotion";
import { buildDoorSymbol } from "../geometry/doorPlan";
import { lowerFirstLetter } from "../text";
import { HEIGHT_FIELD, WIDTH_FIELD } from "./commonFields";
import { defineKind } from "./defineKind";

const WALL_THICKNESS_FIELD = defineDepthField("wallThicknessMm", "Wall thickness", { summaryLabel: "wall" });
const OPENING_FIELD = defineChoiceField(
  "opening",
  "Opening",
  {
    left_push: "Left, push",
    right_push: "Right, push",
    left_pull: "Left, pull",
    right_pull: "Right, pull",
    sliding: "Sliding",
  },
  {
    widthRatio: 0.5,
    buildSymbol: buildDoorSymbol,
    helpText: "You are the dot, outside the room. Left or right is the hinge side.",
  },
);
const DOOR_TYPE_FIELD = defineChoiceField(
  "doorType",
  "Door type",
  {
    hinged: "Hinged",
    sliding_in_wall: "Sliding in-wall",
    sliding_external: "Sliding external",
    folding: "Folding",
    glass: "Glass",
  },
  { defaultValue: "hinged" },
);
const SECURITY_CLASS_FIELD = defineChoiceField(
  "securityClass",
  "Security class",
  { rc1: "RC1", rc2: "RC2", rc3: "RC3", rc4: "RC4", rc5: "RC5", rc6: "RC6" },
  { isOptional: true, helpText: "Resistance class to EN 1627." },
);
const CLADDING_FIELD = defineChoiceField(
  "cladding",
  "Cladding",
  {
    laminate: "Laminate",
    veneer: "Veneer",
    lacquered: "Lacquered",
    routed_panel: "Routed panel",
    solid_wood: "Solid wood",
    aluminium: "Aluminium",
  },
  { isOptional: true },
);

function listSwapHints({ doorType, opening, widthMm, heightMm }) {
  const isHinged = doorType === "hinged" && opening !== "sliding";
  if (!isHinged || heightMm === null || widthMm <= heightMm) return [];
  const action = { label: "Swap", changes: { widthMm: String(heightMm), heightMm: String(widthMm) } };
  return [{ key: "heightMm", message: "This door is wider than it is high. Swap width and height?", action }];
}

function listCaptionPhrases(record) {
  const { hingeSide, opensAway, isSliding } = getDoorMotion(record);
  if (!record.opening) return ["from outside the room"];
  const opening =
    hingeSide && !isSliding
      ? `hinges ${hingeSide}, opens ${opensAway ? "away" : "towards you"}`
      : lowerFirstLetter(formatChoice(OPENING_FIELD, record));
  return [`from outside the room:\n${opening}`];
}

function defineDoorKind({ isArmoured = false, securityFields = [], ...identity }) {
  const doorFields = [DOOR_TYPE_FIELD, ...securityFields];
  return defineKind({
    ...identity,
    drawingFields: [WIDTH_FIELD, HEIGHT_FIELD, WALL_THICKNESS_FIELD, OPENING_FIELD],
    sections: [{ title: "Door", fields: doorFields }],
    listHints: listSwapHints,
    buildDrawing: (record, canvas) => buildDoorDrawing({ ...record, isArmoured }, canvas),
    buildElevation: (record, bounds) => buildDoorElevation({ ...record, isArmoured }, bounds),
    listCaptionPhrases,
    listSummaryPhrases: (record) => [OPENING_FIELD, ...doorFields].map((field) => formatChoice(field, record)),
  });
}

export const INTERIOR_DOOR = defineDoorKind({ id: "interior_door", label: "Interior door" });

export const SECURITY_DOOR = defineDoorKind({
  id: "security_door",
  label: "Security door",
  isArmoured: true,
  securityFields: [SECURITY_CLASS_FIELD, CLADDING_FIELD],
});
