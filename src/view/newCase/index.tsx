import type { FC } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { metrics } from "../../assets/metrics";
import { type CaseDetails, freeLabel } from "../../ceph/case";
import { MIN_SIDE } from "../../ceph/film/limits";
import { AppText } from "../../components/appText";
import { Button } from "../../components/button";
import { DetailsFields, useDetailsForm } from "../../components/caseDetails";
import { DiscardGuard } from "../../components/discardGuard";
import { Screen } from "../../components/screen";
import { ScreenHeader } from "../../components/screenHeader";
import { useAppDispatch, useServices } from "../../hook";
import { type Attempt, labelsInUse } from "../../redux/cases";
import { newCaseFromPicker, newPracticeCase } from "../../redux/importing";
import type { ScreenProps } from "../../router/routes";

export const NewCaseScreen: FC<ScreenProps<"NewCase">> = ({ navigation }) => {
  const dispatch = useAppDispatch();
  const { store } = useServices();
  const form = useDetailsForm({ label: "", sex: "unspecified" });

  async function create(
    make: (details: CaseDetails) => Attempt,
    labelIfBlank?: string,
  ): Promise<void> {
    const details = form.submit(labelIfBlank);
    if (!details) return;
    Keyboard.dismiss();
    if ((await dispatch(make(details))) && navigation.isFocused()) navigation.replace("Tracing");
  }

  return (
    <Screen>
      <ScreenHeader title="New case" />
      <ScrollView contentContainerStyle={styles.form} keyboardShouldPersistTaps="handled">
        <DetailsFields form={form} />
        <View style={styles.choice}>
          <Button
            title="Choose film"
            icon="image-outline"
            onPress={() => create(newCaseFromPicker)}
          />
          <AppText variant="note">
            A JPEG or PNG, at least {MIN_SIDE} px on its short side. Or choose a case file, to trace
            its film blind and compare afterwards.
          </AppText>
        </View>
        <View style={styles.choice}>
          <Button
            title="Use practice film"
            icon="school-outline"
            kind="second"
            onPress={() =>
              create(newPracticeCase, freeLabel("Practice", labelsInUse(store.getState())))
            }
          />
          <AppText variant="note">
            No radiograph at hand? Trace our drawing, then compare with its known landmarks.
          </AppText>
        </View>
      </ScrollView>
      <DiscardGuard
        unsaved={form.typed.label.trim() !== ""}
        message="The case is made only once it has a film."
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  form: { padding: metrics.gutter, gap: 24 },
  choice: { gap: 8 },
});
