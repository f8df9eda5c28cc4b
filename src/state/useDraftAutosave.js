import { useEffect } from "react";
import { AppState } from "react-native";
import { discardDraft, saveDraft } from "../services/sheets";
import { useAdapters } from "./adapters";
import { selectIsDirty } from "./formStore";
import { showStorageErrorToast } from "./toastStore";

const WRITE_DELAY_MS = 300;

/**
 * Mirrors the form `store` into the draft of `sheet`. A write reads the store when it runs, not when it was scheduled,
 * so a late one cannot revive a draft that was saved or discarded.
 */
export function useDraftAutosave(store, sheet) {
  const adapters = useAdapters();

  useEffect(() => {
    let timeoutId = null;
    let isWritePending = false;
    let hasReportedFailure = false;

    function writeDraft() {
      clearTimeout(timeoutId);
      timeoutId = null;
      if (!isWritePending) return;
      const state = store.getState();
      try {
        if (selectIsDirty(state)) saveDraft(adapters, sheet, state.values);
        else discardDraft(adapters, sheet);
        isWritePending = false;
      } catch {
        if (hasReportedFailure || !selectIsDirty(state)) return;
        showStorageErrorToast("This sheet will be lost if the app closes.");
        hasReportedFailure = true;
      }
    }

    const unsubscribe = store.subscribe((state, previousState) => {
      const wasSavedOrDiscarded = state.savedValues !== previousState.savedValues;
      if (wasSavedOrDiscarded || state.values !== previousState.values) {
        isWritePending = true;
        timeoutId ??= setTimeout(writeDraft, WRITE_DELAY_MS);
      }
      if (wasSavedOrDiscarded || state.focusedKey !== previousState.focusedKey) writeDraft();
    });
    const appStateSubscription = AppState.addEventListener("change", writeDraft);

    return () => {
      unsubscribe();
      appStateSubscription.remove();
      writeDraft();
    };
  }, [adapters, store, sheet]);
}
