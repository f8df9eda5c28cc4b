import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { selectIsDirty } from "../../state/formStore";
import { accents } from "../../theme";
import MessageDialog from "../MessageDialog";
import { useForm, useFormState } from "./formContext";

/** Asks before the screen is left with unsaved changes, by any button, gesture or hardware key. */
export default function UnsavedChangesGuard({ message }) {
  const navigation = useNavigation();
  const { store } = useForm();
  const isDirty = useFormState(selectIsDirty);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // `isDirty` is from the last render, which is stale when a save is followed at once by leaving.
    if (selectIsDirty(store.getState())) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function handleDiscard() {
    setBlockedAction(null);
    store.getState().markSaved();
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <MessageDialog
      icon="pencil-off-outline"
      iconAccent={accents.warning}
      accent={accents.error}
      title="Discard changes?"
      message={message}
      actions={[{ label: "Discard", onPress: handleDiscard }]}
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
