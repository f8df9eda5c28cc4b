import { AccessibilityInfo, Keyboard } from "react-native";
import { toFormValues } from "../../domain/fields";
import { createFormStore, selectIsDirty } from "../../state/formStore";
import { showStorageErrorToast } from "../../state/toastStore";

const DOUBLE_TAP_WINDOW_MS = 700;
const RENDER_DELAY_MS = 100;

/**
 * Connects a form `store` to the rendered controls: focus, scrolling and submitting.
 * `fields` are in screen order. `findNextKey(values, key)` names the field that Next moves to, or null.
 */
export function createForm({ store, fields, findNextKey }) {
  // By field key: `input` (has focus), `picker` (has open), and the `cell`, `messages`, `grid` and `card` views.
  const nodesByKey = Object.fromEntries(fields.map(({ key }) => [key, {}]));
  let scroller = null;
  let lastSavedAt = -Infinity;

  function scrollToField(key) {
    // Runs after the next layout, which may add an error message or the field itself.
    requestAnimationFrame(() => {
      const { card, grid, messages, cell } = nodesByKey[key];
      scroller?.revealViews([card, grid, messages, cell].filter(Boolean));
    });
  }

  function focusField(key) {
    nodesByKey[key].input?.focus();
    scrollToField(key);
  }

  /** For a field that the current change is about to add, or that a closing picker still covers. */
  function focusFieldAfterRender(key) {
    const initialKey = store.getState().focusedKey;
    setTimeout(() => {
      const { focusedKey } = store.getState();
      const hasUserMovedOn = focusedKey !== null && focusedKey !== initialKey;
      if (!hasUserMovedOn) focusField(key);
    }, RENDER_DELAY_MS);
  }

  function focusNextField(currentKey) {
    const { values } = store.getState();
    const followingKey = fields[fields.findIndex(({ key }) => key === currentKey) + 1]?.key;
    const nextKey = findNextKey ? findNextKey(values, currentKey) : followingKey;
    if (!nextKey) return Keyboard.dismiss();
    nodesByKey[nextKey].picker?.open();
    return focusField(nextKey);
  }

  /** Returns whether the form is valid. If it is not, shows every error and moves to the first. */
  function validateValues() {
    const { evaluation, revealAllErrors } = store.getState();
    const firstInvalidField = fields.find(({ key }) => key in evaluation.errors);
    if (!firstInvalidField) return true;

    if (!nodesByKey[firstInvalidField.key].input) Keyboard.dismiss();
    focusField(firstInvalidField.key);
    revealAllErrors();
    AccessibilityInfo.announceForAccessibility(evaluation.errors[firstInvalidField.key]);
    return false;
  }

  /** Calls `saveValues(values)` on a valid form and returns its result, or null if nothing was saved. */
  function submitValues(saveValues) {
    const isDoubleTap = !selectIsDirty(store.getState()) && Date.now() - lastSavedAt < DOUBLE_TAP_WINDOW_MS;
    if (isDoubleTap || !validateValues()) return null;
    try {
      const result = saveValues(store.getState().values);
      lastSavedAt = Date.now();
      return result;
    } catch {
      showStorageErrorToast("Not saved. Your entries are still here.");
      return null;
    }
  }

  return {
    store,
    focusField,
    focusFieldAfterRender,
    focusNextField,
    scrollToField,
    validateValues,
    submitValues,
    changeValues: store.getState().changeValues,
    registerNode(key, nodeName, node) {
      nodesByKey[key][nodeName] = node;
    },
    registerScroller(newScroller) {
      scroller = newScroller;
    },
  };
}

/** Creates a form of `fields` that starts from `record`, or blank, and needs no context. */
export function createRecordForm(fields, evaluateValues, record) {
  return createForm({ store: createFormStore({ values: toFormValues(fields, record), evaluateValues }), fields });
}
