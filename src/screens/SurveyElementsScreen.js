import { StyleSheet, View } from "react-native";
import AppText from "../components/AppText";
import Banner from "../components/Banner";
import Header from "../components/Header";
import IconButton from "../components/IconButton";
import Screen from "../components/Screen";
import ScrollContent from "../components/ScrollContent";
import ElementTile from "../components/survey/ElementTile";
import { getKind, KINDS } from "../domain/kinds";
import { loadSurveyOverview } from "../services/surveys";
import { useStoredData } from "../state/useStoredData";
import { accents, kindAccents, spacing } from "../theme";

function describeDraft({ kindId, positionId, positionNoText }) {
  const subject = [getKind(kindId).label, positionNoText && `Pos ${positionNoText}`].filter(Boolean).join(", ");
  return positionId ? `${subject} has unsaved changes` : `${subject} is unfinished`;
}

export default function SurveyElementsScreen({ navigation, route }) {
  const { customerId } = route.params;
  const [{ customer, countsByKind, positionCount, drafts }] = useStoredData(loadSurveyOverview, customerId);
  const openSheet = (kindId, positionId) => navigation.navigate("PositionSheet", { customerId, kindId, positionId });

  return (
    <Screen header={<Header title="Survey elements" />}>
      <ScrollContent>
        <View style={styles.customer}>
          <View style={styles.identity}>
            <AppText role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.5}>
              {customer.name}
            </AppText>
            {customer.address && (
              <AppText variant="secondary" numberOfLines={3}>
                {customer.address}
              </AppText>
            )}
          </View>
          <IconButton
            icon="pencil-outline"
            label="Edit customer"
            isTinted
            onPress={() => navigation.navigate("CustomerCard", { customerId })}
          />
        </View>
        {drafts.map((draft) => (
          <Banner
            key={draft.positionId ?? draft.kindId}
            icon="pencil"
            accent={kindAccents[draft.kindId]}
            message={describeDraft(draft)}
            action={{ label: "Continue", onPress: () => openSheet(draft.kindId, draft.positionId) }}
          />
        ))}
        <View style={styles.tiles}>
          {KINDS.map(({ id, label }) => (
            <ElementTile
              key={id}
              label={label}
              icon={kindAccents[id].icon}
              accent={kindAccents[id]}
              count={countsByKind[id]}
              onPress={() => openSheet(id, null)}
            />
          ))}
          <ElementTile
            label="View survey"
            icon="clipboard-text-outline"
            accent={accents.app}
            count={positionCount}
            isFilled
            onPress={() => navigation.navigate("SurveyView", { customerId })}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  customer: { flexDirection: "row", alignItems: "center", gap: spacing.md, margin: spacing.xs },
  identity: { flex: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
