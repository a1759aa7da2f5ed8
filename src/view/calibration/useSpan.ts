import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import type { Case } from "../../ceph/case";
import { nudged, type Point } from "../../ceph/geometry";
import type { Editing } from "../../components/filmCanvas";

export const ENDS = ["1", "2"] as const;
export type End = (typeof ENDS)[number];

interface Span {
  editing: Editing<End>;
  /** The end that the arrows move. */
  subject: End;
  nudge(step: Point): void;
}

/** The two ends of a reference while they are being marked. Nothing is stored until it is saved. */
export function useSpan({ calibration, film }: Case): Span {
  const [points, setPoints] = useState<Partial<Record<End, Point>>>(
    calibration ? { 1: calibration.p1, 2: calibration.p2 } : {},
  );
  const [current, setCurrent] = useState<End>("1");
  const [subject, setSubject] = useState<End>("1");
  const [begun, setBegun] = useState(false);
  const [inLoupe, setInLoupe] = useState(false);

  const nudge = useLatestCallback((step: Point) => {
    setInLoupe(true);
    setPoints((before) => {
      const moved = before[subject] && nudged(before[subject], step, film);
      return moved ? { ...before, [subject]: moved } : before;
    });
  });

  function select(end: End): void {
    setCurrent(end);
    setSubject(end);
    setInLoupe(false);
  }

  function place(end: End, at: Point): void {
    setPoints({ ...points, [end]: at });
    select(end);
    // After the first mark, the next touch marks the other end, while the arrows stay with this one.
    if (!begun) setCurrent(end === "1" ? "2" : "1");
    setBegun(true);
  }

  const parked = inLoupe ? subject : null;
  return {
    subject,
    nudge,
    editing: {
      points,
      current,
      parked,
      areNeighbours: () => true,
      onPlace: place,
      onSelect: select,
      onIdle: () => setInLoupe(false),
    },
  };
}
