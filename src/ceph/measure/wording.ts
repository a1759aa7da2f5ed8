import { type AnalysisFacts, MAIN_MEASUREMENTS, type Measurement, type Unit } from "./catalogue";
import {
  deviation,
  type Gap,
  type Norm,
  readAll,
  type Reading,
  tenths,
  type Tracing,
} from "./reading";

export type ShownUnit = Unit | "px";

export const OUTSIDE_RANGE = "outside the reference range";

const SUFFIX: Record<ShownUnit, string> = { deg: "°", mm: " mm", percent: "%", px: " px" };

const withMinus = (text: string | number): string => String(text).replace("-", "−");
const figure = (value: number): string => withMinus(tenths(value).toFixed(1));

export const amount = (value: number, unit: ShownUnit): string => figure(value) + SUFFIX[unit];
export const signed = (value: number): string => (tenths(value) > 0 ? "+" : "") + figure(value);

/** Text that leaves the app has a keyboard's minus, so that a pasted figure is still a number. */
export const plainText = (lines: string[]): string => lines.join("\n").replaceAll("−", "-");

export const fullName = ({ analysis, name }: Measurement): string =>
  name.startsWith(analysis.name) ? name : `${analysis.name} ${name}`;

export const normSource = ({ source, spread }: AnalysisFacts): string =>
  `Norms from ${source}. The ± is ${spread}.`;

export function gapText(gap: Gap): string {
  switch (gap.status) {
    case "missing":
      return `Needs: ${gap.codes.join(", ")}`;
    case "coincident":
      return `Same spot: ${gap.names.join(" and ")}`;
    case "uncalibrated":
      return "Calibrate to see mm";
  }
}

/** The value with its unit, or the reason that there is none. */
export const valueText = (reading: Reading): string =>
  reading.status === "measured"
    ? amount(reading.value, reading.measurement.unit)
    : gapText(reading);

function normText({ sex, mean, sd }: Norm, { asRange }: Measurement, suffix: string): string {
  const range = asRange
    ? `${mean - sd} to ${mean + sd}${suffix}`
    : `${withMinus(mean)}${suffix} ± ${sd}`;
  return sex ? `${sex} ${range}` : range;
}

/** One for each norm that applies: "82° ± 2", "female 0 mm ± 1.8". */
export const normTexts = ({ norms, measurement }: Reading): string[] =>
  norms.map((norm) => normText(norm, measurement, SUFFIX[measurement.unit]));

/** One for each norm that applies, or none without a value. */
export const deviationTexts = (reading: Reading): string[] =>
  reading.status === "measured"
    ? reading.norms.map((norm) => signed(deviation(reading.value, norm)))
    : [];

/** "84.0° (norm 82 ± 2, deviation +2.0)". */
export function readingText(reading: Reading): string {
  const deviations = deviationTexts(reading);
  const norms = reading.norms.map((norm, index) => {
    const text = `norm ${normText(norm, reading.measurement, "")}`;
    return deviations[index] ? `${text}, deviation ${deviations[index]}` : text;
  });
  return `${valueText(reading)} (${norms.join("; ")})`;
}

/** Exactly 28 lines. */
export const sharedReadings = (tracing: Tracing): string =>
  plainText(
    readAll(MAIN_MEASUREMENTS, tracing).map(
      (reading) => `${fullName(reading.measurement)}: ${readingText(reading)}`,
    ),
  );
