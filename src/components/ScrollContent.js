import { ScrollView, StyleSheet } from "react-native";
import { contentColumn, spacing } from "../theme";

export default function ScrollContent({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
