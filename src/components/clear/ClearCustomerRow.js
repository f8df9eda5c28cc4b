import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatTimestampDate } from "../../domain/dates";
import { getShareState } from "../../domain/shareState";
import { formatCount } from "../../domain/text";
import { accents, colors, spacing } from "../../theme";
import AppText from "../AppText";
import Badge from "../Badge";
import CardRow from "../CardRow";
import Icon from "../Icon";
import Touchable from "../Touchable";

function ShareState({ customer }) {
  const { isCurrent, label } = getShareState(customer);
  return (
    <View style={styles.shareState}>
      <Badge label={label} accent={isCurrent ? accents.neutral : accents.warning} />
      {isCurrent && <AppText variant="caption">Check that it arrived</AppText>}
    </View>
  );
}

/** With `onSelect` the row is a customer to choose; without it, a customer that will be removed. */
function ClearCustomerRow({ customer, isFirst, isLast, onSelect }) {
  const summary = `${formatCount(customer.positionCount, "position")} · ${formatTimestampDate(customer.lastChangedAt)}`;
  const text = (
    <View style={styles.text}>
      <AppText variant="rowTitle">{customer.name}</AppText>
      {customer.address && <AppText variant="caption">{customer.address}</AppText>}
      <AppText variant="caption">{customer.draftCount > 0 ? `${summary} · unfinished sheet` : summary}</AppText>
      {!onSelect && <ShareState customer={customer} />}
    </View>
  );
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      {onSelect ? (
        <Touchable onPress={() => onSelect(customer)} style={styles.row}>
          {text}
          <Icon name="chevron-right" color={colors.outline} />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {text}
        </View>
      )}
    </CardRow>
  );
}

export default memo(ClearCustomerRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.md },
  text: { flex: 1 },
  shareState: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: spacing.xs + 2,
  },
});
