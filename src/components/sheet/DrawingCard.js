import { StyleSheet } from "react-native";
import { buildCopiedValues, hasMeasurements } from "../../domain/sheetValues";
import { radii, sizes, spacing } from "../../theme";
import { useAccent } from "../accent";
import AppText from "../AppText";
import Card from "../Card";
import FieldGrid from "../form/FieldGrid";
import { useForm, useFormState } from "../form/formContext";
import Icon from "../Icon";
import Touchable from "../Touchable";
import SheetDrawing from "./SheetDrawing";
import { useActiveFields } from "./useActiveFields";

function SameAsButton({ kind, position }) {
  const form = useForm();
  const accent = useAccent();
  return (
    <Touchable
      onPress={() => form.changeValues(buildCopiedValues(kind, position))}
      style={[styles.sameAsButton, { backgroundColor: accent.tint }]}
    >
      <Icon name="content-copy" size={18} color={accent.color} />
      <AppText variant="action" color={accent.color} style={styles.sameAsLabel}>
        {`Same as Pos ${position.positionNo}`}
      </AppText>
    </Touchable>
  );
}

export default function DrawingCard({ kind }) {
  const form = useForm();
  const fields = useActiveFields(kind, kind.drawingFields);
  const copiedPosition = useFormState(({ values, context }) =>
    hasMeasurements(kind, values) ? null : context.latestPosition,
  );
  return (
    <Card ref={(node) => fields.forEach(({ key }) => form.registerNode(key, "card", node))}>
      <SheetDrawing kind={kind} />
      <FieldGrid
        fields={fields}
        trailingContent={copiedPosition && <SameAsButton kind={kind} position={copiedPosition} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sameAsButton: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    minHeight: sizes.input,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  sameAsLabel: { flexShrink: 1, fontSize: 14 },
});
