import { useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import Banner from "../components/Banner";
import ContentList from "../components/ContentList";
import EmptyState from "../components/EmptyState";
import Header from "../components/Header";
import IconButton from "../components/IconButton";
import Screen from "../components/Screen";
import SectionTitle from "../components/SectionTitle";
import PositionRow from "../components/survey/PositionRow";
import ShareActions from "../components/survey/ShareActions";
import { KINDS } from "../domain/kinds";
import { getShareState } from "../domain/shareState";
import { formatCount, lowerFirstLetter } from "../domain/text";
import { rewriteSurveyFile } from "../services/surveyFiles";
import { loadSurveyWithFileState } from "../services/surveys";
import { useAdapters } from "../state/adapters";
import { showStorageErrorToast, showToast } from "../state/toastStore";
import { useStoredData } from "../state/useStoredData";
import { spacing } from "../theme";

function buildRows(positions) {
  return KINDS.flatMap((kind) => {
    const group = positions.filter((position) => position.kindId === kind.id);
    return group.map((position, index) => ({
      id: position.id,
      position,
      groupTitle: index === 0 ? `${kind.label}s · ${group.length}` : null,
      isLast: index === group.length - 1,
    }));
  });
}

function formatSubtitle(customer, positions) {
  if (positions.length === 0) return "No positions yet";
  return `${formatCount(positions.length, "position")} · ${lowerFirstLetter(getShareState(customer).label)}`;
}

export default function SurveyViewScreen({ navigation, route }) {
  const { customerId } = route.params;
  const adapters = useAdapters();
  const [{ customer, positions, isFileStale }, reloadData] = useStoredData(loadSurveyWithFileState, customerId);
  const rows = useMemo(() => buildRows(positions), [positions]);

  const editPosition = useCallback(
    ({ id, kindId }) => navigation.navigate("PositionSheet", { customerId, kindId, positionId: id }),
    [navigation, customerId],
  );

  function handleRetryFile() {
    if (rewriteSurveyFile(adapters, customerId)) showToast("The survey file is up to date");
    else showStorageErrorToast("The file still could not be written.");
    reloadData();
  }

  const fileButton = (
    <IconButton
      icon="text-box-outline"
      label="Show file text"
      onPress={() => navigation.navigate("SurveyFile", { customerId })}
    />
  );
  const staleFileBanner = (
    <Banner
      message="Your survey is saved, but its file could not be written."
      action={{ label: "Retry file", onPress: handleRetryFile }}
      style={styles.banner}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={customer.name}
          subtitle={formatSubtitle(customer, positions)}
          subtitleLineCount={2}
          accessory={fileButton}
        />
      }
      footer={positions.length > 0 && <ShareActions customerId={customerId} onSettled={reloadData} />}
    >
      <ContentList
        data={rows}
        ListHeaderComponent={isFileStale ? staleFileBanner : null}
        ListEmptyComponent={
          <EmptyState
            icon="tape-measure"
            title="No positions recorded"
            message="Each opening you measure appears here, ready to send."
            action={{ label: "Measure an opening", onPress: () => navigation.goBack() }}
          />
        }
        renderItem={({ item: { position, groupTitle, isLast }, index }) => (
          <>
            {groupTitle && <SectionTitle style={index > 0 && styles.laterTitle}>{groupTitle}</SectionTitle>}
            <PositionRow position={position} isFirst={groupTitle !== null} isLast={isLast} onPress={editPosition} />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.lg }, laterTitle: { marginTop: spacing.lg } });
