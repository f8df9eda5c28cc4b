import { View } from "react-native";
import { buildWindowDrawing } from "../../domain/geometry/window";
import { useLayout } from "../useLayout";
import Dimension from "./Dimension";
import Figure from "./Figure";

const ARCHED_WINDOW = {
  shape: "arch",
  widthMm: 1200,
  heightMm: 1700,
  height2Mm: 1100,
  windowType: "two_sashes",
  opening: "side_hung_right",
};
const LABELS = { widthMm: "W", heightMm: "H" };

export default function WindowIllustration() {
  const { windowHeight } = useLayout();
  const canvas = { width: 270, height: Math.min(220, windowHeight * 0.27) };
  const { primitives, dimensions } = buildWindowDrawing(ARCHED_WINDOW, canvas);
  return (
    <View aria-hidden style={canvas}>
      <Figure primitives={primitives} {...canvas} />
      {dimensions
        .filter(({ key }) => key in LABELS)
        .map((dimension) => (
          <Dimension key={dimension.key} dimension={dimension} label={LABELS[dimension.key]} />
        ))}
    </View>
  );
}
