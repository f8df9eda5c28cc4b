import { useCallback } from "react";
import { StyleSheet } from "react-native";
import Button from "../components/Button";
import ContentList from "../components/ContentList";
import CustomerRow from "../components/customers/CustomerRow";
import HomeHeader from "../components/customers/HomeHeader";
import HomeLinks from "../components/customers/HomeLinks";
import { useCustomerSearch } from "../components/customers/useCustomerSearch";
import WindowIllustration from "../components/drawing/WindowIllustration";
import EmptyState from "../components/EmptyState";
import Screen from "../components/Screen";
import SearchField from "../components/SearchField";
import { formatRelativeDate } from "../domain/dates";
import { loadCustomers } from "../services/customers";
import { useAdapters } from "../state/adapters";
import { useStoredData } from "../state/useStoredData";
import { spacing } from "../theme";

export default function HomeScreen({ navigation }) {
  const { clock } = useAdapters();
  const [customers] = useStoredData(loadCustomers);
  const { query, setQuery, matches } = useCustomerSearch(customers);
  const hasCustomers = customers.length > 0;

  const openCustomer = useCallback((customerId) => navigation.navigate("SurveyElements", { customerId }), [navigation]);
  const newCustomerAction = {
    label: "New customer",
    icon: "plus",
    onPress() {
      // The new customer would otherwise be hidden by the search on return.
      setQuery("");
      navigation.navigate("CustomerCard", {});
    },
  };

  const emptyState = hasCustomers ? (
    <EmptyState
      icon="account-search-outline"
      title="No customers match"
      message="Check the spelling, or search by address, phone or e-mail."
    />
  ) : (
    <EmptyState
      illustration={<WindowIllustration />}
      title="No customers yet"
      message="Add a customer, then measure each door, window and shutter. It all works offline."
      action={newCustomerAction}
    />
  );

  return (
    <Screen
      header={<HomeHeader>{hasCustomers && <SearchField query={query} onChangeQuery={setQuery} />}</HomeHeader>}
      footer={
        <>
          {hasCustomers && <Button {...newCustomerAction} style={styles.newCustomerButton} />}
          <HomeLinks />
        </>
      }
    >
      <ContentList
        data={matches}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            dateLabel={formatRelativeDate(item.createdAt, clock.now())}
            onPress={openCustomer}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ newCustomerButton: { marginBottom: spacing.sm } });
