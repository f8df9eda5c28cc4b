// Each fake records its arguments in `calls`, then awaits `onOpen(call)`, which may stay pending or reject.

export function createFakeMailComposer() {
  const mailComposer = {
    calls: [],
    hasAccount: true,
    isCancelled: false,
    async onOpen() {},
    isAvailable: async () => mailComposer.hasAccount,
    async compose(mail) {
      mailComposer.calls.push(mail);
      await mailComposer.onOpen(mail);
      return { isCancelled: mailComposer.isCancelled };
    },
  };
  return mailComposer;
}

export function createFakeShareSheet() {
  const shareSheet = {
    calls: [],
    async onOpen() {},
    async shareFile(fileUri) {
      shareSheet.calls.push(fileUri);
      await shareSheet.onOpen(fileUri);
    },
  };
  return shareSheet;
}

export function createFakeClipboard() {
  const clipboard = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
