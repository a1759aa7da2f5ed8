import { toByteArray } from "base64-js";
import facts from "../assets/practiceFilm/facts.json";
import { calibrate } from "./calibration";
import type { Compared } from "./compare/comparison";

export const PRACTICE_FILM = facts;

/** The points that the drawing was made from. */
export const PRACTICE_REFERENCE: Compared = {
  label: "Practice film's landmarks (a drawing)",
  sex: "unspecified",
  film: facts,
  landmarks: facts.points,
  calibration: calibrate(facts.ruler.p1, facts.ruler.p2, facts.ruler.knownMm, ""),
};

/** Bundled as text, since the browser version may fetch nothing and the hash must never vary. */
export async function loadPracticeFilm(): Promise<Uint8Array> {
  const image = await import("../assets/practiceFilm/image.json");
  return toByteArray(image.default.dataBase64);
}
