import Badge from "../Badge";
import { useFormState } from "../form/formContext";
import Header from "../Header";
import { useLayout } from "../useLayout";

/** `editedPositionNo` is set when the sheet edits a stored position. */
export default function SheetHeader({ kind, customer, editedPositionNo }) {
  const { isLargeText } = useLayout();
  const recordedCount = useFormState((state) => state.context.usedPositionNumbers.length);
  const badgeLabel = editedPositionNo ? `Pos ${editedPositionNo}` : `${recordedCount} recorded`;
  return (
    <Header title={kind.label} subtitle={customer.name} accessory={!isLargeText && <Badge label={badgeLabel} />} />
  );
}
