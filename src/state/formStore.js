import { createStore } from "zustand";

export function selectIsDirty({ values, savedValues }) {
  return savedValues === null || Object.keys(values).some((key) => values[key] !== savedValues[key]);
}

/**
 * Holds one form's typed `values` and their `evaluation`: the result of `evaluateValues`, which has `errors`.
 * `savedValues` is null while the form holds a restored draft.
 * An error is shown while its key is in `revealedKeys`.
 */
export function createFormStore({ values, savedValues = values, context = null, evaluateValues }) {
  return createStore((set, get) => {
    function updateState(changes) {
      const state = { ...get(), ...changes };
      const evaluation = evaluateValues(state.values, state.context);
      set({ ...changes, evaluation, revealedKeys: state.revealedKeys.filter((key) => key in evaluation.errors) });
    }

    return {
      values,
      savedValues,
      context,
      evaluation: evaluateValues(values, context),
      revealedKeys: [],
      focusedKey: null,

      changeValues: (changes) => updateState({ values: { ...get().values, ...changes } }),
      changeDefaults: (changes) =>
        updateState({ values: { ...get().values, ...changes }, savedValues: { ...get().savedValues, ...changes } }),
      setContext: (newContext) => updateState({ context: newContext }),
      markSaved: (newValues = get().values) =>
        updateState({ values: newValues, savedValues: newValues, revealedKeys: [] }),
      revealAllErrors: () => set({ revealedKeys: Object.keys(get().evaluation.errors) }),
      recordFocus: (key) => set({ focusedKey: key }),

      recordBlur(key) {
        const state = get();
        // An untouched form shows no error: the app itself moves the focus into blank fields.
        const errorKeys = selectIsDirty(state) ? Object.keys(state.evaluation.errors) : [];
        // A change to one field can invalidate another that is already filled in.
        const isDue = (errorKey) =>
          errorKey === key || state.values[errorKey] !== "" || state.revealedKeys.includes(errorKey);
        set({ focusedKey: state.focusedKey === key ? null : state.focusedKey, revealedKeys: errorKeys.filter(isDue) });
      },
    };
  });
}

export function selectVisibleError({ evaluation, revealedKeys }, key) {
  return revealedKeys.includes(key) ? evaluation.errors[key] : undefined;
}
