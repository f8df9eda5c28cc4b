import { StyleSheet, View } from "react-native";

function getBoxStyle({ x, y, width, height }) {
  return { left: x, top: y, width, height };
}

// A line is a thin filled View, because rotated borders come out jagged.
function getLineStyle({ from, to, thickness }) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return {
    left: (from.x + to.x - length) / 2,
    top: (from.y + to.y - thickness) / 2,
    width: length,
    height: thickness,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
}

function getTriangleStyle({ width, height, tallSide }, color) {
  return {
    borderColor: "transparent",
    borderBottomColor: color,
    borderBottomWidth: height,
    [tallSide === "left" ? "borderRightWidth" : "borderLeftWidth"]: width,
  };
}

// An ellipse is a circle of its vertical radius, narrowed.
function getEllipseStyle({ centre, radiusX, radiusY, clipBox }) {
  return {
    left: centre.x - radiusY - clipBox.x,
    top: centre.y - radiusY - clipBox.y,
    width: 2 * radiusY,
    height: 2 * radiusY,
    borderRadius: radiusY,
    transform: [{ scaleX: radiusX / radiusY }],
  };
}

export default function Primitive({ primitive, color }) {
  const fill = { backgroundColor: color };
  switch (primitive.type) {
    case "rectangle":
      return <View style={[styles.shape, fill, getBoxStyle(primitive), { borderRadius: primitive.radius }]} />;
    case "line":
      return <View style={[styles.shape, fill, getLineStyle(primitive)]} />;
    case "triangle":
      return <View style={[styles.shape, getBoxStyle(primitive), getTriangleStyle(primitive, color)]} />;
    case "ellipse":
      return (
        <View style={[styles.shape, styles.clip, getBoxStyle(primitive.clipBox)]}>
          <View style={[styles.shape, fill, getEllipseStyle(primitive)]} />
        </View>
      );
    default:
      throw new Error(`Unknown primitive type: ${primitive.type}`);
  }
}

const styles = StyleSheet.create({ shape: { position: "absolute" }, clip: { overflow: "hidden" } });
