import { createCustomerSearch, CUSTOMER_FIELDS, getInitials, validateCustomer } from "../../src/domain/customer";
import { toFormValues } from "../../src/domain/fields";

const validateCard = (record) => validateCustomer(toFormValues(CUSTOMER_FIELDS, { name: "Rossi", ...record }));

describe("validation", () => {
  test("trims text", () => {
    expect(validateCard({ name: "  Rossi " }).record.name).toBe("Rossi");
  });

  test("requires a name", () => {
    expect(validateCard({ name: "  " }).errors).toEqual({ name: "Enter the customer’s name" });
  });

  test("reports text over the limit instead of cutting it", () => {
    expect(validateCard({ name: "a".repeat(101) }).errors.name).toBe("Name can have at most 100 characters, not 101");
  });

  test("counts an emoji as one character", () => {
    expect(validateCard({ name: "🏠".repeat(100) }).errors).toEqual({});
  });

  test("joins pasted lines in a one-line field", () => {
    expect(validateCard({ address: "Via Roma 1\r\nTrento" }).record.address).toBe("Via Roma 1 Trento");
  });

  test.each(["rossi", "rossi@", "rossi@example", "a b@example.com"])("rejects the e-mail %j", (email) => {
    expect(validateCard({ email }).errors).toHaveProperty("email");
  });

  test("accepts any text as a phone number", () => {
    expect(validateCard({ phone: "ask the caretaker" }).errors).toEqual({});
  });
});

describe("search", () => {
  const searchCustomers = createCustomerSearch([
    { name: "Niccolò D’Amico", address: "Via Roma 1", phone: "+39 0461 123 456", email: null },
    { name: "Weiß 100%", address: null, phone: "0471987654", email: "office@weiss.example" },
  ]);

  test.each([
    ["NICCOLO", ["Niccolò D’Amico"]],
    ["d'amico niccolò", ["Niccolò D’Amico"]],
    ["roma", ["Niccolò D’Amico"]],
    ["0461123456", ["Niccolò D’Amico"]],
    ["0471 987 654", ["Weiß 100%"]],
    ["office@", ["Weiß 100%"]],
    ["%", ["Weiß 100%"]],
    ["_", []],
    ["null", []],
  ])("for %j finds %j", (query, expectedNames) => {
    expect(searchCustomers(query).map(({ name }) => name)).toEqual(expectedNames);
  });
});

test.each([
  ["Studio De Luca", "SD"],
  ["weiß & søn", "WS"],
  ["王伟", "王"],
  ["???", "#"],
])("the initials of %j are %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
