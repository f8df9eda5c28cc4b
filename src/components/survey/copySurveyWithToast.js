import { copySurveyText } from "../../services/sharing";
import { showToast } from "../../state/toastStore";

export async function copySurveyWithToast(adapters, customerId) {
  await copySurveyText(adapters, customerId);
  showToast("Survey text copied");
}
