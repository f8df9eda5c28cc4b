import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { selectVisibleError } from "../../state/formStore";
import { spacing } from "../../theme";
import ErrorMessage from "./ErrorMessage";
import FieldHint from "./FieldHint";
import { useForm, useFormState } from "./formContext";

/** The errors and hints of one row of fields. Each error starts under its own field. */
export default function RowMessages({ fields }) {
  const form = useForm();
  const errors = useFormState(useShallow((state) => fields.map(({ key }) => selectVisibleError(state, key))));
  const lastErrorIndex = errors.findLastIndex(Boolean);
  return (
    <View
      ref={(node) => fields.forEach(({ key }) => form.registerNode(key, "messages", node))}
      collapsable={false}
      style={styles.messages}
    >
      <View style={styles.errors}>
        {fields.slice(0, lastErrorIndex + 1).map(({ key, widthRatio }, index) => (
          <View
            key={key}
            style={[styles.cell, index === lastErrorIndex ? styles.lastCell : { width: `${widthRatio * 100}%` }]}
          >
            {errors[index] && <ErrorMessage message={errors[index]} />}
          </View>
        ))}
      </View>
      <View style={styles.cell}>
        {fields.map(({ key }, index) => !errors[index] && <FieldHint key={key} fieldKey={key} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  messages: { width: "100%" },
  errors: { flexDirection: "row" },
  cell: { paddingHorizontal: spacing.md / 2 },
  lastCell: { flex: 1 },
});
