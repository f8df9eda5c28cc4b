import { accents } from "../theme";
import MessageDialog from "./MessageDialog";

export default function NoMailAppDialog({ message, actions, onDismiss }) {
  const dismissingActions = actions.map((action) => ({
    ...action,
    onPress() {
      onDismiss();
      action.onPress();
    },
  }));
  return (
    <MessageDialog
      icon="email-off-outline"
      iconAccent={accents.warning}
      title="No mail app configured"
      message={message}
      actions={dismissingActions}
      dismissLabel="Close"
      onDismiss={onDismiss}
    />
  );
}
