import { setStringAsync } from "expo-clipboard";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { clipboard } from "../../src/adapters/clipboard";
import { mailComposer } from "../../src/adapters/mailComposer";
import { shareSheet } from "../../src/adapters/shareSheet";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-mail-composer", () => ({
  ...jest.requireActual("expo-mail-composer"),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const MAIL = { recipients: [], subject: "Survey", body: "<b>Rossi</b>", attachments: ["file:///survey.txt"] };

test("mail is unavailable on an iPhone with no Apple Mail account", async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await mailComposer.isAvailable()).toBe(false);
});

test("mail is composed as plain text", async () => {
  composeAsync.mockResolvedValue({ status: "sent" });

  await mailComposer.compose(MAIL);

  expect(composeAsync).toHaveBeenLastCalledWith({ ...MAIL, isHtml: false });
});

test.each([
  ["an iOS cancel", "cancelled", true],
  ["an iOS draft", "saved", false],
  ["Android's answer to everything", "sent", false],
])("%s is reported only as cancelled or not", async (situation, status, isCancelled) => {
  composeAsync.mockResolvedValue({ status });

  expect(await mailComposer.compose(MAIL)).toEqual({ isCancelled });
});

test("the share sheet gets the text type of both platforms", async () => {
  await shareSheet.shareFile("file:///survey.txt");

  expect(shareAsync).toHaveBeenCalledWith(
    "file:///survey.txt",
    expect.objectContaining({ mimeType: "text/plain", UTI: "public.plain-text" }),
  );
});

test("the clipboard gets the text", async () => {
  await clipboard.copyText("Pos 1");

  expect(setStringAsync).toHaveBeenCalledWith("Pos 1");
});
