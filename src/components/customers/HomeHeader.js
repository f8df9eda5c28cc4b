import { StyleSheet, View } from "react-native";
import { accents, contentColumn, FIXED_AREA_MAX_FONT_SCALE, spacing } from "../../theme";
import AppText from "../AppText";
import BrandMark from "../drawing/BrandMark";

export default function HomeHeader({ children }) {
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <BrandMark height={21} color={accents.app.color} />
        <AppText variant="rowTitle" color={accents.app.color} allowFontScaling={false}>
          Mullion
        </AppText>
      </View>
      <AppText
        role="heading"
        variant="pageTitle"
        maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
        style={styles.title}
      >
        Customers
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, paddingTop: spacing.md, paddingBottom: spacing.sm },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginLeft: spacing.xs + 2 },
  title: { marginTop: 2, marginBottom: spacing.md, marginLeft: spacing.xs },
});
