import { compare, type Compared } from "../../src/ceph/compare/comparison";
import { REGISTRATIONS } from "../../src/ceph/compare/superimpose";
import type { Points } from "../../src/ceph/landmarks";
import { MAIN_MEASUREMENTS } from "../../src/ceph/measure/catalogue";
import { readAll } from "../../src/ceph/measure/reading";
import type { ReferenceFilm, ReferenceTracing } from "../dataSet";
import type { Finding } from "../findings";
import { posed } from "../poses";

const tracingOf = (landmarks: Points, mmPerPx: number | null): Compared => ({
  landmarks,
  calibration: mmPerPx ? { mmPerPx } : null,
  sex: "unspecified",
  label: "",
  film: { sha256: "" },
});

function within(label: string, errors: number[], tolerance: number): Finding {
  const worst = errors.reduce((a, b) => Math.max(a, Math.abs(b)), 0);
  return {
    label,
    value: `${errors.length} compared, worst error ${worst.toPrecision(2)}`,
    met: errors.length > 0 && worst <= tolerance,
  };
}

export function checkReadings(tracings: ReferenceTracing[]): Finding[] {
  const ways = {
    "as traced": [false, 0],
    mirrored: [true, 0],
    rotated: [false, 1],
    "mirrored and rotated": [true, 1],
  } as const;
  return Object.entries(ways).map(([way, [mirrored, turn]]) => {
    const errors = tracings.flatMap(({ points, mmPerPx, expected }, index) =>
      readAll(
        MAIN_MEASUREMENTS,
        tracingOf(posed(points, { mirrored, radians: turn * index }), mmPerPx),
      ).map(
        (reading) =>
          (reading.status === "measured" ? reading.exact : NaN) - expected[reading.measurement.id]!,
      ),
    );
    return within(`Readings, ${way}`, errors, 0.001);
  });
}

export function checkDistances(films: ReferenceFilm[]): Finding {
  const errors = films.flatMap(({ points, juniorPoints, mmPerPx }) =>
    compare(
      tracingOf(juniorPoints, mmPerPx),
      tracingOf(points, mmPerPx),
      REGISTRATIONS[0],
    ).offsets.map(({ code, distance }) => {
      const [a, b] = [points[code], juniorPoints[code]];
      return distance - Math.hypot(a.x - b.x, a.y - b.y) * (mmPerPx ?? 1);
    }),
  );
  return within("Distances from junior to senior points", errors, 1e-9);
}
