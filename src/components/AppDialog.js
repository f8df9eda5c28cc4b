import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { radii, spacing } from "../theme";
import { AccentContext, useAccent } from "./accent";
import { useLayout } from "./useLayout";

const MAX_WIDTH = 380;

/** Open for as long as it is mounted. `children` scroll, and `actions` stay in view. */
export default function AppDialog({ accent: accentOverride, onDismiss, contentStyle, actions, children }) {
  const accent = useAccent(accentOverride);
  const { contentWidth } = useLayout();

  // Paper's Dialog does not move out of the keyboard's way.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width: Math.min(contentWidth, MAX_WIDTH) }]}>
        <View role="dialog" style={styles.body}>
          <AccentContext value={accent}>
            <ScrollView style={styles.scrollView} contentContainerStyle={[styles.content, contentStyle]}>
              {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
          </AccentContext>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: "center", maxHeight: "90%", marginHorizontal: 0, marginVertical: 0, borderRadius: radii.dialog },
  body: { flexShrink: 1, marginTop: 0 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
