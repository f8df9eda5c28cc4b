import { screen } from "@testing-library/react-native";
import { fillInputs, getInput, pressButton, pressElement, renderApp } from "../support/app";
import { addCustomer, addPosition, backdateAdapters, createOpenAdapters } from "../support/storage";

const MESSAGE = "How do I record an arch?";

async function renderFilledRequest(storedAdapters) {
  const adapters = await renderApp(storedAdapters);
  await pressButton("Assistance");
  await fillInputs({ Subject: "Arches", Message: MESSAGE, "Reply e-mail": "me@example.com" });
  return adapters;
}

test("the mail goes to support with the reply address, version and platform", async () => {
  const { mailComposer } = await renderFilledRequest();

  await pressButton("Send request");

  expect(mailComposer.calls).toEqual([
    {
      recipients: ["support@example.com"],
      subject: "Arches",
      body: `${MESSAGE}\n\nReply to: me@example.com\nMullion 1.0.0 on iOS 26.0`,
      attachments: [],
    },
  ]);
});

test("the form keeps its text after the composer closes", async () => {
  await renderFilledRequest();

  await pressButton("Send request");

  expect(getInput("Message")).toHaveDisplayValue(MESSAGE);
});

test.each([
  [9, "Message must have at least 10 characters"],
  [2001, "Message can have at most 2000 characters, not 2001"],
])("a message of %i characters is blocked", async (length, expectedError) => {
  const { mailComposer } = await renderFilledRequest();
  await fillInputs({ Message: "a".repeat(length) });

  await pressButton("Send request");

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(mailComposer.calls).toEqual([]);
});

test("the message has a counter", async () => {
  await renderFilledRequest();

  expect(screen.getByText("24 / 2000")).toBeVisible();
});

test("Copy text includes the support address", async () => {
  const { clipboard } = await renderFilledRequest();

  await pressButton("Copy text");

  expect(clipboard.text).toContain(`To: support@example.com\nSubject: Arches\n\n${MESSAGE}`);
});

test("the attachment option is disabled when there is no survey", async () => {
  await renderFilledRequest();

  expect(screen.getByRole("checkbox")).toBeDisabled();
});

test("the attachment is the file of the customer changed most recently", async () => {
  const adapters = await createOpenAdapters();
  const customerId = addCustomer(backdateAdapters(adapters, 9), { name: "Changed" });
  addCustomer(backdateAdapters(adapters, 2), { name: "Newer" });
  addPosition(adapters, customerId, "wood_window");
  await renderFilledRequest(adapters);
  await pressElement(screen.getByRole("checkbox", { name: /survey_changed_20270101\.txt/, checked: false }));

  await pressButton("Send request");

  expect(adapters.mailComposer.calls[0].attachments).toEqual(["file:///documents/survey_changed_20270101.txt"]);
});

test("a build with no support address says so and leaves the recipient blank", async () => {
  const adapters = await createOpenAdapters();
  adapters.configuration.supportEmail = "";
  await renderFilledRequest(adapters);

  await pressButton("Send request");

  expect(screen.getByText(/has no support address/)).toBeVisible();
  expect(adapters.mailComposer.calls[0].recipients).toEqual([]);
});
