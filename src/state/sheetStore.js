import { listHints, validatePosition } from "../domain/positionRules";
import { createFormStore } from "./formStore";

/** Creates the form store of a survey sheet from the result of `loadSheet`. */
export function createSheetStore(kind, { context, savedValues, draftValues }) {
  return createFormStore({
    values: { ...savedValues, ...draftValues },
    savedValues: draftValues ? null : savedValues,
    context,
    evaluateValues(values, { usedPositionNumbers }) {
      const { record, errors } = validatePosition(kind, values, usedPositionNumbers);
      return { record, errors, hints: listHints(kind, record), qualifiers: kind.getQualifiers(record) };
    },
  });
}

/** Replaces the sheet's context. A position number that the user has not changed follows the customer's highest. */
export function refreshSheetContext(store, sheet, context) {
  const { values, savedValues, setContext, changeDefaults } = store.getState();
  setContext(context);

  const positionNo = String(context.nextPositionNo);
  const isNumberAutomatic = !sheet.positionId && values.positionNo === savedValues?.positionNo;
  if (isNumberAutomatic) changeDefaults({ positionNo });
}
