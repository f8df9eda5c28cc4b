import { useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../domain/text";
import { accents, spacing } from "../../theme";
import Banner from "../Banner";
import ContentList from "../ContentList";
import SectionTitle from "../SectionTitle";
import ClearCounts from "./ClearCounts";
import ClearCustomerRow from "./ClearCustomerRow";
import ScopeChoices from "./ScopeChoices";

function formatWarning({ unsharedCount }) {
  if (unsharedCount === 0) return "This cannot be undone.";
  const verb = unsharedCount === 1 ? "has" : "have";
  return `This cannot be undone. ${formatCount(unsharedCount, "survey")} ${verb} unshared changes.`;
}

function NoMatches({ message }) {
  return <Banner icon="information-outline" accent={accents.neutral} message={message} />;
}

/**
 * The scope choices, then the `candidates` to choose a customer from, or the `plan`, or neither.
 * `pinnedSection`, "days", "summary" or null, is scrolled into the room that the keyboard leaves.
 */
export default function ClearList({ choiceProps, candidates, plan, pinnedSection, onSelectCustomer }) {
  const listRef = useRef(null);
  const sectionOffsetsRef = useRef({ days: 0, summary: 0 });
  const revealPinnedSection = useCallback(() => {
    if (pinnedSection) listRef.current.scrollToOffset({ offset: sectionOffsetsRef.current[pinnedSection] });
  }, [pinnedSection]);
  useEffect(revealPinnedSection, [revealPinnedSection]);

  const customers = candidates ?? plan?.customers ?? [];
  const hasSummary = plan !== null && !plan.isEmpty;

  const header = (
    <>
      <View onLayout={({ nativeEvent }) => (sectionOffsetsRef.current.summary = nativeEvent.layout.height)}>
        <ScopeChoices
          {...choiceProps}
          onOlderCardLayout={({ nativeEvent }) => (sectionOffsetsRef.current.days = nativeEvent.layout.y)}
        />
      </View>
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
      onLayout={revealPinnedSection}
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
