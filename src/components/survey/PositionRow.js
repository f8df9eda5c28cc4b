import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { getKind } from "../../domain/kinds";
import { listHints } from "../../domain/positionRules";
import { formatChoices, formatDepths, formatSize } from "../../domain/positionSummary";
import { accents, colors, kindAccents, radii, spacing } from "../../theme";
import AppText from "../AppText";
import Badge from "../Badge";
import CardRow from "../CardRow";
import Thumbnail from "../drawing/Thumbnail";
import Icon from "../Icon";
import Touchable from "../Touchable";
import { useLayout } from "../useLayout";

function PositionRow({ position, isFirst, isLast, onPress }) {
  const { isLargeText } = useLayout();
  const kind = getKind(position.kindId);
  const accent = kindAccents[kind.id];
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={() => onPress(position)} style={[styles.row, isLargeText && styles.stackedRow]}>
        <Thumbnail
          size={60}
          padding={6}
          accent={accent}
          buildPrimitives={(bounds) => kind.buildElevation(position, bounds).primitives}
          style={styles.thumbnail}
        />
        <View style={isLargeText ? styles.stackedText : styles.text}>
          <AppText variant="caption">
            <AppText variant="badge" color={accent.color}>{`Pos ${position.positionNo}`}</AppText>
            {position.location && ` · ${position.location}`}
          </AppText>
          <AppText variant="rowTitle">
            {formatSize(position)}
            <AppText variant="secondary"> mm</AppText>
          </AppText>
          <AppText variant="caption" numberOfLines={isLargeText ? 4 : 2}>
            {formatChoices(kind, position)}
          </AppText>
          <AppText variant="caption">{formatDepths(kind, position)}</AppText>
          {listHints(kind, position).length > 0 && (
            <View style={styles.warning}>
              <Badge label="Check size" accent={accents.warning} />
            </View>
          )}
        </View>
        {!isLargeText && <Icon name="chevron-right" color={colors.outline} />}
      </Touchable>
    </CardRow>
  );
}

export default memo(PositionRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  stackedRow: { flexDirection: "column", alignItems: "flex-start" },
  thumbnail: { borderRadius: radii.input, backgroundColor: colors.background },
  text: { flex: 1, marginRight: -spacing.sm },
  stackedText: { alignSelf: "stretch" },
  warning: { flexDirection: "row", marginTop: spacing.xs },
});
