import * as z from "zod/mini";
import { FORMAT_VERSION, SEXES } from "../case";
import { LANDMARK_CODES } from "../landmarks";

const date = z.pipe(
  z.string().check(
    z.overwrite((text) => text.replace(" ", "T")),
    z.iso.datetime({ offset: true }),
  ),
  z.transform((text) => new Date(text).toISOString()),
);
const code = z.enum(LANDMARK_CODES);

export const versioned = z.object({ formatVersion: z.number() });

export const caseFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  case: z.object({
    id: z.string(),
    label: z.string(),
    sex: z.enum(SEXES),
    createdAt: date,
    updatedAt: date,
    filmId: z.string(),
    currentLandmark: code,
    formatVersion: z.literal(FORMAT_VERSION),
  }),
  // The length is checked first, so that an absurd list is refused without being gone through.
  landmarks: z.pipe(
    z.custom<unknown[]>((list) => Array.isArray(list) && list.length <= 2 * LANDMARK_CODES.length),
    z.array(z.object({ caseId: z.string(), code, x: z.number(), y: z.number(), placedAt: date })),
  ),
  calibration: z.nullable(
    z.object({
      caseId: z.string(),
      p1x: z.number(),
      p1y: z.number(),
      p2x: z.number(),
      p2y: z.number(),
      knownMm: z.number(),
      mmPerPx: z.number(),
      createdAt: date,
    }),
  ),
  film: z.object({
    mime: z.enum(["image/jpeg", "image/png"]),
    width: z.int(),
    height: z.int(),
    dataBase64: z.string(),
  }),
});

export type CaseFileJson = z.output<typeof caseFileSchema>;
