import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { DAYS_FIELD } from "../../domain/clearPlan";
import { formatTimestampDate } from "../../domain/dates";
import { spacing } from "../../theme";
import AppText from "../AppText";
import ErrorMessage from "../form/ErrorMessage";
import Input from "../form/Input";
import { NUMBER_INPUT_PROPS } from "../form/TextField";
import { useLayout } from "../useLayout";

/** `cutoff` is the result of `parseCutoff`. */
export default function DaysField({ daysText, cutoff, onChangeText, onFocusChange }) {
  const { isLargeText } = useLayout();
  const [isTouched, setIsTouched] = useState(false);
  const error = (isTouched || daysText !== "") && cutoff.error;

  function handleChangeText(text) {
    setIsTouched(true);
    onChangeText(text);
  }

  function handleBlur() {
    setIsTouched(true);
    onFocusChange(false);
  }

  return (
    <>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.input}>
          <Input
            {...NUMBER_INPUT_PROPS}
            accessibilityLabel={DAYS_FIELD.label}
            unit="days"
            autoFocus={daysText === ""}
            value={daysText}
            hasError={Boolean(error)}
            onChangeText={handleChangeText}
            onFocus={() => onFocusChange(true)}
            onBlur={handleBlur}
          />
        </View>
        <View style={styles.cutoff}>
          <AppText variant="caption">{cutoff.error ? "From 1 to 3650 days" : "Last changed before"}</AppText>
          {!cutoff.error && <AppText variant="action">{formatTimestampDate(cutoff.cutoffTimestamp)}</AppText>}
        </View>
      </View>
      {error && <ErrorMessage message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  column: { gap: spacing.sm },
  input: { width: 148 },
  cutoff: { flexShrink: 1 },
});
