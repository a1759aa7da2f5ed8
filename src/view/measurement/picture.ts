import { palette } from "../../assets/colors";
import { markerShapes, type Shape } from "../../ceph/figure";
import { boundingBox, type Box, grown } from "../../ceph/geometry";
import type { Points } from "../../ceph/landmarks";
import { drawConstruction, lineShapes } from "../../ceph/measure/drawing";
import type { Reading } from "../../ceph/measure/reading";
import type { Sensitivity } from "../../ceph/measure/sensitivity";
import { valueText } from "../../ceph/measure/wording";
import type { Label, Layer } from "../../components/filmCanvas";

const ARROW_LENGTH = 30;

interface Picture {
  layers: Layer[];
  labels: Label[];
  frame: Box | undefined;
  usesParallel: boolean;
}

/** What the canvas shows for one reading: its own points and construction, and nothing else. */
export function pictureOf(reading: Reading, points: Points, slip: Sensitivity | null): Picture {
  const { measurement } = reading;
  const placed = measurement.uses.filter((code) => points[code]);
  const labels = placed.map((code): Label => ({ text: code, at: points[code]! }));
  const own = Object.fromEntries(placed.map((code) => [code, points[code]]));
  const dots: Layer = {
    look: "dots",
    color: palette.green,
    shapes: markerShapes(own, "circle", 3.5),
  };

  const drawing = drawConstruction(measurement, points);
  if (!drawing || !slip) return { layers: [dots], labels, frame: undefined, usesParallel: false };

  const [anchor, ...otherAnchors] = drawing.anchors;
  // Where a value is made of several parts, it belongs beside none of them.
  if (anchor && otherAnchors.length === 0 && reading.status === "measured") {
    labels.push({ text: valueText(reading), at: anchor, color: palette.orange, boxed: true });
  }
  const arrow: Shape = {
    kind: "arrow",
    at: points[slip.code]!,
    angle: slip.angle,
    length: ARROW_LENGTH,
  };
  const ends = drawing.guides.flatMap(({ from, to }) => [from, to]);
  return {
    labels,
    frame: grown(boundingBox([...labels.map(({ at }) => at), ...drawing.anchors, ...ends]), 1),
    usesParallel: drawing.usesParallel,
    layers: [
      { look: "wash", color: palette.orange, shapes: drawing.sectors },
      { look: "dashed", color: palette.textLink, shapes: lineShapes(drawing.guides) },
      {
        look: "line",
        color: palette.blue,
        shapes: [...lineShapes(drawing.lines), ...drawing.marks],
      },
      { look: "bold", color: palette.orange, shapes: drawing.measured },
      { look: "line", color: palette.text, shapes: [arrow] },
      dots,
    ],
  };
}
