import { foldText } from "./text";

const MAX_SLUG_LENGTH = 40;

export function buildSlug(customerName) {
  const slug = foldText(customerName)
    .replace(/[^a-z0-9]+/g, "-")
    .replace(/^-/, "")
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/-$/, "");
  return slug || "customer";
}

/** Returns the first file name for `customerName` and the calendar date `creationDate` that `isAvailable` accepts. */
export function buildFileName(customerName, creationDate, isAvailable) {
  const slug = buildSlug(customerName);
  for (let sequenceNumber = 1; ; sequenceNumber += 1) {
    const suffix = sequenceNumber === 1 ? "" : `-${sequenceNumber}`;
    const fileName = `survey_${slug}${suffix}_${creationDate.replaceAll("-", "")}.txt`;
    if (isAvailable(fileName)) return fileName;
  }
}

/** Returns the calendar date in `fileName`. Unlike the creation timestamp, it is independent of the time zone. */
export function parseCreationDate(fileName) {
  return fileName.replace(/^.*_(\d{4})(\d{2})(\d{2})\.txt$/, "$1-$2-$3");
}

export function isSurveyFileName(fileName) {
  return fileName.startsWith("survey_") && fileName.endsWith(".txt");
}
