import { useEffect, useState } from "react";
import { View } from "react-native";
import ActionRow from "../components/ActionRow";
import Card from "../components/Card";
import DeleteCustomerDialog from "../components/customers/DeleteCustomerDialog";
import { buildDeleteAction } from "../components/DeleteDialog";
import { createRecordForm } from "../components/form/createForm";
import FieldGrid from "../components/form/FieldGrid";
import { FormContext } from "../components/form/formContext";
import FormScrollView from "../components/form/FormScrollView";
import UnsavedChangesGuard from "../components/form/UnsavedChangesGuard";
import Header from "../components/Header";
import Screen from "../components/Screen";
import SectionTitle from "../components/SectionTitle";
import {
  CONTACT_FIELDS,
  CUSTOMER_FIELDS,
  CUSTOMER_NOTES_FIELD,
  IDENTITY_FIELDS,
  validateCustomer,
} from "../domain/customer";
import { createCustomer, editCustomer } from "../services/customers";
import { loadSurveyOverview } from "../services/surveys";
import { useAdapters } from "../state/adapters";
import { showChangeToast } from "../state/toastStore";

export default function CustomerCardScreen({ navigation, route }) {
  const { customerId } = route.params;
  const adapters = useAdapters();
  const [overview] = useState(() => customerId && loadSurveyOverview(adapters, customerId));
  const [form] = useState(() => createRecordForm(CUSTOMER_FIELDS, validateCustomer, overview?.customer));
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  useEffect(() => {
    if (!customerId) form.focusFieldAfterRender("name");
  }, [customerId, form]);

  function handleNext() {
    const result = form.submitValues((values) => createCustomer(adapters, values));
    if (!result) return;
    form.store.getState().markSaved();
    navigation.replace("SurveyElements", { customerId: result.customerId });
    if (!result.isFileWritten) showChangeToast("Customer saved", result);
  }

  function handleSave() {
    const result = form.submitValues((values) => editCustomer(adapters, customerId, values));
    if (!result) return;
    form.store.getState().markSaved();
    navigation.goBack();
    showChangeToast("Customer saved", result);
  }

  const footer = customerId ? (
    <ActionRow
      secondary={buildDeleteAction(() => setIsDeleteDialogOpen(true))}
      primary={{ label: "Save", onPress: handleSave }}
    />
  ) : (
    <ActionRow primary={{ label: "Next", trailingIcon: "arrow-right", onPress: handleNext }} />
  );

  return (
    <FormContext value={form}>
      <Screen header={<Header title={customerId ? "Edit customer" : "New customer"} />} footer={footer}>
        <FormScrollView>
          <Card>
            <FieldGrid fields={IDENTITY_FIELDS} />
          </Card>
          <View>
            <SectionTitle>Contact</SectionTitle>
            <Card>
              <FieldGrid fields={CONTACT_FIELDS} />
            </Card>
          </View>
          <Card>
            <FieldGrid fields={[CUSTOMER_NOTES_FIELD]} />
          </Card>
        </FormScrollView>
        <UnsavedChangesGuard message="The details you typed have not been saved." />
        {isDeleteDialogOpen && (
          <DeleteCustomerDialog
            customer={overview.customer}
            positionCount={overview.positionCount}
            onDismiss={() => setIsDeleteDialogOpen(false)}
          />
        )}
      </Screen>
    </FormContext>
  );
}
