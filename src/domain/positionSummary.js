import { formatChoice } from "./fields";
import { SURVEY_TYPE_FIELD } from "./kinds/commonFields";
import { joinPhrases, lowerFirstLetter } from "./text";

const NO_BREAK_SPACE = "\u00a0";

export function formatSize({ widthMm, heightMm, height2Mm }) {
  return height2Mm ? `${widthMm} × ${heightMm} / ${height2Mm}` : `${widthMm} × ${heightMm}`;
}

/** Returns the main choices of `position`, then every recorded millimetre value that `formatSize` omits. */
export function formatDetails(kind, position) {
  const choices = kind.listSummaryPhrases(position).filter(Boolean);
  const depths = kind.millimetreFields
    .filter((field) => field.summaryLabel && position[field.key] !== null)
    .map((field) => [field.summaryLabel, position[field.key], "mm"].join(NO_BREAK_SPACE));
  // An abbreviation such as RC3 keeps its capitals.
  return joinPhrases([...choices.map((label) => (/^.[A-Z]/.test(label) ? label : lowerFirstLetter(label))), ...depths]);
}

export function formatCaption(kind, record) {
  return joinPhrases([formatChoice(SURVEY_TYPE_FIELD, record), ...kind.listCaptionPhrases(record)]);
}

/** Returns the screen-reader description of the drawing. */
export function describeDrawing(kind, record) {
  const size = record.widthMm && record.heightMm ? `${formatSize(record)} mm` : "not measured yet";
  return joinPhrases([`${kind.label} drawing`, size, ...kind.listSummaryPhrases(record)]);
}
