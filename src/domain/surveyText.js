import { CUSTOMER_FIELDS } from "./customer";
import { formatChoice } from "./fields";
import { getKind } from "./kinds";
import { DATE_FIELD, NOTES_FIELD, SURVEY_TYPE_FIELD } from "./kinds/commonFields";

// Some viewers misread the en dash in each heading unless the file starts with a byte-order mark.
const BYTE_ORDER_MARK = "\ufeff";
const VIEWPOINT_LINE = "Viewpoint: windows from inside, doors from outside the room; left or right is the hinge side";

function formatValue(field, record, qualifier) {
  const value = record[field.key];
  switch (field.type) {
    case "millimetres":
      return qualifier ? `${value} mm (${qualifier.text})` : `${value} mm`;
    case "choice":
      return formatChoice(field, record);
    case "multiline":
      // Indentation keeps typed text from passing for a heading or a field.
      return value.replaceAll("\n", "\n  ");
    default:
      return value;
  }
}

function formatFieldLines(fields, record, qualifiers = {}) {
  return fields
    .filter((field) => record[field.key] !== null)
    .map((field) => `${field.label}: ${formatValue(field, record, qualifiers[field.key])}`);
}

function formatHeader(customer) {
  const contactFields = CUSTOMER_FIELDS.filter((field) => field.key !== "name");
  return [`Customer: ${customer.name}`, ...formatFieldLines(contactFields, customer), VIEWPOINT_LINE].join("\n");
}

function formatPositionBlock(position) {
  const kind = getKind(position.kindId);
  const heading = [`Pos ${position.positionNo}`, kind.label, position.location].filter(Boolean).join(" – ");
  const fields = [DATE_FIELD, SURVEY_TYPE_FIELD, ...kind.detailFields, NOTES_FIELD];
  return [heading, ...formatFieldLines(fields, position, kind.getQualifiers(position))].join("\n");
}

export function listSurveyBlocks({ customer, positions }) {
  return [formatHeader(customer), ...positions.map(formatPositionBlock)];
}

export function formatSurveyText(survey) {
  return `${listSurveyBlocks(survey).join("\n\n")}\n`;
}

export function formatSurveyFile(survey) {
  return BYTE_ORDER_MARK + formatSurveyText(survey);
}
