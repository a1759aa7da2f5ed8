import { fromByteArray } from "base64-js";
import { type Case, FORMAT_VERSION } from "../case";
import { placedCodes } from "../landmarks";
import type { CaseFileJson } from "./schema";

export function writeCaseFile(traced: Case, filmBytes: Uint8Array): string {
  const {
    id: caseId,
    label,
    sex,
    createdAt,
    updatedAt,
    currentLandmark,
    film,
    landmarks,
    calibration,
  } = traced;
  const json: CaseFileJson = {
    formatVersion: FORMAT_VERSION,
    case: {
      id: caseId,
      label,
      sex,
      createdAt,
      updatedAt,
      filmId: film.id,
      currentLandmark,
      formatVersion: FORMAT_VERSION,
    },
    landmarks: placedCodes(landmarks).map((code) => ({ caseId, code, ...landmarks[code]! })),
    calibration: calibration && {
      caseId,
      p1x: calibration.p1.x,
      p1y: calibration.p1.y,
      p2x: calibration.p2.x,
      p2y: calibration.p2.y,
      knownMm: calibration.knownMm,
      mmPerPx: calibration.mmPerPx,
      createdAt: calibration.createdAt,
    },
    film: {
      mime: film.mime,
      width: film.width,
      height: film.height,
      dataBase64: fromByteArray(filmBytes),
    },
  };
  return JSON.stringify(json);
}
