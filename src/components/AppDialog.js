import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { radii, spacing } from "../theme";
import { AccentContext, useAccent } from "./accent";
import { useLayout } from "./useLayout";

const MAX_WIDTH = 380;

/** Open for as long as it is mounted. */
export default function AppDialog({ accent: accentOverride, onDismiss, contentStyle, children }) {
  const accent = useAccent(accentOverride);
  const { contentWidth } = useLayout();

  // Paper's Dialog does not move out of the keyboard's way.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width: Math.min(contentWidth, MAX_WIDTH) }]}>
        <ScrollView role="dialog" style={styles.scrollView} contentContainerStyle={[styles.content, contentStyle]}>
          <AccentContext value={accent}>{children}</AccentContext>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: "center", maxHeight: "90%", marginHorizontal: 0, marginVertical: 0, borderRadius: radii.dialog },
  scrollView: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
});
