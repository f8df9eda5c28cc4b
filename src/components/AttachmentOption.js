import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme";
import { useAccent } from "./accent";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";

/** Disabled when there is no `fileName`. */
export default function AttachmentOption({ fileName, isChecked, onToggle }) {
  const accent = useAccent();
  return (
    <Card role="checkbox" aria-checked={isChecked} disabled={!fileName} onPress={onToggle} style={styles.card}>
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={26}
        color={isChecked ? accent.color : colors.outline}
      />
      <View style={styles.text}>
        <AppText variant="value" color={!fileName && colors.secondaryText}>
          Attach the latest survey file
        </AppText>
        <AppText variant="caption">{fileName ?? "There is no survey yet"}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
