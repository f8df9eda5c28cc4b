import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { getKind } from "../../domain/kinds";
import { WIDTH_FIELD } from "../../domain/kinds/commonFields";
import { formatSize } from "../../domain/positionSummary";
import { buildValuesAfterInsert, findNextFieldKey } from "../../domain/sheetValues";
import { deletePosition, savePosition } from "../../services/positions";
import { loadSheet, loadSheetContext } from "../../services/sheets";
import { useAdapters } from "../../state/adapters";
import { createSheetStore, refreshSheetContext } from "../../state/sheetStore";
import { dismissToastWithAction, showChangeToast, showStorageErrorToast } from "../../state/toastStore";
import { useDraftAutosave } from "../../state/useDraftAutosave";
import { useRefocusEffect } from "../../state/useStoredData";
import { createForm } from "../form/createForm";

function openSheet(adapters, sheet) {
  const kind = getKind(sheet.kindId);
  const loadedSheet = loadSheet(adapters, sheet);
  const form = createForm({
    store: createSheetStore(kind, loadedSheet),
    fields: kind.storedFields,
    findNextKey: (values, key) => findNextFieldKey(kind, values, key),
  });
  const editedPositionNo = sheet.positionId && loadedSheet.savedValues.positionNo;
  return { sheet, kind, form, customer: loadedSheet.customer, editedPositionNo };
}

function formatSavedMessage(record) {
  return `Pos ${record.positionNo} saved · ${formatSize(record)} mm`;
}

/** Returns the form of the sheet `{ customerId, kindId, positionId }` and the handlers of its buttons. */
export function useSheet(initialSheet) {
  const adapters = useAdapters();
  const navigation = useNavigation();
  const [{ sheet, kind, form, customer, editedPositionNo }] = useState(() => openSheet(adapters, initialSheet));
  const { markSaved, setContext } = form.store.getState();

  useDraftAutosave(form.store, sheet);
  useRefocusEffect(
    useCallback(
      () => refreshSheetContext(form.store, sheet, loadSheetContext(adapters, sheet)),
      [adapters, form, sheet],
    ),
  );
  // The toast's Edit button belongs to this sheet, so it leaves with it.
  useFocusEffect(useCallback(() => dismissToastWithAction, []));

  const submitPosition = () => form.submitValues((values) => savePosition(adapters, sheet, values));

  function handleInsert() {
    const result = submitPosition();
    if (!result) return;
    const context = loadSheetContext(adapters, sheet);
    markSaved(buildValuesAfterInsert(kind, form.store.getState().values, context.nextPositionNo));
    setContext(context);
    form.focusField(WIDTH_FIELD.key);

    const editPosition = () => navigation.push("PositionSheet", { ...sheet, positionId: result.positionId });
    showChangeToast(formatSavedMessage(result.record), { ...result, action: { label: "Edit", onPress: editPosition } });
  }

  function closeSheet(message, result) {
    markSaved();
    navigation.goBack();
    showChangeToast(message, result);
  }

  function handleSave() {
    const result = submitPosition();
    if (result) closeSheet(formatSavedMessage(result.record), result);
  }

  function handleDelete() {
    try {
      closeSheet(`Pos ${editedPositionNo} deleted`, deletePosition(adapters, sheet));
    } catch {
      showStorageErrorToast("The position was not deleted.");
    }
  }

  return { kind, form, customer, editedPositionNo, handleInsert, handleSave, handleDelete };
}
