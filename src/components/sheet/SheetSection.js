import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import Card from "../Card";
import FieldGrid from "../form/FieldGrid";
import SectionTitle from "../SectionTitle";
import { useActiveFields } from "./useActiveFields";

export default function SheetSection({ kind, title, fields }) {
  const activeFields = useActiveFields(kind, fields);
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        <FieldGrid fields={activeFields} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
