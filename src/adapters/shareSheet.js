import { shareAsync } from "expo-sharing";

export const shareSheet = {
  /** Resolves when the sheet closes; neither platform reports whether the user cancelled. */
  shareFile: (fileUri) =>
    shareAsync(fileUri, { mimeType: "text/plain", UTI: "public.plain-text", dialogTitle: "Export survey" }),
};
