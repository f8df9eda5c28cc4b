import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import Button from "./Button";

/** A main button with a tinted one before it. Both props hold Button props. */
export default function ActionRow({ secondary, primary }) {
  return (
    <View style={styles.row}>
      {secondary && <Button variant="tinted" {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  secondary: { maxWidth: "46%" },
  primary: { flex: 1 },
});
