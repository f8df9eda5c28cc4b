import { Animated, StyleSheet, View } from "react-native";
import { ActivityIndicator, TouchableRipple } from "react-native-paper";
import { accents, colors, createButtonShadow, FIXED_AREA_MAX_FONT_SCALE, radii, sizes, spacing } from "../theme";
import { useAccent } from "./accent";
import AppText from "./AppText";
import Icon from "./Icon";
import { useLayout } from "./useLayout";
import { usePressFeedback } from "./usePressFeedback";

function getAppearance(variant, accent) {
  return {
    filled: { color: colors.surface, surfaceStyle: { backgroundColor: accent.color, ...createButtonShadow(accent) } },
    tinted: { color: accent.color, surfaceStyle: { backgroundColor: accent.tint } },
    quiet: { color: colors.secondaryText },
  }[variant];
}

/** Built on Paper's ripple, because Paper's Button cuts its label to one line. */
export default function Button({
  label,
  onPress,
  variant = "filled",
  accent: accentOverride,
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}) {
  const accent = useAccent(accentOverride);
  const { isSingleColumn } = useLayout();
  const feedback = usePressFeedback();
  const { color, surfaceStyle } = isDisabled
    ? getAppearance("tinted", accents.neutral)
    : getAppearance(variant, accent);

  return (
    <Animated.View style={[styles.surface, surfaceStyle, style, feedback.style]}>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        borderless
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        style={styles.ripple}
        {...feedback.handlers}
      >
        <View style={[styles.content, isSingleColumn && styles.compactContent]}>
          {isBusy && <ActivityIndicator size={18} color={color} aria-hidden />}
          {icon && !isBusy && !isSingleColumn && <Icon name={icon} color={color} />}
          <AppText
            variant="rowTitle"
            color={color}
            maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} color={color} />}
        </View>
      </TouchableRipple>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.button },
  ripple: { flexGrow: 1, minHeight: sizes.button, justifyContent: "center", borderRadius: radii.button },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compactContent: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: "center" },
});
