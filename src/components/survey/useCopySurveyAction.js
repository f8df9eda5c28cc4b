import { copySurveyText } from "../../services/sharing";
import { useAdapters } from "../../state/adapters";
import { showToast } from "../../state/toastStore";

/** Returns the Button props that copy the customer's survey text. */
export function useCopySurveyAction(customerId) {
  const adapters = useAdapters();
  return {
    label: "Copy text",
    icon: "content-copy",
    async onPress() {
      await copySurveyText(adapters, customerId);
      showToast("Survey text copied");
    },
  };
}
