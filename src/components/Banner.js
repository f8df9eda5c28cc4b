import { StyleSheet, View } from "react-native";
import { accents, radii, sizes, spacing } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import TextButton from "./TextButton";
import { useLayout } from "./useLayout";

/** `action` is `{ label, onPress }`. */
export default function Banner({ message, icon = "alert-outline", accent = accents.warning, action, style }) {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.banner, isLargeText && styles.stackedBanner, { backgroundColor: accent.tint }, style]}>
      <View style={[styles.message, !isLargeText && styles.inlineMessage]}>
        <Icon name={icon} color={accent.color} />
        <AppText role="alert" variant="label" color={accent.color} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} color={accent.color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
  },
  stackedBanner: { flexDirection: "column", alignItems: "stretch" },
  message: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  inlineMessage: { flex: 1 },
  text: { flex: 1, marginRight: spacing.xs },
});
