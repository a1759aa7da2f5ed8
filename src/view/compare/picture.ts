import { palette } from "../../assets/colors";
import type { Comparison } from "../../ceph/compare/comparison";
import { markerShapes } from "../../ceph/figure";
import type { Box } from "../../ceph/geometry";
import { lineShapes } from "../../ceph/measure/drawing";
import { frameOfTracings, outlineOf } from "../../ceph/outline";
import type { Label, Layer } from "../../components/filmCanvas";

export const INKS = { mine: palette.green, theirs: palette.orange };

/** On one film, each pair of points joined; on two, each tracing's planes and tooth axes. */
export function pictureOf({ mine: { landmarks }, overlay, offsets, sameFilm }: Comparison): {
  layers: Layer[];
  labels: Label[];
  frame: Box | undefined;
} {
  const joins = offsets.map(({ code }) => ({ from: landmarks[code]!, to: overlay[code]! }));
  const lines: Layer[] = sameFilm
    ? [{ look: "line", color: palette.text, shapes: lineShapes(joins) }]
    : [
        { look: "line", color: INKS.mine, shapes: lineShapes(outlineOf(landmarks)) },
        { look: "dashed", color: INKS.theirs, shapes: lineShapes(outlineOf(overlay)) },
      ];

  return {
    layers: [
      ...lines,
      { look: "dots", color: INKS.theirs, shapes: markerShapes(overlay, "square", 2.75) },
      { look: "dots", color: INKS.mine, shapes: markerShapes(landmarks, "circle", 3) },
    ],
    labels: Object.entries(landmarks).map(([text, at]) => ({ text, at, optional: true })),
    frame: frameOfTracings(landmarks, overlay),
  };
}
