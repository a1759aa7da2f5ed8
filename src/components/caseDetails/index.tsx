import { type FC, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type CaseDetails, labelProblem, type Sex, SEXES, tidyLabel } from "../../ceph/case";
import { AppText } from "../appText";
import { DialogCard } from "../dialog";
import { Field } from "../field";
import { Overlay } from "../overlay";
import { Segments } from "../segments";

const SEX_NAMES: Record<Sex, string> = {
  male: "Male",
  female: "Female",
  unspecified: "Unspecified",
};

interface DetailsForm {
  typed: CaseDetails;
  error: string | null;
  change(details: Partial<CaseDetails>): void;
  /** The details as they would be stored, or null with the error shown. */
  submit(labelIfBlank?: string): CaseDetails | null;
}

export function useDetailsForm({ label, sex }: CaseDetails): DetailsForm {
  const [typed, setTyped] = useState<CaseDetails>({ label, sex });
  const [refused, setRefused] = useState(false);
  const tidy = tidyLabel(typed.label);
  return {
    typed,
    error: refused || tidy !== "" ? labelProblem(tidy) : null,
    change: (details) => setTyped((before) => ({ ...before, ...details })),
    submit(labelIfBlank = "") {
      const details = { label: tidy || labelIfBlank, sex: typed.sex };
      const problem = labelProblem(details.label);
      setRefused(problem !== null);
      return problem ? null : details;
    },
  };
}

interface DetailsFieldsProps {
  form: DetailsForm;
  onSubmit?(): void;
}

export const DetailsFields: FC<DetailsFieldsProps> = ({ form, onSubmit }) => (
  <>
    <Field
      label="Label"
      placeholder="A name or record number"
      value={form.typed.label}
      error={form.error}
      onChangeText={(label) => form.change({ label })}
      onSubmitEditing={onSubmit}
    />
    <View style={styles.group}>
      <AppText variant="strong">Sex</AppText>
      <Segments
        label="Sex"
        kind="choice"
        options={SEXES}
        chosen={form.typed.sex}
        nameOf={(sex) => SEX_NAMES[sex]}
        onChoose={(sex) => form.change({ sex })}
      />
      <AppText variant="note">Used only to choose the Wits and McNamara norms.</AppText>
    </View>
  </>
);

interface RenameDialogProps {
  details: CaseDetails;
  onSave(details: CaseDetails): unknown;
  onClose(): void;
}

const RenameCard: FC<RenameDialogProps> = ({ details, onSave, onClose }) => {
  const form = useDetailsForm(details);
  function save(): void {
    const submitted = form.submit();
    if (!submitted) return;
    onClose();
    onSave(submitted);
  }
  return (
    <DialogCard
      icon="create-outline"
      title="Rename case"
      actions={[
        { title: "Cancel", kind: "second", onPress: onClose },
        { title: "Save", onPress: save },
      ]}
    >
      <DetailsFields form={form} onSubmit={save} />
    </DialogCard>
  );
};

export const RenameDialog: FC<RenameDialogProps> = (props) => (
  <Overlay name="Rename case" onClose={props.onClose} holdsInput>
    <RenameCard {...props} />
  </Overlay>
);

const styles = StyleSheet.create({ group: { gap: 8 } });
