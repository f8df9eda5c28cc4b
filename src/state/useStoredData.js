import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useReducer, useRef } from "react";
import { useAdapters } from "./adapters";

/** Calls the stable `callback` each time the user comes back to the screen. */
export function useRefocusEffect(callback) {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) callback();
      hasBeenFocused.current = true;
    }, [callback]),
  );
}

/** Returns `[data, reloadData]` for the service function `load`. It runs on mount and when the screen regains focus. */
export function useStoredData(load, argument) {
  const adapters = useAdapters();
  const loadData = () => load(adapters, argument);
  const [data, reloadData] = useReducer(loadData, undefined, loadData);
  useRefocusEffect(reloadData);
  return [data, reloadData];
}
