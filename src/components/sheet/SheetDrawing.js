import { StyleSheet, View } from "react-native";
import { describeDrawing, formatCaption } from "../../domain/positionSummary";
import { accents, spacing } from "../../theme";
import AppText from "../AppText";
import Dimension from "../drawing/Dimension";
import Figure from "../drawing/Figure";
import { useForm, useFormState, useHasVisibleError } from "../form/formContext";
import { useLayout } from "../useLayout";

const CANVAS_HEIGHT = 196;
const LABEL_SIZE = { width: 80, height: 18 };
const PLACEHOLDERS = { widthMm: "Width", heightMm: "Height", height2Mm: "2nd" };

function FieldDimension({ dimension, valueMm }) {
  const form = useForm();
  const isFocused = useFormState((state) => state.focusedKey === dimension.key);
  const isInvalid = useHasVisibleError(dimension.key);
  return (
    <Dimension
      dimension={dimension}
      label={valueMm ?? (isInvalid ? "?" : (dimension.placeholder ?? PLACEHOLDERS[dimension.key]))}
      accent={isInvalid ? accents.error : undefined}
      isSolid={valueMm !== null || isFocused || isInvalid}
      isHighlighted={isFocused}
      onPress={() => form.focusField(dimension.key)}
    />
  );
}

export default function SheetDrawing({ kind }) {
  const record = useFormState((state) => state.evaluation.record);
  const canvas = { width: useLayout().contentWidth - 2 * spacing.lg, height: CANVAS_HEIGHT };
  const { primitives, dimensions, labels } = kind.buildDrawing(record, canvas);
  const isMeasured = record.widthMm !== null && record.heightMm !== null;
  const captionLines = [formatCaption(kind, record), kind.describeGeometry(record)].filter(Boolean);

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={describeDrawing(kind, record)} style={canvas}>
        <Figure primitives={primitives} {...canvas} style={!isMeasured && styles.typicalOpening} />
        {labels.map(({ text, centre }) => (
          <AppText
            key={text}
            variant="caption"
            allowFontScaling={false}
            style={[styles.label, { left: centre.x - LABEL_SIZE.width / 2, top: centre.y - LABEL_SIZE.height / 2 }]}
          >
            {text}
          </AppText>
        ))}
        {dimensions.map((dimension) => (
          <FieldDimension key={dimension.key} dimension={dimension} valueMm={record[dimension.key]} />
        ))}
      </View>
      {captionLines.map((line) => (
        <AppText key={line} variant="caption" style={styles.caption}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  typicalOpening: { opacity: 0.45 },
  label: { position: "absolute", ...LABEL_SIZE, textAlign: "center" },
  caption: { textAlign: "center" },
});
