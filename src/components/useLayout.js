import { useWindowDimensions } from "react-native";
import { sizes, spacing } from "../theme";

// The narrowest window, at normal text size, in which two fields fit side by side.
const MIN_TWO_COLUMN_WIDTH = 340;
const LARGE_FONT_SCALE = 1.35;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const columnWidth = Math.min(width, sizes.maxContentWidth);
  return {
    windowWidth: width,
    windowHeight: height,
    fontScale,
    contentWidth: columnWidth - 2 * spacing.lg,
    isSingleColumn: columnWidth / fontScale < MIN_TWO_COLUMN_WIDTH,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
