import { type FC, useMemo } from "react";
import { palette } from "../../../assets/colors";
import { nextRedo, nextUndo } from "../../../ceph/history";
import { type LandmarkCode, placedCodes, type Points } from "../../../ceph/landmarks";
import { areNeighbours } from "../../../ceph/shape/neighbours";
import { type Editing, FilmCanvas, type Label } from "../../../components/filmCanvas";
import { useAppSelector } from "../../../hook";
import type { Tracer } from "../useTracer";
import { useWork } from "../useWork";
import { EditTools } from "./editTools";
import { FilmNotices } from "./filmNotices";

function labelsOf(points: Points, current: LandmarkCode): Label[] {
  const others = placedCodes(points).filter((code) => code !== current);
  const labels = others.map((code): Label => ({ text: code, at: points[code]!, optional: true }));
  const at = points[current];
  return at ? [{ text: current, at, color: palette.orange }, ...labels] : labels;
}

export const TracedFilm: FC<{ tracer: Tracer }> = ({ tracer }) => {
  const { traced, justPlaced, subject } = useWork();
  const { film, landmarks, currentLandmark: current, history } = traced;
  const quickTrace = useAppSelector((state) => state.preferences.edited.quickTrace);

  const labels = useMemo(() => labelsOf(landmarks, current), [landmarks, current]);
  const canUndo = Boolean(nextUndo(history));
  const canRedo = Boolean(nextRedo(history));
  const canRemove = Boolean(landmarks[subject]);
  const tools = useMemo(
    () => (
      <EditTools
        tracer={tracer}
        canUndo={canUndo}
        canRedo={canRedo}
        canRemove={canRemove}
        quickTrace={quickTrace}
      />
    ),
    [canRedo, canUndo, canRemove, quickTrace, tracer],
  );
  const { attach, place, select, release } = tracer;
  const editing: Editing<LandmarkCode> = {
    points: landmarks,
    current,
    areNeighbours,
    parked: justPlaced,
    onPlace: place,
    onSelect: select,
    onIdle: release,
  };

  return (
    <FilmCanvas
      ref={attach}
      film={film}
      labels={labels}
      editing={editing}
      notices={<FilmNotices traced={traced} subject={subject} quickTrace={quickTrace} />}
      tools={tools}
    />
  );
};
