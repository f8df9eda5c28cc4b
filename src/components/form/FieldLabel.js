import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import AppText from "../AppText";

export function formatFieldLabel(field, qualifier) {
  const suffix = qualifier ?? (field.isOptional && "optional");
  const label = field.shortLabel ?? field.label;
  return suffix ? `${label} (${suffix})` : label;
}

export default function FieldLabel({ children, ...textProps }) {
  return (
    <AppText variant="label" style={styles.label} {...textProps}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: spacing.xs + 2, marginLeft: 2 } });
