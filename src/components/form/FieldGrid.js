import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { useLayout } from "../useLayout";
import DateField from "./DateField";
import FieldCell from "./FieldCell";
import { useForm } from "./formContext";
import PickerField from "./PickerField";
import RowMessages from "./RowMessages";
import TextField from "./TextField";

const CONTROLS_BY_TYPE = { choice: PickerField, date: DateField };
const GUTTER = spacing.md;
// Widths that sum to exactly 100% can exceed the row by a rounding error, and wrap.
const ROUNDING_ALLOWANCE_PERCENT = 0.01;

function packRows(fields, getRatio) {
  const rows = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.freeRatio >= getRatio(field)) {
      lastRow.fields.push(field);
      lastRow.freeRatio -= getRatio(field);
    } else {
      rows.push({ fields: [field], freeRatio: 1 - getRatio(field) });
    }
  }
  return rows;
}

/**
 * Lays `fields` out by their `widthRatio`, with each row's messages beneath it. `trailingContent` fills the rest of the
 * last row. All cells are siblings, so an input keeps its focus when another field appears before it.
 */
export default function FieldGrid({ fields, trailingContent }) {
  const form = useForm();
  const { isSingleColumn } = useLayout();
  const [initialKeys] = useState(() => fields.map(({ key }) => key));
  const getRatio = (field) => (isSingleColumn ? 1 : (field.widthRatio ?? 1));
  const getCellStyle = (ratio) => [styles.cell, { width: `${ratio * 100 - ROUNDING_ALLOWANCE_PERCENT}%` }];

  function renderCell(field) {
    const Control = CONTROLS_BY_TYPE[field.type] ?? TextField;
    return (
      <FieldCell
        key={field.key}
        ref={(node) => form.registerNode(field.key, "cell", node)}
        isRevealed={!initialKeys.includes(field.key)}
        style={getCellStyle(getRatio(field))}
      >
        <Control field={field} />
      </FieldCell>
    );
  }

  const rows = packRows(fields, getRatio);
  const { freeRatio } = rows.at(-1);
  const trailingCell = trailingContent && (
    <View key="trailingContent" style={getCellStyle(freeRatio || 1)}>
      {trailingContent}
    </View>
  );
  const children = rows.flatMap((row) => [
    ...row.fields.map(renderCell),
    row === rows.at(-1) && freeRatio > 0 && trailingCell,
    <RowMessages key={`${row.fields[0].key}Messages`} fields={row.fields} />,
  ]);

  return (
    <View
      ref={(node) => fields.forEach(({ key }) => form.registerNode(key, "grid", node))}
      collapsable={false}
      style={styles.grid}
    >
      {children}
      {freeRatio === 0 && trailingCell}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    marginTop: -spacing.md,
    marginHorizontal: -GUTTER / 2,
  },
  cell: { paddingTop: spacing.md, paddingHorizontal: GUTTER / 2 },
});
