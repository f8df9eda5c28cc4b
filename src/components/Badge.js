import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../theme";
import { useAccent } from "./accent";
import AppText from "./AppText";

export default function Badge({ label, accent: accentOverride }) {
  const accent = useAccent(accentOverride);
  return (
    <View style={[styles.badge, { backgroundColor: accent.tint }]}>
      <AppText variant="badge" color={accent.color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: spacing.sm + 2, paddingVertical: 3, borderRadius: radii.input },
});
