import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import Banner from "../Banner";
import { useForm, useFormState } from "./formContext";

// Typing 1200 passes through 120, so a hint that arises while typing waits for a pause.
const HINT_DELAY_MS = 900;

function DelayedHint({ hint: { message, action } }) {
  const form = useForm();
  const focusedKey = useFormState((state) => state.focusedKey);
  const [typingKey, setTypingKey] = useState(focusedKey);

  useEffect(() => {
    const timeoutId = setTimeout(() => setTypingKey(null), HINT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (typingKey !== null && typingKey === focusedKey) return null;
  return (
    <Banner
      icon="lightbulb-outline"
      message={message}
      action={action && { label: action.label, onPress: () => form.changeValues(action.changes) }}
      style={styles.hint}
    />
  );
}

export default function FieldHint({ fieldKey }) {
  const hint = useFormState((state) => state.evaluation.hints?.find(({ key }) => key === fieldKey));
  return hint ? <DelayedHint key={hint.message} hint={hint} /> : null;
}

const styles = StyleSheet.create({ hint: { marginTop: spacing.sm } });
