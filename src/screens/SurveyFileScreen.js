import { StyleSheet } from "react-native";
import ActionRow from "../components/ActionRow";
import AppText from "../components/AppText";
import CardRow from "../components/CardRow";
import ContentList from "../components/ContentList";
import Header from "../components/Header";
import Screen from "../components/Screen";
import { useCopySurveyAction } from "../components/survey/useCopySurveyAction";
import { listSurveyBlocks } from "../domain/surveyText";
import { loadSurvey } from "../services/surveys";
import { useStoredData } from "../state/useStoredData";
import { colors, fonts, spacing } from "../theme";

function TextBlock({ text }) {
  const headingLength = text.indexOf("\n");
  return (
    <AppText selectable variant="secondary" color={colors.text} style={styles.block}>
      <AppText variant="secondary" color={colors.text} style={styles.heading}>
        {text.slice(0, headingLength)}
      </AppText>
      {text.slice(headingLength)}
    </AppText>
  );
}

export default function SurveyFileScreen({ route }) {
  const { customerId } = route.params;
  const [survey] = useStoredData(loadSurvey, customerId);
  const blocks = listSurveyBlocks(survey);
  const copyAction = useCopySurveyAction(customerId);

  return (
    <Screen
      header={<Header title="Survey file" subtitle={survey.customer.fileName} subtitleLineCount={3} />}
      footer={<ActionRow primary={copyAction} />}
    >
      <ContentList
        data={blocks}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === blocks.length - 1}>
            <TextBlock text={item} />
          </CardRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.lg, lineHeight: 21 },
  heading: { fontFamily: fonts.bold, lineHeight: 21 },
});
