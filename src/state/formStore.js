import { createStore } from "zustand";

export function selectIsDirty({ values, savedValues }) {
  return savedValues === null || Object.keys(values).some((key) => values[key] !== savedValues[key]);
}

function listKeysToReveal(state, blurredKey) {
  const { evaluation, values, revealedKeys } = state;
  // An untouched form reveals nothing new: the app itself moves the focus into blank fields.
  if (!selectIsDirty(state)) return revealedKeys;
  // A change to one field can invalidate another that is already filled in.
  return Object.keys(evaluation.errors).filter(
    (key) => key === blurredKey || values[key] !== "" || revealedKeys.includes(key),
  );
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
        set({
          focusedKey: state.focusedKey === key ? null : state.focusedKey,
          revealedKeys: listKeysToReveal(state, key),
        });
      },
    };
  });
}

export function selectVisibleError({ evaluation, revealedKeys }, key) {
  return revealedKeys.includes(key) ? evaluation.errors[key] : undefined;
}
