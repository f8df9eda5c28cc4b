// `sheet` is { customerId, kindId, positionId }, where positionId is null for a new position.
import { getCustomer } from "../database/customers";
import { deleteDraft, findDraftValues, replaceDraft } from "../database/drafts";
import { findLatestPosition, getPosition, listPositionHeadings } from "../database/positions";
import { toCalendarDate } from "../domain/dates";
import { toFormValues } from "../domain/fields";
import { getKind } from "../domain/kinds";
import { buildInitialValues, listLocationSuggestions } from "../domain/sheetValues";

/** Returns what a sheet needs to know about the customer's other positions. */
export function loadSheetContext({ database }, sheet) {
  const headings = listPositionHeadings(database, sheet.customerId);
  const otherPositionsOfKind = headings.filter(({ id, kindId }) => kindId === sheet.kindId && id !== sheet.positionId);
  return {
    usedPositionNumbers: otherPositionsOfKind.map(({ positionNo }) => positionNo),
    nextPositionNo: headings.reduce((highest, { positionNo }) => Math.max(highest, positionNo), 0) + 1,
    locationSuggestions: listLocationSuggestions([
      ...new Set(headings.map(({ location }) => location).filter(Boolean)),
    ]),
    latestPosition: sheet.positionId ? null : findLatestPosition(database, sheet),
  };
}

export function loadSheet(adapters, sheet) {
  const { database, clock } = adapters;
  const kind = getKind(sheet.kindId);
  const customer = getCustomer(database, sheet.customerId);
  const context = loadSheetContext(adapters, sheet);
  const savedValues = sheet.positionId
    ? toFormValues(kind.storedFields, getPosition(database, sheet))
    : buildInitialValues(kind, {
        customerName: customer.name,
        positionNo: context.nextPositionNo,
        surveyDate: toCalendarDate(clock.now()),
      });
  return { customer, context, savedValues, draftValues: findDraftValues(database, sheet) };
}

export function saveDraft({ database, clock }, sheet, values) {
  replaceDraft(database, sheet, values, clock.now());
}

export function discardDraft({ database }, sheet) {
  deleteDraft(database, sheet);
}
