import { useShallow } from "zustand/react/shallow";
import { listActiveFields } from "../../domain/positionRules";
import { useFormState } from "../form/formContext";

/** Returns the variants of `fields` for the current choices. Typing does not change the result. */
export function useActiveFields(kind, fields) {
  return useFormState(useShallow((state) => listActiveFields(kind, state.values, fields)));
}
