import { includeOtherFields } from "../fields";
import { HEADING_FIELDS, SURVEY_FIELDS } from "./commonFields";

/**
 * Completes the definition of a kind of position.
 *
 * Data, in the order of the sheet:
 * - `segmentedFields`: one-tap choices above the drawing.
 * - `drawingFields`: the fields in the drawing's card.
 * - `sections`: further cards, each `{ title, fields }`.
 *
 * Rules, all optional:
 * - `resolveField(field, values)`: the variant of `field` for the current choices, or null when it is hidden.
 * - `findRuleErrors(record)`: errors between fields, by field key.
 * - `listHints(record)`: non-blocking `{ key, message, action }` entries.
 * - `getQualifiers(record)`: `{ text, shortText }` by field key, naming where a measurement is taken.
 *
 * Presentation:
 * - `buildDrawing(record, canvas)` and `buildElevation(record, bounds)`: see geometry/primitives.js.
 * - `listCaptionPhrases(record)` and `describeGeometry(record)`: the two caption lines under the drawing.
 * - `listSummaryPhrases(record)`: the choices that Survey view shows.
 */
export function defineKind({ segmentedFields = [], ...definition }) {
  const detailFields = [
    ...segmentedFields,
    ...definition.drawingFields,
    ...definition.sections.flatMap((section) => section.fields),
  ];
  const fields = [...HEADING_FIELDS, ...detailFields, ...SURVEY_FIELDS];
  return {
    resolveField: (field) => field,
    findRuleErrors: () => ({}),
    listHints: () => [],
    getQualifiers: () => ({}),
    describeGeometry: () => null,
    ...definition,
    segmentedFields,
    detailFields,
    fields,
    storedFields: includeOtherFields(fields),
    millimetreFields: fields.filter((field) => field.type === "millimetres"),
  };
}
