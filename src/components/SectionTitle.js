import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme";
import AppText from "./AppText";

export default function SectionTitle({ children, style }) {
  return (
    <AppText role="heading" variant="badge" color={colors.secondaryText} style={[styles.title, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: spacing.xs, marginBottom: spacing.sm, letterSpacing: 0.4, textTransform: "uppercase" },
});
