import { formatChoice } from "./fields";
import { SURVEY_TYPE_FIELD } from "./kinds/commonFields";
import { joinPhrases, lowerFirstLetter } from "./text";

const NO_BREAK_SPACE = "\u00a0";

export function formatSize({ widthMm, heightMm, height2Mm }) {
  return height2Mm ? `${widthMm} × ${heightMm} / ${height2Mm}` : `${widthMm} × ${heightMm}`;
}

export function formatChoices(kind, position) {
  const labels = kind.listSummaryPhrases(position).filter(Boolean);
  return joinPhrases(labels.map(lowerFirstLetter));
}

/** Returns every recorded millimetre value that `formatSize` omits. */
export function formatDepths(kind, position) {
  const recordedFields = kind.millimetreFields.filter((field) => field.summaryLabel && position[field.key] !== null);
  const phrases = recordedFields.map((field) => `${field.summaryLabel} ${position[field.key]} mm`);
  return joinPhrases(phrases.map((phrase) => phrase.replaceAll(" ", NO_BREAK_SPACE)));
}

export function formatCaption(kind, record) {
  return joinPhrases([formatChoice(SURVEY_TYPE_FIELD, record), ...kind.listCaptionPhrases(record)]);
}

/** Returns the screen-reader description of the drawing. */
export function describeDrawing(kind, record) {
  const size = record.widthMm && record.heightMm ? `${formatSize(record)} mm` : "not measured yet";
  return joinPhrases([`${kind.label} drawing`, size, ...kind.listSummaryPhrases(record)]);
}
