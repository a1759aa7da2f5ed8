import { toByteArray } from "base64-js";
import { calibrate, type Calibration } from "../calibration";
import { type Case, type Film, FORMAT_VERSION, labelProblem, tidyLabel } from "../case";
import { damaged } from "../film/containers";
import { idFitsHash } from "../film/identity";
import { boxOf, contains, type Point } from "../geometry";
import { Refusal } from "../refusal";
import { type CaseFileJson, caseFileSchema, versioned } from "./schema";

function attempt<T>(work: () => T, cause: (error: Error) => string): T {
  try {
    return work();
  } catch (error) {
    throw new Refusal(cause(error as Error));
  }
}

function parse(bytes: Uint8Array): CaseFileJson {
  if (bytes.length === 0) throw new Refusal("The file is empty.");
  const text = attempt(
    () => new TextDecoder("utf-8", { fatal: true }).decode(bytes),
    () => "It is not a case file, which is text in UTF-8. To trace a film, start a new case.",
  );
  const json: unknown = attempt(
    () => JSON.parse(text),
    () => "It is not valid JSON. It may have been cut short or edited.",
  );

  const version = versioned.safeParse(json).data?.formatVersion;
  if (version === undefined)
    throw new Refusal("It is not a case file: it has no format version number.");
  if (version !== FORMAT_VERSION) {
    throw new Refusal(
      `It is in format version ${version}, and this Acetate reads version ${FORMAT_VERSION}.`,
    );
  }
  const { data, error } = caseFileSchema.safeParse(json);
  if (!data)
    throw new Refusal(`Its field “${error.issues[0]?.path.join(".")}” is missing or not valid.`);
  return data;
}

function decodeFilm(wrapped: string): Uint8Array {
  const base64 = wrapped.replace(/\s+/g, "");
  if (base64.length % 4 !== 0 || /[^A-Za-z0-9+/=]/.test(base64)) throw damaged();
  return toByteArray(base64);
}

function onFilm(name: string, x: number, y: number, film: Film): Point {
  if (!contains(boxOf(film), { x, y })) throw new Refusal(`${name} lies outside the film.`);
  return { x, y };
}

function readLandmarks(json: CaseFileJson, film: Film): Case["landmarks"] {
  const landmarks: Case["landmarks"] = {};
  for (const { code, x, y, placedAt } of json.landmarks) {
    if (landmarks[code]) throw new Refusal(`Landmark ${code} appears twice.`);
    landmarks[code] = { ...onFilm(`Landmark ${code}`, x, y, film), placedAt };
  }
  return landmarks;
}

/** The scale is worked out afresh, so it can't be typed into a file either. */
function readCalibration({ calibration: marked }: CaseFileJson, film: Film): Calibration | null {
  if (!marked) return null;
  const p1 = onFilm("A calibration point", marked.p1x, marked.p1y, film);
  const p2 = onFilm("A calibration point", marked.p2x, marked.p2y, film);
  return attempt(
    () => calibrate(p1, p2, marked.knownMm, marked.createdAt),
    ({ message }) => `Its calibration can't be right. ${message}`,
  );
}

export interface ReadCaseFile {
  traced: Case;
  filmBytes: Uint8Array;
}

/** Reads a case file as a new case with the given id, whole or not at all. Throws a Refusal. */
export async function readCaseFile(
  bytes: Uint8Array,
  id: string,
  examine: (filmBytes: Uint8Array) => Promise<Film>,
): Promise<ReadCaseFile> {
  const json = parse(bytes);
  const label = tidyLabel(json.case.label);
  if (labelProblem(label)) throw new Refusal("Its label is empty or too long.");

  const filmBytes = decodeFilm(json.film.dataBase64);
  const film = await examine(filmBytes);
  if (!idFitsHash(json.case.filmId, film.sha256)) throw damaged();
  if (film.width !== json.film.width || film.height !== json.film.height) {
    throw new Refusal(
      `It gives the film's size as ${json.film.width} × ${json.film.height} px, but the film is ${film.width} × ${film.height} px.`,
    );
  }
  const { sex, createdAt, updatedAt, currentLandmark } = json.case;
  const landmarks = readLandmarks(json, film);
  const calibration = readCalibration(json, film);
  return {
    traced: {
      id,
      label,
      sex,
      createdAt,
      updatedAt,
      currentLandmark,
      film,
      landmarks,
      calibration,
      dismissedChecks: {},
    },
    filmBytes,
  };
}
