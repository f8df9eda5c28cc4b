import { defineEmailField, defineMultilineField, defineTextField } from "./fields";
import { foldText } from "./text";
import { validateFields } from "./validation";

export const IDENTITY_FIELDS = [
  defineTextField("name", "Name", { requiredMessage: "Enter the customer’s name", isProperNoun: true }),
  defineTextField("address", "Site address", { maxLength: 200, isOptional: true, isProperNoun: true }),
];
export const CONTACT_FIELDS = [
  defineTextField("phone", "Phone", { type: "phone", maxLength: 40, isOptional: true }),
  defineEmailField("email", "E-mail"),
];
export const CUSTOMER_NOTES_FIELD = defineMultilineField("notes", "Notes", {
  isOptional: true,
  placeholder: "Access, parking, floor, deadlines…",
});
export const CUSTOMER_FIELDS = [...IDENTITY_FIELDS, ...CONTACT_FIELDS, CUSTOMER_NOTES_FIELD];

export function validateCustomer(values) {
  return validateFields(CUSTOMER_FIELDS, values);
}

export function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return letters.slice(0, 2).join("").toUpperCase() || "#";
}

function buildSearchText({ name, address, phone, email }) {
  return foldText([name, address, email, phone, phone?.replace(/[\s().\-/]/g, "")].join("\n"));
}

/** Returns a function from a query to the `customers` that contain every word of it. */
export function createCustomerSearch(customers) {
  // Folded on the first query, so that a list that is never searched does not pay for it.
  let searchTexts;
  return function searchCustomers(query) {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return customers;
    searchTexts ??= customers.map(buildSearchText);
    return customers.filter((_, index) => words.every((word) => searchTexts[index].includes(word)));
  };
}
