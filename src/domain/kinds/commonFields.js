import { defineChoiceField, defineMultilineField, defineSizeField, defineTextField } from "../fields";

const POSITION_NUMBER_FIELD = {
  key: "positionNo",
  label: "Position",
  type: "integer",
  min: 1,
  max: 9999,
  widthRatio: 0.3,
  requiredMessage: "Enter the position number",
};
export const LOCATION_FIELD = defineTextField("location", "Location", {
  isOptional: true,
  widthRatio: 0.7,
  placeholder: "Room or floor",
});
export const SURVEY_TYPE_FIELD = defineChoiceField(
  "surveyType",
  "Survey type",
  { finished_opening: "Finished opening", rough_opening: "Rough opening", existing_frame: "Existing frame" },
  { defaultValue: "finished_opening" },
);
export const DATE_FIELD = { key: "surveyDate", label: "Date", type: "date" };
export const NOTES_FIELD = defineMultilineField("notes", "Notes", {
  isOptional: true,
  isClearedAfterInsert: true,
  placeholder: "Anything the workshop should know",
});

export const HEADING_FIELDS = [POSITION_NUMBER_FIELD, LOCATION_FIELD];
export const SURVEY_FIELDS = [SURVEY_TYPE_FIELD, DATE_FIELD, NOTES_FIELD];

export const WIDTH_FIELD = defineSizeField("widthMm", "Width");
export const HEIGHT_FIELD = defineSizeField("heightMm", "Height");
