import { defineChoiceField, defineDepthField, defineTextField, formatChoice } from "../fields";
import { buildWindowDrawing, buildWindowElevation, buildWindowSymbol } from "../geometry/window";
import { lowerFirstLetter } from "../text";
import { HEIGHT_FIELD, WIDTH_FIELD } from "./commonFields";
import { defineKind } from "./defineKind";
import {
  describeArch,
  findSecondHeightErrors,
  getHeightQualifiers,
  listArchHints,
  resolveSecondHeightField,
  SECOND_HEIGHT_FIELD,
  SHAPE_FIELD,
} from "./shapedOpening";

const REBATE_DEPTH_FIELD = defineDepthField("rebateDepthMm", "Rebate depth", { summaryLabel: "rebate" });
const OPENING_FIELD = defineChoiceField(
  "opening",
  "Opening",
  {
    fixed: "Fixed",
    side_hung_left: "Side-hung, left",
    side_hung_right: "Side-hung, right",
    tilt_turn_left: "Tilt and turn, left",
    tilt_turn_right: "Tilt and turn, right",
    tilt: "Tilt",
    top_hung: "Top-hung",
    sliding: "Sliding",
  },
  { buildSymbol: buildWindowSymbol, helpText: "Seen from inside. Left or right is the hinge side." },
);
const WINDOW_TYPE_FIELD = defineChoiceField("windowType", "Window type", {
  one_sash: "One sash",
  two_sashes: "Two sashes",
  three_sashes: "Three sashes",
  french_door_one_leaf: "French door, one leaf",
  french_door_two_leaves: "French door, two leaves",
});
const GLASS_TYPE_FIELD = defineChoiceField(
  "glassType",
  "Glass type",
  {
    double_glazing: "Double glazing",
    double_low_e: "Double low-E",
    triple_glazing: "Triple glazing",
    laminated_safety: "Laminated safety",
    acoustic: "Acoustic",
    solar_control: "Solar control",
    frosted: "Frosted",
  },
  { otherNoun: "glass" },
);
const FRAME_TYPE_FIELD = defineChoiceField(
  "frameType",
  "Frame type",
  {
    l_frame: "L frame",
    z_frame: "Z frame",
    renovation_frame: "Renovation frame",
    on_subframe: "On subframe",
    monoblock: "Monoblock",
  },
  { otherNoun: "frame" },
);
const SPECIAL_SOLUTIONS_FIELD = defineTextField("specialSolutions", "Special solutions", {
  isOptional: true,
  isClearedAfterInsert: true,
  placeholder: "Fly screen, glazing bars…",
});

function listCaptionPhrases(record) {
  return ["from inside", record.opening && lowerFirstLetter(formatChoice(OPENING_FIELD, record))];
}

function listSummaryPhrases(record) {
  const fields = [WINDOW_TYPE_FIELD, OPENING_FIELD];
  return (record.shape === "rectangular" ? fields : [SHAPE_FIELD, ...fields]).map((field) =>
    formatChoice(field, record),
  );
}

function defineWindowKind({ frameFields = [], ...identity }) {
  return defineKind({
    ...identity,
    segmentedFields: [SHAPE_FIELD],
    drawingFields: [WIDTH_FIELD, HEIGHT_FIELD, SECOND_HEIGHT_FIELD, REBATE_DEPTH_FIELD],
    sections: [
      {
        title: "Window",
        fields: [OPENING_FIELD, WINDOW_TYPE_FIELD, GLASS_TYPE_FIELD, ...frameFields, SPECIAL_SOLUTIONS_FIELD],
      },
    ],
    resolveField: resolveSecondHeightField,
    findRuleErrors: findSecondHeightErrors,
    listHints: listArchHints,
    getQualifiers: getHeightQualifiers,
    buildDrawing: buildWindowDrawing,
    buildElevation: buildWindowElevation,
    describeGeometry: describeArch,
    listCaptionPhrases,
    listSummaryPhrases,
  });
}

export const WOOD_WINDOW = defineWindowKind({ id: "wood_window", label: "Wooden window" });

export const PVC_ALU_WINDOW = defineWindowKind({
  id: "pvc_alu_window",
  label: "PVC/Aluminium window",
  frameFields: [FRAME_TYPE_FIELD],
});
