import type { Points } from "../landmarks";
import type { Tracing } from "../measure/reading";
import { fullName, plainText, valueText } from "../measure/wording";
import { causeText, type Difference, differencesBetween, differenceText } from "./differences";
import { type Offset, offsetsBetween, offsetSummary } from "./offsets";
import { lacking, type Registration, superimpose } from "./superimpose";

/** One side of a comparison. A `Case` is one. */
export interface Compared extends Tracing {
  label: string;
  film: { sha256: string };
}

/** Every offset and difference says where `mine` stands from `theirs`. */
export interface Comparison {
  mine: Compared;
  theirs: Compared;
  sameFilm: boolean;
  /** Their points on my film: none, where they can't be brought to its scale. */
  overlay: Points;
  summary: string;
  offsets: Offset[];
  differences: Difference[];
}

export function compare(mine: Compared, theirs: Compared, registration: Registration): Comparison {
  const sameFilm = mine.film.sha256 === theirs.film.sha256;
  const common = {
    mine,
    theirs,
    sameFilm,
    differences: differencesBetween(mine, theirs, sameFilm),
  };
  if (sameFilm) {
    const offsets = offsetsBetween(
      mine.landmarks,
      theirs.landmarks,
      (mine.calibration ?? theirs.calibration)?.mmPerPx,
    );
    return { ...common, overlay: theirs.landmarks, offsets, summary: offsetSummary(offsets) };
  }

  const needs = (who: string, tracing: Tracing): string[] => {
    const lacks = lacking(tracing, registration);
    return lacks.length > 0 ? [`${who} needs ${lacks.join(", ")}`] : [];
  };
  const missing = [...needs("this case", mine), ...needs("the other case", theirs)];
  if (missing.length > 0) {
    return {
      ...common,
      overlay: {},
      offsets: [],
      summary: `To be superimposed, ${missing.join(", and ")}.`,
    };
  }
  const overlay = superimpose(theirs, mine, registration);
  const offsets = offsetsBetween(mine.landmarks, overlay, mine.calibration?.mmPerPx);
  return { ...common, overlay, offsets, summary: `Superimposed on ${registration.title}.` };
}

export const READING_DIRECTION = "Figures say where this case stands from the other.";

function differenceLine(each: Difference): string {
  const values = `${fullName(each.measurement)}: ${valueText(each.mine)}; other ${valueText(each.theirs)}`;
  const details = [differenceText(each), causeText(each)].filter(Boolean).join(", ");
  return details ? `${values} (difference ${details})` : values;
}

export const comparisonText = ({
  mine,
  theirs,
  summary,
  offsets,
  differences,
}: Comparison): string =>
  [
    `This case: ${mine.label}\nOther: ${theirs.label}\n${summary} ${READING_DIRECTION}`,
    plainText(offsets.map(({ code, text }) => `${code}: ${text}`)),
    plainText(differences.map(differenceLine)),
  ]
    .filter(Boolean)
    .join("\n\n");
