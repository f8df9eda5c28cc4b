import { useCallback, useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import ClearList from "../components/clear/ClearList";
import ConfirmationBar from "../components/clear/ConfirmationBar";
import { useClearOperation } from "../components/clear/useClearOperation";
import { useCustomerSearch } from "../components/customers/useCustomerSearch";
import EmptyState from "../components/EmptyState";
import Header from "../components/Header";
import Screen from "../components/Screen";
import ScrollContent from "../components/ScrollContent";
import { buildClearPlan, parseCutoff } from "../domain/clearPlan";
import { loadClearInventory } from "../services/clearData";
import { useAdapters } from "../state/adapters";
import { useStoredData } from "../state/useStoredData";
import { accents } from "../theme";

const EMPTY_SELECTION = { scopeType: null, customer: null, daysText: "" };

/** Returns null until the selection is complete. */
function buildPlan(inventory, scopeType, customer, cutoffTimestamp) {
  const isComplete = { customer: customer !== null, older: cutoffTimestamp !== undefined, everything: true }[scopeType];
  return isComplete ? buildClearPlan(inventory, { type: scopeType, customerId: customer?.id, cutoffTimestamp }) : null;
}

export default function ClearDataScreen({ navigation }) {
  const { clock } = useAdapters();
  const [inventory] = useStoredData(loadClearInventory);
  const [openedAt] = useState(clock.now);
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [confirmation, setConfirmation] = useState("");
  const search = useCustomerSearch(inventory.customers);
  const { isDeleting, runClear } = useClearOperation();
  const [pinnedSection, setPinnedSection] = useState(null);

  const { scopeType, customer, daysText } = selection;
  const cutoff = useMemo(() => parseCutoff(daysText, openedAt), [daysText, openedAt]);
  const plan = useMemo(
    () => buildPlan(inventory, scopeType, customer, cutoff.cutoffTimestamp),
    [inventory, scopeType, customer, cutoff],
  );

  const changeSelection = useCallback((changes) => {
    setSelection((current) => ({ ...current, ...changes }));
    setConfirmation("");
    // Another scope or customer can unmount the focused input, which then reports no blur.
    if (!("daysText" in changes)) setPinnedSection(null);
  }, []);
  const selectCustomer = useCallback(
    (selectedCustomer) => {
      Keyboard.dismiss();
      changeSelection({ customer: selectedCustomer });
      setPinnedSection("summary");
    },
    [changeSelection],
  );

  const pinWhileFocused = (section) => (isFocused) => setPinnedSection(isFocused ? section : null);

  const header = <Header title="Clear data" />;
  if (inventory.customers.length === 0 && inventory.surveyFileNames.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="check-circle-outline"
            title="Nothing to clear"
            message="There are no customers or survey files on this phone."
            action={{ label: "Back to customers", onPress: () => navigation.goBack() }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const confirmationBar = (
    <ConfirmationBar
      plan={plan}
      confirmation={confirmation}
      isDeleting={isDeleting}
      onChangeConfirmation={setConfirmation}
      onDelete={() => runClear(plan, confirmation)}
      onFocusChange={pinWhileFocused("summary")}
    />
  );
  const isChoosingCustomer = scopeType === "customer" && customer === null;

  return (
    <Screen accent={accents.error} header={header} footer={!isChoosingCustomer && confirmationBar}>
      <View style={[styles.content, isDeleting && styles.lockedContent]}>
        <ClearList
          pinnedSection={pinnedSection}
          choiceProps={{
            selection,
            cutoff,
            search,
            customerCount: inventory.customers.length,
            onChange: changeSelection,
            onDaysFocusChange: pinWhileFocused("days"),
          }}
          candidates={isChoosingCustomer ? search.matches : null}
          plan={plan}
          onSelectCustomer={selectCustomer}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, lockedContent: { opacity: 0.5, pointerEvents: "none" } });
