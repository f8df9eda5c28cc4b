import { useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../domain/text";
import { accents, spacing } from "../../theme";
import Banner from "../Banner";
import ContentList from "../ContentList";
import SectionTitle from "../SectionTitle";
import ClearCounts from "./ClearCounts";
import ClearCustomerRow from "./ClearCustomerRow";

function formatWarning({ unsharedCount }) {
  if (unsharedCount === 0) return "This cannot be undone.";
  const verb = unsharedCount === 1 ? "has" : "have";
  return `This cannot be undone. ${formatCount(unsharedCount, "survey")} ${verb} unshared changes.`;
}

function NoMatches({ message }) {
  return <Banner icon="information-outline" accent={accents.neutral} message={message} />;
}

/**
 * The scope `choices`, then the `candidates` to choose a customer from, or the `plan`, or neither.
 * While `isSummaryPinned`, the plan is scrolled into the room that the keyboard leaves.
 */
export default function ClearList({ choices, candidates, plan, isSummaryPinned, onSelectCustomer }) {
  const listRef = useRef(null);
  const choicesHeightRef = useRef(0);
  const revealSummary = useCallback(() => {
    if (isSummaryPinned) listRef.current.scrollToOffset({ offset: choicesHeightRef.current });
  }, [isSummaryPinned]);
  useEffect(revealSummary, [revealSummary]);

  const customers = candidates ?? plan?.customers ?? [];
  const hasSummary = plan !== null && !plan.isEmpty;

  const header = (
    <>
      <View onLayout={({ nativeEvent }) => (choicesHeightRef.current = nativeEvent.layout.height)}>{choices}</View>
      {candidates && <SectionTitle>Choose a customer</SectionTitle>}
      {candidates?.length === 0 && <NoMatches message="No customer matches." />}
      {plan && <SectionTitle>Will be removed</SectionTitle>}
      {plan?.isEmpty && <NoMatches message="Nothing matches. Every survey was changed more recently." />}
      {hasSummary && <Banner accent={accents.error} message={formatWarning(plan)} style={styles.warning} />}
      {hasSummary && <ClearCounts plan={plan} />}
    </>
  );

  return (
    <ContentList
      ref={listRef}
      data={customers}
      onLayout={revealSummary}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <ClearCustomerRow
          customer={item}
          isFirst={Boolean(candidates) && index === 0}
          isLast={index === customers.length - 1}
          onSelect={candidates ? onSelectCustomer : undefined}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ warning: { marginBottom: spacing.md } });
