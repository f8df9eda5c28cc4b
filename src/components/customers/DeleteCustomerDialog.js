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
  const hasUnsharedWork = positionCount > 0 && !getShareState(customer).isCurrent;
  const shareWarning = hasUnsharedWork ? " The latest changes have not been shared." : "";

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
      title="Delete this customer?"
      message={`This removes ${customer.name}, ${formatCount(positionCount, "position")} and the survey file. It cannot be undone.${shareWarning}`}
      confirmLabel="Delete customer"
      isBusy={isDeleting}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
