import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors, FIXED_AREA_MAX_FONT_SCALE, fonts, sizes, spacing } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import { useLayout } from "../useLayout";

const LINKS = [
  { routeName: "Info", label: "Info", icon: "information-outline" },
  { routeName: "Assistance", label: "Assistance", icon: "lifebuoy" },
  { routeName: "ClearData", label: "Clear data", icon: "delete-sweep-outline" },
];

export default function HomeLinks() {
  const navigation = useNavigation();
  const { isSingleColumn } = useLayout();
  return (
    <View style={styles.row}>
      {LINKS.map(({ routeName, label, icon }) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.link, isSingleColumn && styles.stackedLink]}
        >
          <Icon name={icon} size={18} color={colors.secondaryText} />
          <AppText variant="secondary" maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginVertical: -spacing.xs },
  link: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs + 2,
    minHeight: sizes.touchTarget,
  },
  stackedLink: { flexDirection: "column" },
  label: { fontFamily: fonts.semiBold },
});
