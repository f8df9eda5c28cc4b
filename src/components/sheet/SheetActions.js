import { hasMeasurements } from "../../domain/sheetValues";
import ActionRow from "../ActionRow";
import { useForm, useFormState } from "../form/formContext";

/** While measurements are being typed, Next field replaces the `secondary` button. */
export default function SheetActions({ kind, primary, secondary }) {
  const form = useForm();
  const isMeasuring = useFormState(
    ({ values, focusedKey }) =>
      kind.millimetreFields.some(({ key }) => key === focusedKey) && hasMeasurements(kind, values),
  );
  const nextField = { label: "Next field", onPress: () => form.focusNextField(form.store.getState().focusedKey) };
  return <ActionRow secondary={isMeasuring ? nextField : secondary} primary={primary} />;
}
