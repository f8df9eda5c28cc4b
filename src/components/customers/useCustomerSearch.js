import { useMemo, useState } from "react";
import { createCustomerSearch } from "../../domain/customer";

export function useCustomerSearch(customers) {
  const [query, setQuery] = useState("");
  const searchCustomers = useMemo(() => createCustomerSearch(customers), [customers]);
  const matches = useMemo(() => searchCustomers(query), [searchCustomers, query]);
  return { query, setQuery, matches };
}
