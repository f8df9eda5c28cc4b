import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme";
import { useAccent } from "../accent";
import AppText from "../AppText";
import Card from "../Card";
import Icon from "../Icon";
import Touchable from "../Touchable";
import { useLayout } from "../useLayout";

/** A choice card. Its `children` show while it is selected. */
export default function ScopeCard({ title, subtitle, isSelected, onSelect, onLayout, children }) {
  const accent = useAccent();
  const { isLargeText } = useLayout();
  const showsDetails = isSelected && Boolean(children);
  return (
    <Card onLayout={onLayout} style={[styles.card, isSelected && { borderColor: accent.color }]}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.choice}>
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          size={26}
          color={isSelected ? accent.color : colors.outline}
        />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {!(isLargeText && showsDetails) && <AppText variant="caption">{subtitle}</AppText>}
        </View>
      </Touchable>
      {showsDetails && <View style={styles.details}>{children}</View>}
    </Card>
  );
}

const BORDER_WIDTH = 2;
const PADDING = spacing.lg - BORDER_WIDTH;

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: BORDER_WIDTH, borderColor: colors.surface },
  choice: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: PADDING },
  text: { flex: 1 },
  details: { paddingHorizontal: PADDING, paddingBottom: PADDING },
});
