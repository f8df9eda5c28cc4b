import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { accents, colors, contentColumn, spacing } from "../theme";
import { AccentContext } from "./accent";
import Toast from "./Toast";

/** The frame of every screen: header, content, toast and the docked `footer`, all above the keyboard. */
export default function Screen({ accent = accents.app, header, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <AccentContext value={accent}>
      <KeyboardAvoidingView
        behavior="padding"
        // The view starts at the top of the window. The negative offset lets the keyboard cover the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {header}
        <View style={styles.content}>{children}</View>
        <Toast />
        <View style={[footer && styles.footer, { paddingBottom: insets.bottom }]}>
          {footer && <View style={styles.footerContent}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footerContent: { ...contentColumn, paddingVertical: spacing.sm + 2 },
});
