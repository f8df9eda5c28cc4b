import { accents } from "../theme";
import MessageDialog from "./MessageDialog";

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
