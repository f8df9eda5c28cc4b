import { accents } from "../theme";
import MessageDialog from "./MessageDialog";

/** Returns the props of the Delete button that opens this dialog. */
export function buildDeleteAction(onPress) {
  return { label: "Delete", icon: "trash-can-outline", accent: accents.error, onPress };
}

export default function DeleteDialog({ title, message, confirmLabel, isBusy, onConfirm, onDismiss }) {
  return (
    <MessageDialog
      icon="trash-can-outline"
      accent={accents.error}
      title={title}
      message={message}
      actions={[{ label: confirmLabel, isBusy, onPress: onConfirm }]}
      dismissLabel="Cancel"
      onDismiss={onDismiss}
    />
  );
}
