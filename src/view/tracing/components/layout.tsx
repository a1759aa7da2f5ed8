import { useNavigation } from "@react-navigation/native";
import { memo, useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import useLatestCallback from "use-latest-callback";
import type { LandmarkCode } from "../../../ceph/landmarks";
import { FilmScreen } from "../../../components/filmScreen";
import { IconButton } from "../../../components/iconButton";
import { ScreenHeader } from "../../../components/screenHeader";
import { useIsDrawn } from "../../../hook/useIsDrawn";
import { useSideBySide } from "../../../hook/useSideBySide";
import type { Tracer } from "../useTracer";
import { Checklist } from "./checklist";
import { LandmarkGuide } from "./landmarkGuide";
import { LiveLine, LiveReadings } from "./liveReadings";
import { Toolbar } from "./toolbar";
import { TracedFilm } from "./tracedFilm";

/** Under this height, the checklist beside the film scrolls away with the readings. */
const ROOMY_HEIGHT = 640;

interface LayoutProps {
  tracer: Tracer;
  label: string;
  progress: string;
  current: LandmarkCode;
  canNudge: boolean;
}

export const Layout = memo<LayoutProps>(function Layout({
  tracer,
  label,
  progress,
  current,
  canNudge,
}) {
  const navigation = useNavigation();
  const beside = useSideBySide();
  const drawn = useIsDrawn();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;

  const lookUp = useLatestCallback(() => navigation.navigate("Glossary", { landmark: current }));
  const glossaryButton = useMemo(
    () => <IconButton label="Glossary" icon="book-outline" look="outlined" onPress={lookUp} />,
    [lookUp],
  );
  const checklist = <Checklist grid={beside} onChoose={tracer.choose} />;

  return (
    <FilmScreen
      header={<ScreenHeader title={label} subtitle={progress} action={glossaryButton} />}
      film={<TracedFilm tracer={tracer} />}
    >
      {!beside && checklist}
      <LandmarkGuide code={current} tracer={tracer} />
      {beside && roomy && checklist}
      {beside ? (
        <ScrollView style={styles.fill}>
          {!roomy && checklist}
          {drawn && <LiveReadings />}
        </ScrollView>
      ) : (
        <LiveLine />
      )}
      <Toolbar canNudge={canNudge} onNudge={tracer.nudge} />
    </FilmScreen>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
