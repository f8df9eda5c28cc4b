import { toFormValues } from "./fields";
import { DATE_FIELD, HEADING_FIELDS, NOTES_FIELD } from "./kinds/commonFields";
import { listActiveFields } from "./positionRules";
import { foldText } from "./text";

const UNCOPIED_FIELDS = [...HEADING_FIELDS, DATE_FIELD, NOTES_FIELD];
const MAX_RECENT_LOCATION_COUNT = 6;
const COMMON_ROOMS = [
  "Living room",
  "Kitchen",
  "Bedroom",
  "Bathroom",
  "Hallway",
  "Study",
  "Entrance",
  "Attic",
  "Cellar",
];

export function buildInitialValues(kind, { customerName, positionNo, surveyDate }) {
  const record = { positionNo, surveyDate };
  for (const field of kind.fields) {
    if (field.defaultsToCustomerName) record[field.key] = customerName;
  }
  return toFormValues(kind.storedFields, record);
}

/** Returns the values for the next opening: measurements and remarks are cleared, and choices stay. */
export function buildValuesAfterInsert(kind, values, nextPositionNo) {
  const clearedFields = kind.fields.filter((field) => field.type === "millimetres" || field.isClearedAfterInsert);
  return { ...values, ...toFormValues(clearedFields), positionNo: String(nextPositionNo) };
}

/** Returns the values that "Same as Pos N" takes from `position`. */
export function buildCopiedValues(kind, position) {
  const copiedFields = kind.storedFields.filter((field) => !UNCOPIED_FIELDS.includes(field));
  return toFormValues(copiedFields, position);
}

export function hasMeasurements(kind, values) {
  return listActiveFields(kind, values, kind.millimetreFields).some(({ key }) => values[key].trim() !== "");
}

/** Returns the key of the measurement or unanswered required picker after `currentKey`, or null. */
export function findNextFieldKey(kind, values, currentKey) {
  const fields = listActiveFields(kind, values);
  const isUnansweredPicker = (field) => field.type === "choice" && !field.isOptional && values[field.key] === "";
  const nextField = fields
    .slice(fields.findIndex(({ key }) => key === currentKey) + 1)
    .find((field) => field.type === "millimetres" || isUnansweredPicker(field));
  return nextField?.key ?? null;
}

/** Returns the key of the first blank measurement, or null. */
export function findBlankMeasurementKey(kind, values) {
  return listActiveFields(kind, values, kind.millimetreFields).find(({ key }) => values[key] === "")?.key ?? null;
}

/** Returns the first `recentLocations`, then the common rooms that are not among them. */
export function listLocationSuggestions(recentLocations) {
  const locations = [...recentLocations.slice(0, MAX_RECENT_LOCATION_COUNT), ...COMMON_ROOMS];
  const foldedLocations = locations.map(foldText);
  return locations.filter((_, index) => foldedLocations.indexOf(foldedLocations[index]) === index);
}
