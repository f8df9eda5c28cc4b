import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { formatCount } from "../../domain/text";
import { clearData } from "../../services/clearData";
import { useAdapters } from "../../state/adapters";
import { showDeletionErrorToast, showDeletionToast } from "../../state/toastStore";

function formatDeletedCounts({ customers, positionCount, fileNames }, failedFileCount) {
  const fileCount = Math.max(fileNames.length - failedFileCount, 0);
  return `Deleted ${formatCount(customers.length, "customer")}, ${formatCount(positionCount, "position")} and ${formatCount(fileCount, "file")}`;
}

/** Runs a clear plan once, holds the screen while it runs, and returns to Home when it is done. */
export function useClearOperation() {
  const adapters = useAdapters();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  // Current between renders, unlike `isDeleting`.
  const isRunningRef = useRef(false);

  usePreventRemove(isDeleting, ({ data: { action } }) => {
    if (!isRunningRef.current) navigation.dispatch(action);
  });

  async function runClear(plan, confirmation) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsDeleting(true);
    Keyboard.dismiss();

    const result = await clearData(adapters, plan, confirmation).catch(() => null);
    isRunningRef.current = false;
    if (result) {
      navigation.popToTop();
      showDeletionToast(formatDeletedCounts(plan, result.failedFileCount), result);
    } else {
      setIsDeleting(false);
      showDeletionErrorToast();
    }
  }

  return { isDeleting, runClear };
}
