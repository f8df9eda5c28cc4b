import { createContext, use } from "react";
import { useStore } from "zustand";
import { selectVisibleError } from "../../state/formStore";

/** Provides the object that `createForm` returns. */
export const FormContext = createContext(null);

export function useForm() {
  return use(FormContext);
}

export function useFormState(selector) {
  return useStore(useForm().store, selector);
}

export function useHasVisibleError(key) {
  return useFormState((state) => Boolean(selectVisibleError(state, key)));
}
