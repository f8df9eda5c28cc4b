import { StyleSheet, View } from "react-native";
import { accents, spacing } from "../../theme";
import AppText from "../AppText";
import SearchField from "../SearchField";
import TextButton from "../TextButton";
import DaysField from "./DaysField";
import ScopeCard from "./ScopeCard";

function describeEverything(customerCount) {
  if (customerCount === 0) return "Leftover survey files on this phone";
  return customerCount === 1 ? "The only customer on this phone" : `All ${customerCount} customers on this phone`;
}

/** `selection` is `{ scopeType, customer, daysText }`; `search` is the result of `useCustomerSearch`. */
export default function ScopeChoices({
  selection,
  cutoff,
  customerCount,
  search,
  onChange,
  onDaysFocusChange,
  onOlderCardLayout,
}) {
  const getCardProps = (scopeType) => ({
    isSelected: selection.scopeType === scopeType,
    onSelect: () => onChange({ scopeType }),
  });
  return (
    <View role="radiogroup" aria-label="What to delete" style={styles.choices}>
      <ScopeCard title="One customer" subtitle="Choose from your list" {...getCardProps("customer")}>
        {selection.customer ? (
          <View style={styles.chosenCustomer}>
            <AppText variant="value" numberOfLines={2} style={styles.chosenName}>
              {selection.customer.name}
            </AppText>
            <TextButton label="Change" color={accents.error.color} onPress={() => onChange({ customer: null })} />
          </View>
        ) : (
          <SearchField query={search.query} onChangeQuery={search.setQuery} />
        )}
      </ScopeCard>
      {/* While a customer is being chosen, the matches follow the search field directly. */}
      {(selection.scopeType !== "customer" || search.query === "" || selection.customer) && (
        <>
          <ScopeCard
            title="Older than…"
            subtitle="Surveys you have not changed for a while"
            onLayout={onOlderCardLayout}
            {...getCardProps("older")}
          >
            <DaysField
              daysText={selection.daysText}
              cutoff={cutoff}
              onFocusChange={onDaysFocusChange}
              onChangeText={(daysText) => onChange({ daysText })}
            />
          </ScopeCard>
          <ScopeCard title="Everything" subtitle={describeEverything(customerCount)} {...getCardProps("everything")} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md, marginBottom: spacing.lg },
  chosenCustomer: { flexDirection: "row", alignItems: "center", marginVertical: -spacing.sm, paddingLeft: 38 },
  chosenName: { flex: 1, marginVertical: spacing.sm },
});
