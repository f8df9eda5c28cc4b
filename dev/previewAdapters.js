import { openStorage } from "../src/services/startup";
import { createFakeAdapters } from "../test/fakes";
import { DATA_SIZES, seedGeneratedData } from "./generatedData";
import { seedLongTextData, seedSampleData } from "./sampleData";

const SEEDERS = {
  empty() {},
  sample: seedSampleData,
  long: seedLongTextData,
  usual: (adapters) => seedGeneratedData(adapters, DATA_SIZES.usual),
  large: (adapters) => seedGeneratedData(adapters, DATA_SIZES.large),
};

/** Stands in for the phone's mail composer and share sheet. Resolves when it is closed. */
function showSystemSheet(title, lines) {
  const dialog = document.getElementById("system-sheet");
  dialog.querySelector("h2").textContent = title;
  dialog.querySelector("pre").textContent = lines.join("\n");
  dialog.showModal();
  return new Promise((resolve) => dialog.addEventListener("close", resolve, { once: true }));
}

export async function createPreviewAdapters(options) {
  const adapters = await createFakeAdapters({ clock: { now: () => Date.now() } });
  const { configuration, database, fileStore, mailComposer, shareSheet } = adapters;
  const describeFile = (fileUri) => [`File: ${fileUri.split("/").at(-1)}`, "", fileStore.readUri(fileUri)];

  configuration.platformName = "the browser preview";
  configuration.supportEmail = options.get("support") === "none" ? "" : (process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? "");
  mailComposer.hasAccount = options.get("mail") !== "unavailable";
  mailComposer.onOpen = ({ recipients, subject, body, attachments }) =>
    showSystemSheet("Mail composer", [
      `To: ${recipients.join(", ")}`,
      `Subject: ${subject}`,
      "",
      body,
      "",
      ...attachments.flatMap(describeFile),
    ]);
  shareSheet.onOpen = (fileUri) => showSystemSheet("Share sheet", describeFile(fileUri));

  openStorage(adapters);
  SEEDERS[options.get("data") ?? "sample"](adapters);

  if (options.get("database") === "broken") database.openError = new Error("unable to open database file");
  if (options.get("database") === "newer") database.execSync("PRAGMA user_version = 9999");
  return adapters;
}
