import { defineChoiceField, defineDepthField, defineTextField, formatChoice } from "../fields";
import { buildShutterDrawing, buildShutterElevation } from "../geometry/shutter";
import { lowerFirstLetter } from "../text";
import { HEIGHT_FIELD, WIDTH_FIELD } from "./commonFields";
import { defineKind } from "./defineKind";

const WALL_DEPTH_FIELD = defineDepthField("wallDepthMm", "Wall depth", { summaryLabel: "wall" });
const LINTEL_COVER_FIELD = defineDepthField("lintelCoverHeightMm", "Lintel-cover height", {
  isOptional: true,
  shortLabel: "Lintel cover",
  summaryLabel: "lintel cover",
});
const MOUNTING_FIELD = defineChoiceField("mounting", "Mounting", {
  in_opening: "In the opening",
  recessed: "Recessed",
  surface: "Surface",
});
const GUIDE_FIELDS = [
  defineDepthField("guideDepthMm", "Guide depth", { isOptional: true, summaryLabel: "guide depth" }),
  defineDepthField("guideThicknessMm", "Guide thickness", {
    isOptional: true,
    shortLabel: "Thickness",
    summaryLabel: "guide thickness",
  }),
];
const INTERNAL_REBATE_FIELD = defineDepthField("internalRebateMm", "Internal rebate", {
  isOptional: true,
  widthRatio: 1,
  summaryLabel: "rebate",
});
const OPERATION_FIELD = defineChoiceField("operation", "Operation", { strap: "Strap", crank: "Crank", motor: "Motor" });
const REFERENCE_FIELD = defineTextField("reference", "Reference", { defaultsToCustomerName: true });

const RECESSED_GUIDE_FIELDS = new Map(
  GUIDE_FIELDS.map((field) => [
    field,
    {
      ...field,
      isOptional: false,
      shortLabel: null,
      requiredMessage: `Recessed mounting needs the ${field.label.toLowerCase()}`,
    },
  ]),
);

function resolveGuideField(field, { mounting }) {
  return mounting === "recessed" ? (RECESSED_GUIDE_FIELDS.get(field) ?? field) : field;
}

function listCaptionPhrases(record) {
  return ["from inside", record.mounting && lowerFirstLetter(formatChoice(MOUNTING_FIELD, record))];
}

export const ROLLER_SHUTTER = defineKind({
  id: "roller_shutter",
  label: "Roller shutter",
  drawingFields: [WIDTH_FIELD, HEIGHT_FIELD, WALL_DEPTH_FIELD, LINTEL_COVER_FIELD],
  sections: [
    { title: "Mounting", fields: [MOUNTING_FIELD, ...GUIDE_FIELDS, INTERNAL_REBATE_FIELD] },
    { title: "Shutter", fields: [OPERATION_FIELD, REFERENCE_FIELD] },
  ],
  resolveField: resolveGuideField,
  buildDrawing: buildShutterDrawing,
  buildElevation: buildShutterElevation,
  listCaptionPhrases,
  listSummaryPhrases: (record) => [MOUNTING_FIELD, OPERATION_FIELD].map((field) => formatChoice(field, record)),
});
