import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { getInitials } from "../../domain/customer";
import { formatCount } from "../../domain/text";
import { accents, radii, sizes, spacing } from "../../theme";
import AppText from "../AppText";
import Badge from "../Badge";
import Card from "../Card";
import { useLayout } from "../useLayout";

function CustomerRow({ customer, dateLabel, onPress }) {
  const { isSingleColumn, isLargeText } = useLayout();
  const status = (
    <View style={isSingleColumn ? styles.inlineStatus : styles.status}>
      <Badge label={formatCount(customer.positionCount, "position")} />
      {customer.draftCount > 0 ? (
        <Badge label="Unfinished" accent={accents.warning} />
      ) : (
        <AppText variant="caption">{dateLabel}</AppText>
      )}
    </View>
  );

  return (
    <Card onPress={() => onPress(customer.id)} style={styles.card}>
      {!isLargeText && (
        <View aria-hidden style={styles.avatar}>
          <AppText variant="rowTitle" color={accents.app.color} allowFontScaling={false}>
            {getInitials(customer.name)}
          </AppText>
        </View>
      )}
      <View style={styles.identity}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {customer.name}
        </AppText>
        {customer.address && (
          <AppText variant="caption" numberOfLines={2}>
            {customer.address}
          </AppText>
        )}
        {isSingleColumn && status}
      </View>
      {!isSingleColumn && status}
    </Card>
  );
}

export default memo(CustomerRow);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.md },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
    backgroundColor: accents.app.tint,
  },
  identity: { flex: 1 },
  status: { alignItems: "flex-end", gap: spacing.xs },
  inlineStatus: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
