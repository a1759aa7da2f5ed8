import { distance, type Point } from "./geometry";
import type { Points } from "./landmarks";
import { Refusal } from "./refusal";

const MIN_SPAN_PX = 100;
const KNOWN_MM = { min: 5, max: 200 };
const MM_PER_PX = { min: 0.02, max: 0.5 };
const USUAL_SN_MM = { min: 50, max: 90 };
/** Keeps a figure that is exactly on a limit from failing it through binary rounding. */
const SLACK = 1e-9;

export interface Calibration {
  p1: Point;
  p2: Point;
  knownMm: number;
  mmPerPx: number;
  createdAt: string;
}

/** The only source of a scale. Throws a Refusal that names the limit that failed. */
export function calibrate(p1: Point, p2: Point, knownMm: number, createdAt: string): Calibration {
  const span = distance(p1, p2);
  if (span < MIN_SPAN_PX - SLACK) {
    throw new Refusal(
      `The two points are ${Math.floor(span + SLACK)} px apart and must be at least ${MIN_SPAN_PX} px apart. Mark a longer stretch of the ruler.`,
    );
  }
  if (!(knownMm >= KNOWN_MM.min && knownMm <= KNOWN_MM.max)) {
    throw new Refusal(
      `The known length must be between ${KNOWN_MM.min} and ${KNOWN_MM.max} mm. Enter the distance between the two points in millimetres.`,
    );
  }
  const mmPerPx = knownMm / span;
  if (mmPerPx < MM_PER_PX.min - SLACK || mmPerPx > MM_PER_PX.max + SLACK) {
    throw new Refusal(
      `That gives ${Number(mmPerPx.toPrecision(4))} mm per pixel, and a film's scale must be between ${MM_PER_PX.min} and ${MM_PER_PX.max}. Check the length and both points.`,
    );
  }
  return { p1, p2, knownMm, mmPerPx, createdAt };
}

/** Zero on Arabic-Indic, Persian, Devanagari, Bengali and full-width keypads. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function plainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Reads a typed length in millimetres, whole or not at all. Throws a Refusal. */
export function parseLength(typed: string): number {
  const text = [...typed]
    .map(plainDigit)
    .join("")
    .replace(/[,٫，．]/g, ".")
    .replace(/[\u200e\u200f\u061c]/g, "")
    .trim();
  if (text === "") throw new Refusal("Enter the length between the two points, in millimetres.");
  const match = /^(\d+\.?\d*|\.\d+)\s*(?:mm)?$/i.exec(text);
  if (!match) throw new Refusal("Enter the length as one number of millimetres, such as 45.5.");
  return Number(match[1]);
}

/** What to do next while marking a reference, and then how exact its span is. */
export function spanAdvice(p1: Point | undefined, p2: Point | undefined): string {
  if (!p1 && !p2) return "Zoom in on the ruler and mark a tick near one end.";
  if (!p1 || !p2)
    return "Now mark a tick near the other end. The longer the span, the more exact the scale.";
  const span = distance(p1, p2);
  const apart = `The points are ${span.toFixed(1)} px apart.`;
  if (span < MIN_SPAN_PX - SLACK) return `${apart} A reference needs at least ${MIN_SPAN_PX} px.`;
  return `${apart} A 1 px slip of either would change every length by ${(100 / span).toFixed(2)}%.`;
}

/** A warning when the scale gives S–N an unlikely length, or else null. */
export function scaleWarning({ S, N }: Points, calibration: Calibration | null): string | null {
  if (!S || !N || !calibration) return null;
  const mm = Math.round(distance(S, N) * calibration.mmPerPx * 10) / 10;
  if (mm >= USUAL_SN_MM.min && mm <= USUAL_SN_MM.max) return null;
  return `S–N measures ${mm.toFixed(1)} mm, outside the usual ${USUAL_SN_MM.min}–${USUAL_SN_MM.max} mm. Check the calibration, S and N.`;
}
