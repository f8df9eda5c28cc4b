import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";

export const mailComposer = {
  /** iOS requires an Apple Mail account. Android only requires a mail app, with or without an account. */
  isAvailable: () => isAvailableAsync(),

  /** Android reports "sent" even after a cancel, so only a cancel is passed on. */
  async compose({ recipients, subject, body, attachments }) {
    const { status } = await composeAsync({ recipients, subject, body, attachments, isHtml: false });
    return { isCancelled: status === MailComposerStatus.CANCELLED };
  },
};
