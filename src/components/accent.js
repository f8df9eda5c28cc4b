import { createContext, use } from "react";
import { accents } from "../theme";

/** The `{ color, tint }` that a screen carries through all its controls. */
export const AccentContext = createContext(accents.app);

export function useAccent(override) {
  const screenAccent = use(AccentContext);
  return override ?? screenAccent;
}
