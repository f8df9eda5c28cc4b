import { useDeferredValue, useMemo, useState } from "react";
import { createCustomerSearch } from "../../domain/customer";

export function useCustomerSearch(customers) {
  const [query, setQuery] = useState("");
  const searchCustomers = useMemo(() => createCustomerSearch(customers), [customers]);
  // The typed character is drawn first, and the rows follow.
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchCustomers(deferredQuery), [searchCustomers, deferredQuery]);
  return { query, setQuery, matches };
}
