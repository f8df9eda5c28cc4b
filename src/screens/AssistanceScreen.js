import { useState } from "react";
import ActionRow from "../components/ActionRow";
import AttachmentOption from "../components/AttachmentOption";
import Banner from "../components/Banner";
import Card from "../components/Card";
import { createRecordForm } from "../components/form/createForm";
import FieldGrid from "../components/form/FieldGrid";
import { FormContext } from "../components/form/formContext";
import FormScrollView from "../components/form/FormScrollView";
import UnsavedChangesGuard from "../components/form/UnsavedChangesGuard";
import Header from "../components/Header";
import NoMailAppDialog from "../components/NoMailAppDialog";
import Screen from "../components/Screen";
import { ASSISTANCE_FIELDS, validateAssistanceRequest } from "../domain/mail";
import { copyAssistanceRequest, loadAssistanceOptions, mailAssistanceRequest } from "../services/assistance";
import { useAdapters } from "../state/adapters";
import { showStorageErrorToast, showToast } from "../state/toastStore";
import { useStoredData } from "../state/useStoredData";
import { accents } from "../theme";

export default function AssistanceScreen() {
  const adapters = useAdapters();
  const [{ supportEmail, latestCustomer }] = useStoredData(loadAssistanceOptions);
  const [form] = useState(() => createRecordForm(ASSISTANCE_FIELDS, validateAssistanceRequest));
  const [attachedCustomer, setAttachedCustomer] = useState(null);
  const [isNoMailDialogOpen, setIsNoMailDialogOpen] = useState(false);

  async function handleSend() {
    if (!form.validateValues()) return;
    const { values, markSaved } = form.store.getState();
    const outcome = await mailAssistanceRequest(adapters, values, attachedCustomer);
    // The text stays in the form, because Android reports success even after a cancel.
    if (outcome === "opened") markSaved();
    if (outcome === "unavailable") setIsNoMailDialogOpen(true);
    if (outcome === "fileFailed")
      showStorageErrorToast("The survey file could not be written, so it cannot be attached.");
  }

  async function handleCopy() {
    if (!form.validateValues()) return;
    const { values, markSaved } = form.store.getState();
    await copyAssistanceRequest(adapters, values, attachedCustomer);
    markSaved();
    showToast("Request copied");
  }

  const copyAction = { label: "Copy text", icon: "content-copy", onPress: handleCopy };

  return (
    <FormContext value={form}>
      <Screen
        header={<Header title="Assistance" />}
        footer={<ActionRow secondary={copyAction} primary={{ label: "Send request", onPress: handleSend }} />}
      >
        <FormScrollView>
          {supportEmail ? (
            <Banner
              icon="email-outline"
              accent={accents.app}
              message={`Opens your mail app, addressed to ${supportEmail}`}
            />
          ) : (
            <Banner message="This version has no support address. Enter the recipient in your mail app." />
          )}
          <Card>
            <FieldGrid fields={ASSISTANCE_FIELDS} />
          </Card>
          <AttachmentOption
            fileName={latestCustomer?.fileName}
            isChecked={attachedCustomer !== null}
            onToggle={() => setAttachedCustomer(attachedCustomer ? null : latestCustomer)}
          />
        </FormScrollView>
        <UnsavedChangesGuard message="Your request has not gone to your mail app yet." />
        {isNoMailDialogOpen && (
          <NoMailAppDialog
            message="Copy your request, then paste it into any app that can send it."
            actions={[copyAction]}
            onDismiss={() => setIsNoMailDialogOpen(false)}
          />
        )}
      </Screen>
    </FormContext>
  );
}
