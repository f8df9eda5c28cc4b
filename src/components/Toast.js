import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { dismissToast, useToastStore } from "../state/toastStore";
import { colors, contentColumn, FIXED_AREA_MAX_FONT_SCALE, fonts, radii, spacing } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import TextButton from "./TextButton";

const ICONS_BY_TONE = {
  success: { name: "check-circle", color: colors.onDarkSuccess },
  warning: { name: "alert", color: colors.onDarkWarning },
  error: { name: "alert-circle", color: colors.onDarkError },
};

/** Takes its own room in the layout, so that it never covers the field being typed in. */
export default function Toast() {
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // Snackbar's own timer would restart on each screen that the toast moves to.
    const timeoutId = setTimeout(dismissToast, toast.expiresAt - Date.now());
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={Infinity}
      onDismiss={dismissToast}
      accessibilityLiveRegion="none"
      elevation={0}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <Icon {...ICONS_BY_TONE[toast.tone]} />
        <AppText
          variant="secondary"
          color={colors.surface}
          maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
          style={styles.message}
        >
          {toast.message}
        </AppText>
        {toast.action && (
          <TextButton
            {...toast.action}
            color={colors.onDarkWarning}
            maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
          />
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { ...contentColumn, position: "relative", paddingBottom: 0, paddingHorizontal: spacing.sm },
  snackbar: { borderRadius: radii.button },
  content: { justifyContent: "center", marginVertical: 0, marginLeft: spacing.lg, marginRight: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  message: { flex: 1, paddingVertical: spacing.md, fontFamily: fonts.semiBold },
});
