import { type FC, useEffect, useRef, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, type TextInput, View } from "react-native";
import { metrics } from "../../assets/metrics";
import { spanAdvice } from "../../ceph/calibration";
import { Refusal } from "../../ceph/refusal";
import { AppText } from "../../components/appText";
import { Button } from "../../components/button";
import { DiscardGuard } from "../../components/discardGuard";
import { Field } from "../../components/field";
import { FilmCanvas, type Label } from "../../components/filmCanvas";
import { FilmScreen } from "../../components/filmScreen";
import { NudgePad } from "../../components/nudgePad";
import { ScreenHeader } from "../../components/screenHeader";
import { Segments } from "../../components/segments";
import { useAppDispatch } from "../../hook";
import { saveCalibration } from "../../redux/editing";
import { causeOf } from "../../redux/problems";
import type { CaseScreenProps } from "../../router/routes";
import { ENDS, useSpan } from "./useSpan";

export const CalibrationScreen: FC<CaseScreenProps<"Calibration">> = ({
  traced,
  navigation,
  route,
}) => {
  const { calibration } = traced;
  const dispatch = useAppDispatch();
  const { editing, subject, nudge } = useSpan(traced);
  const { 1: p1, 2: p2 } = editing.points;
  const savedLength = String(calibration?.knownMm ?? "");
  const [length, setLength] = useState(savedLength);
  const [saved, setSaved] = useState(false);

  // A refusal is shown only for as long as the input that it was about stands.
  const input = JSON.stringify([p1, p2, length]);
  const [refusal, setRefusal] = useState<{ input: string; cause: string }>();

  const error = refusal?.input === input ? refusal.cause : null;

  const panel = useRef<ScrollView>(null);
  const field = useRef<TextInput>(null);
  function revealField(): void {
    if (error || field.current?.isFocused()) panel.current?.scrollToEnd({ animated: false });
  }

  function save(): void {
    Keyboard.dismiss();
    try {
      if (!p1 || !p2) throw new Refusal("Mark both ends of the known length on the film first.");
      dispatch(saveCalibration(p1, p2, length));
      setSaved(true);
    } catch (error) {
      setRefusal({ input, cause: causeOf(error) });
    }
  }

  // Leaves after the render that lowers the guard.
  const thenResults = route.params?.thenResults;
  useEffect(() => {
    if (saved && thenResults) navigation.replace("Results");
    else if (saved) navigation.goBack();
  }, [navigation, saved, thenResults]);

  const labels = Object.entries(editing.points).map(([text, at]): Label => ({ text, at }));
  const changed = p1 !== calibration?.p1 || p2 !== calibration?.p2 || length !== savedLength;

  return (
    <FilmScreen
      header={
        <ScreenHeader
          title="Calibration"
          subtitle={
            calibration ? `${calibration.mmPerPx.toFixed(4)} mm per pixel` : "Not calibrated"
          }
        />
      }
      film={<FilmCanvas film={traced.film} labels={labels} editing={editing} />}
    >
      <ScrollView
        ref={panel}
        onLayout={revealField}
        onContentSizeChange={revealField}
        contentContainerStyle={styles.panel}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.tools}>
          <View style={styles.ends}>
            <Segments
              label="End to mark"
              kind="choice"
              options={ENDS}
              chosen={editing.current}
              nameOf={(end) => `End ${end}`}
              onChoose={editing.onSelect}
            />
          </View>
          <NudgePad disabled={!editing.points[subject]} onNudge={nudge} />
        </View>
        <View aria-live="polite" style={styles.advice}>
          <AppText variant="note" figures>
            {spanAdvice(p1, p2)}
          </AppText>
        </View>
        <Field
          label="Known length (mm)"
          inputMode="decimal"
          value={length}
          ref={field}
          error={error}
          beside={<Button title="Save calibration" style={styles.save} onPress={save} />}
          onChangeText={setLength}
          onSubmitEditing={save}
        />
      </ScrollView>
      <DiscardGuard unsaved={changed && !saved} message="This calibration has not been saved." />
    </FilmScreen>
  );
};

const styles = StyleSheet.create({
  panel: { padding: metrics.gap, gap: 10 },
  tools: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 6 },
  ends: { flexGrow: 1 },
  advice: { minHeight: 34 },
  save: { maxWidth: "60%" },
});
