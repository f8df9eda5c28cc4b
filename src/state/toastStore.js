import { create } from "zustand";
import { formatCount } from "../domain/text";

const DURATIONS_MS = { success: 4000, warning: 8000, error: 8000 };

let lastToastId = 0;

export const useToastStore = create(() => ({ toast: null }));

/** `tone` is "success", "warning" or "error"; `action` is `{ label, onPress }`. */
export function showToast(message, { tone = "success", action } = {}) {
  lastToastId += 1;
  const toast = { id: lastToastId, message, tone, action, expiresAt: Date.now() + DURATIONS_MS[tone] };
  useToastStore.setState({ toast });
}

export function dismissToast() {
  useToastStore.setState({ toast: null });
}

export function dismissToastWithAction() {
  if (useToastStore.getState().toast?.action) dismissToast();
}

/** Confirms a stored change, as a warning when the survey file could not be rewritten. */
export function showChangeToast(message, { isFileWritten, action }) {
  if (isFileWritten) showToast(message, { action });
  else showToast(`${message}, but the file could not be written. Retry in View survey.`, { tone: "warning" });
}

export function showStorageErrorToast(consequence) {
  showToast(`${consequence} Check the phone’s free storage and try again.`, { tone: "error" });
}

/** Confirms a deletion, as a warning when files remain. */
export function showDeletionToast(message, { failedFileCount }) {
  if (failedFileCount === 0) return showToast(message);
  const remainder = `${formatCount(failedFileCount, "file")} could not be deleted; Mullion tries again at its next start.`;
  return showToast(`${message}. ${remainder}`, { tone: "warning" });
}

export function showDeletionErrorToast() {
  showStorageErrorToast("Could not delete. Nothing was removed.");
}
