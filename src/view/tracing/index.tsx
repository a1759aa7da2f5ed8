import { type FC, useEffect, useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { palette } from "../../assets/colors";
import { progressText, summarise } from "../../ceph/case";
import { nextRedo, nextUndo } from "../../ceph/history";
import { type LandmarkCode, placedCodes, type Points } from "../../ceph/landmarks";
import { areNeighbours } from "../../ceph/shape/neighbours";
import { type Editing, FilmCanvas, type Label } from "../../components/filmCanvas";
import { FilmScreen } from "../../components/filmScreen";
import { IconButton } from "../../components/iconButton";
import { ScreenHeader } from "../../components/screenHeader";
import { useAppSelector } from "../../hook";
import { useKeys } from "../../hook/useKeys";
import { useSideBySide } from "../../hook/useSideBySide";
import type { CaseScreenProps } from "../../router/routes";
import { Checklist } from "./components/checklist";
import { EditTools } from "./components/editTools";
import { FilmNotices } from "./components/filmNotices";
import { LandmarkGuide } from "./components/landmarkGuide";
import { LiveLine, LiveReadings } from "./components/liveReadings";
import { Toolbar } from "./components/toolbar";
import { useTracer } from "./useTracer";

/** Under this height, the checklist beside the film scrolls away with the readings. */
const ROOMY_HEIGHT = 640;

function labelsOf(points: Points, current: LandmarkCode): Label[] {
  const others = placedCodes(points).filter((code) => code !== current);
  const labels = others.map((code): Label => ({ text: code, at: points[code]!, optional: true }));
  const at = points[current];
  return at ? [{ text: current, at, color: palette.orange }, ...labels] : labels;
}

export const TracingScreen: FC<CaseScreenProps<"Tracing">> = ({ traced, navigation, route }) => {
  const { landmarks, currentLandmark: current, history } = traced;
  const beside = useSideBySide();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const quickTrace = useAppSelector((state) => state.preferences.edited.quickTrace);

  const [tracer, justPlaced] = useTracer();
  const subject = justPlaced ?? current;

  const { attach, next, previous, undo, redo, remove } = tracer;
  useKeys({ next, previous, undo, redo, remove });
  const show = route.params?.show;
  useEffect(() => show && tracer.choose(show.landmark), [show, tracer]);

  const labels = useMemo(() => labelsOf(landmarks, current), [landmarks, current]);
  const glossaryButton = useMemo(
    () => (
      <IconButton
        label="Glossary"
        icon="book-outline"
        look="outlined"
        onPress={() => navigation.navigate("Glossary", { landmark: current })}
      />
    ),
    [navigation, current],
  );
  const canUndo = Boolean(nextUndo(history));
  const canRedo = Boolean(nextRedo(history));
  const placed = Boolean(landmarks[subject]);
  const tools = useMemo(
    () => (
      <EditTools
        tracer={tracer}
        canUndo={canUndo}
        canRedo={canRedo}
        canRemove={placed}
        quickTrace={quickTrace}
      />
    ),
    [canRedo, canUndo, placed, quickTrace, tracer],
  );
  const editing: Editing<LandmarkCode> = {
    points: landmarks,
    current,
    areNeighbours,
    parked: justPlaced,
    onPlace: tracer.place,
    onSelect: tracer.select,
    onIdle: tracer.release,
  };
  const checklist = <Checklist traced={traced} grid={beside} onChoose={tracer.choose} />;

  return (
    <FilmScreen
      header={
        <ScreenHeader
          title={traced.label}
          subtitle={progressText(summarise(traced))}
          action={glossaryButton}
        />
      }
      film={
        <FilmCanvas
          ref={attach}
          film={traced.film}
          labels={labels}
          editing={editing}
          notices={<FilmNotices traced={traced} subject={subject} quickTrace={quickTrace} />}
          tools={tools}
        />
      }
    >
      {!beside && checklist}
      <LandmarkGuide code={current} tracer={tracer} />
      {beside && roomy && checklist}
      {beside ? (
        <ScrollView style={styles.fill}>
          {!roomy && checklist}
          <LiveReadings traced={traced} />
        </ScrollView>
      ) : (
        <LiveLine traced={traced} code={subject} />
      )}
      <Toolbar canNudge={placed} onNudge={tracer.nudge} />
    </FilmScreen>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
