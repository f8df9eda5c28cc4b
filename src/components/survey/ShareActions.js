import { useState } from "react";
import { exportSurvey, mailSurvey } from "../../services/sharing";
import { useAdapters } from "../../state/adapters";
import { showStorageErrorToast, showToast } from "../../state/toastStore";
import ActionRow from "../ActionRow";
import NoMailAppDialog from "../NoMailAppDialog";
import { useCopySurveyAction } from "./useCopySurveyAction";

/** `onSettled` runs after each attempt, which may have changed the share state or the file state. */
export default function ShareActions({ customerId, onSettled }) {
  const adapters = useAdapters();
  const [isNoMailDialogOpen, setIsNoMailDialogOpen] = useState(false);

  async function runShare(shareSurvey, handleUnavailable) {
    const outcome = await shareSurvey(adapters, customerId);
    if (outcome === "fileFailed") showStorageErrorToast("The file could not be written, so nothing was shared.");
    if (outcome === "unavailable") handleUnavailable();
    onSettled();
  }

  const exportAction = {
    label: "Export file",
    icon: "export-variant",
    onPress: () => runShare(exportSurvey, () => showToast("The share sheet could not be opened.", { tone: "error" })),
  };
  const mailAction = {
    label: "Share by e-mail",
    icon: "email-outline",
    onPress: () => runShare(mailSurvey, () => setIsNoMailDialogOpen(true)),
  };
  const copyAction = useCopySurveyAction(customerId);

  return (
    <>
      <ActionRow secondary={exportAction} primary={mailAction} />
      {isNoMailDialogOpen && (
        <NoMailAppDialog
          message="Export the file to another app, or copy the survey and paste it into a message."
          actions={[exportAction, copyAction]}
          onDismiss={() => setIsNoMailDialogOpen(false)}
        />
      )}
    </>
  );
}
