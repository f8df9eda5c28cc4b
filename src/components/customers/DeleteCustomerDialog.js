import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { getShareState } from "../../domain/shareState";
import { formatCount } from "../../domain/text";
import { deleteCustomers } from "../../services/clearData";
import { useAdapters } from "../../state/adapters";
import { showDeletionErrorToast, showDeletionToast } from "../../state/toastStore";
import DeleteDialog from "../DeleteDialog";
import { useForm } from "../form/formContext";

export default function DeleteCustomerDialog({ customer, positionCount, onDismiss }) {
  const adapters = useAdapters();
  const navigation = useNavigation();
  const form = useForm();
  const [isDeleting, setIsDeleting] = useState(false);
  const shareState = getShareState(customer);
  const shareWarning = positionCount > 0 && !shareState.isCurrent ? ` ${shareState.label}.` : "";

  async function handleConfirm() {
    setIsDeleting(true);
    try {
      const result = await deleteCustomers(adapters, [customer.id]);
      form.store.getState().markSaved();
      navigation.popToTop();
      showDeletionToast(`Deleted ${customer.name}`, result);
    } catch {
      showDeletionErrorToast();
    }
    onDismiss();
  }

  return (
    <DeleteDialog
      title={`Delete ${customer.name}?`}
      message={`This removes ${formatCount(positionCount, "position")} and the survey file, and cannot be undone.${shareWarning}`}
      confirmLabel="Delete customer"
      isBusy={isDeleting}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
