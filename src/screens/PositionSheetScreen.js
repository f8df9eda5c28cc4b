import { useState } from "react";
import DeleteDialog, { buildDeleteAction } from "../components/DeleteDialog";
import { FormContext } from "../components/form/formContext";
import FormScrollView from "../components/form/FormScrollView";
import UnsavedChangesGuard from "../components/form/UnsavedChangesGuard";
import Screen from "../components/Screen";
import DrawingCard from "../components/sheet/DrawingCard";
import HeadingFields from "../components/sheet/HeadingFields";
import RestoredDraftBanner from "../components/sheet/RestoredDraftBanner";
import SegmentedField from "../components/sheet/SegmentedField";
import SheetActions from "../components/sheet/SheetActions";
import SheetHeader from "../components/sheet/SheetHeader";
import SheetSection from "../components/sheet/SheetSection";
import { useSheet } from "../components/sheet/useSheet";
import { SURVEY_FIELDS } from "../domain/kinds/commonFields";
import { kindAccents } from "../theme";

/** The survey sheet of every kind. The route's params are `{ customerId, kindId, positionId }`. */
export default function PositionSheetScreen({ navigation, route }) {
  const { kind, form, customer, editedPositionNo, handleInsert, handleSave, handleDelete } = useSheet(route.params);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const actions = editedPositionNo
    ? {
        secondary: buildDeleteAction(() => setIsDeleteDialogOpen(true)),
        primary: { label: "Save", onPress: handleSave },
      }
    : {
        secondary: { label: "Done", onPress: () => navigation.goBack() },
        primary: { label: "Insert position", icon: "plus", onPress: handleInsert },
      };

  function handleConfirmDelete() {
    setIsDeleteDialogOpen(false);
    handleDelete();
  }

  return (
    <FormContext value={form}>
      <Screen
        accent={kindAccents[kind.id]}
        header={<SheetHeader kind={kind} customer={customer} editedPositionNo={editedPositionNo} />}
        footer={<SheetActions kind={kind} {...actions} />}
      >
        <FormScrollView>
          <RestoredDraftBanner />
          <HeadingFields kind={kind} />
          {kind.segmentedFields.map((field) => (
            <SegmentedField key={field.key} kind={kind} field={field} />
          ))}
          <DrawingCard kind={kind} />
          {kind.sections.map(({ title, fields }) => (
            <SheetSection key={title} kind={kind} title={title} fields={fields} />
          ))}
          <SheetSection kind={kind} title="Survey" fields={SURVEY_FIELDS} />
        </FormScrollView>
        <UnsavedChangesGuard message="What you entered on this sheet has not been saved." />
        {isDeleteDialogOpen && (
          <DeleteDialog
            title={`Delete Pos ${editedPositionNo}?`}
            message="It is removed from the survey and its file. The other positions keep their numbers."
            confirmLabel="Delete position"
            onConfirm={handleConfirmDelete}
            onDismiss={() => setIsDeleteDialogOpen(false)}
          />
        )}
      </Screen>
    </FormContext>
  );
}
