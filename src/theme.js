import { DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3LightTheme } from "react-native-paper";

export const colors = {
  background: "#F1F4F9",
  surface: "#FFFFFF",
  inset: "#E4E9F2",
  text: "#15181E",
  secondaryText: "#5B6472",
  outline: "#8A94A4",
  divider: "#E1E6EE",
  glass: "#EAF4FC",
  backdrop: "rgba(21, 24, 30, 0.6)",
  translucentWhite: "rgba(255, 255, 255, 0.2)",
  onDarkSuccess: "#5BD99F",
  onDarkWarning: "#FFCF7D",
  onDarkError: "#FF9C94",
};

// Each colour has at least 4.5:1 contrast on white, on the background and on its tint.
export const accents = {
  app: { color: "#1D5BDB", tint: "#E6EEFD" },
  error: { color: "#C62828", tint: "#FDEAEA" },
  warning: { color: "#855800", tint: "#FFF4D6" },
  neutral: { color: colors.secondaryText, tint: colors.inset },
};

/** The accent and icon of each kind, by kind id. */
export const kindAccents = {
  interior_door: { color: "#6D3FD6", tint: "#EFE9FD", icon: "door" },
  security_door: { color: "#B4236B", tint: "#FCE8F2", icon: "door-closed-lock" },
  wood_window: { color: "#A8500A", tint: "#FDF0DF", icon: "window-closed-variant" },
  pvc_alu_window: { color: "#0B6F8A", tint: "#DFF4F9", icon: "window-open-variant" },
  roller_shutter: { color: "#0B7451", tint: "#DFF5EB", icon: "window-shutter" },
};

export const fonts = {
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
  extraBold: "Inter-ExtraBold",
};

export const typography = {
  pageTitle: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  header: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  value: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19, color: colors.secondaryText },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  badge: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  action: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  measurement: { fontFamily: fonts.bold, fontSize: 22, fontVariant: ["tabular-nums"] },
  figure: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 36, fontVariant: ["tabular-nums"] },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { card: 20, dialog: 28, button: 16, input: 14, pill: 999 };
export const sizes = { touchTarget: 48, input: 52, button: 54, maxContentWidth: 600 };

// Text in headers, buttons and toasts grows less, so that the content keeps its room.
export const FIXED_AREA_MAX_FONT_SCALE = 1.3;

/** A centred column with the screen margin. */
export const contentColumn = {
  width: "100%",
  maxWidth: sizes.maxContentWidth,
  alignSelf: "center",
  paddingHorizontal: spacing.lg,
};

export const createCardShadow = (accent) => ({ boxShadow: `0 4px 14px ${accent.color}14` });
export const createButtonShadow = (accent) => ({ boxShadow: `0 5px 12px ${accent.color}40` });

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: "normal", letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: accents.app.color,
    primaryContainer: accents.app.tint,
    secondary: accents.app.color,
    secondaryContainer: accents.app.tint,
    error: accents.error.color,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.inset,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.outline,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.onDarkWarning,
    backdrop: colors.backdrop,
    elevation: Object.fromEntries(Object.keys(MD3LightTheme.colors.elevation).map((level) => [level, colors.surface])),
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: accents.app.color, background: colors.background },
};
