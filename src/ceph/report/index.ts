import { scaleWarning } from "../calibration";
import type { Case } from "../case";
import { type Comparison, READING_DIRECTION } from "../compare/comparison";
import { dayText } from "../dates";
import { distance } from "../geometry";
import { LANDMARK_CODES } from "../landmarks";
import { type Analysis, MAIN_ANALYSES, MORE_ANALYSES } from "../measure/catalogue";
import { normSource, OUTSIDE_RANGE } from "../measure/wording";
import { landmarksToCheck } from "../placementChecks";
import { tracingFigure, wholeFilm } from "./filmFigure";
import { html, type Markup } from "./markup";
import { REPORT_STYLES } from "./styles";
import { analysisTable, differenceTable, offsetTable } from "./tables";

/** Each adds a page after the case's own. */
export interface ReportExtras {
  moreAnalyses?: boolean;
  comparison?: Comparison;
}

function tracedOn({ landmarks }: Case): string {
  const last = Object.values(landmarks)
    .map((point) => point.placedAt)
    .sort()
    .at(-1);
  return last ? `Traced on ${dayText(last)}` : "Not traced yet";
}

const sheet = (traced: Case, title: string, body: Markup): Markup =>
  html`<section>
    <header>
      <h1><bdi>${traced.label}</bdi></h1>
      <p class="quiet">${title} · Sex: ${traced.sex} · ${tracedOn(traced)}</p>
    </header>
    ${body}
  </section>`;

/** Analyses in two columns, the second beginning at `split`, and then their sources. */
const tables = (analyses: Analysis[], split: number, traced: Case): Markup =>
  html`<div class="columns">
      ${[analyses.slice(0, split), analyses.slice(split)].map((column) => html`<div>${column.map((analysis) => analysisTable(analysis, traced))}</div>`)}
    </div>
    <footer>
      <p>
        ◆ marks a value ${OUTSIDE_RANGE}. Deviation is the value less the norm. Measured with
        Acetate.
      </p>
      ${analyses.map((analysis) => html`<p><b>${analysis.name}.</b> ${analysis.scope} ${normSource(analysis)}</p>`)}
    </footer>`;

function calibrationText({ calibration }: Case): string {
  if (!calibration) return "Not calibrated, so there are no millimetre readings.";
  const { p1, p2, knownMm, mmPerPx } = calibration;
  return `A reference of ${knownMm} mm, marked on the film over ${distance(p1, p2).toFixed(1)} px, gives ${mmPerPx.toFixed(4)} mm per pixel.`;
}

function casePage(traced: Case, filmBytes: Uint8Array | null): Markup {
  const { film, landmarks, calibration } = traced;
  const toCheck = landmarksToCheck(traced);
  const unplaced = LANDMARK_CODES.filter((code) => !landmarks[code]);
  return html`<div class="columns">
      <div class="figure">${tracingFigure(film, landmarks)}</div>
      <div class="facts">
        ${wholeFilm(film, filmBytes)}
        <h2>Film</h2>
        <p>
          ${film.width} × ${film.height} px.
          ${!filmBytes && "The film is missing from this device."}
        </p>
        <h2>Landmarks</h2>
        <p>
          ${LANDMARK_CODES.length - unplaced.length} of ${LANDMARK_CODES.length} placed.
          ${unplaced.length > 0 && `Not placed: ${unplaced.join(", ")}.`}
        </p>
        ${toCheck.length > 0 && html`<p><b>Check the placement of ${toCheck.join(", ")}.</b></p>`}
        <h2>Calibration</h2>
        <p>${calibrationText(traced)} <b>${scaleWarning(landmarks, calibration)}</b></p>
      </div>
    </div>
    ${tables(MAIN_ANALYSES, 1, traced)}`;
}

const comparisonPage = (traced: Case, comparison: Comparison): Markup =>
  html`<div class="columns">
    <div>
      ${tracingFigure(traced.film, traced.landmarks, comparison.overlay)}
      ${comparison.offsets.length > 0 && offsetTable(comparison.offsets)}
    </div>
    <div>
      <p>
        <b>Compared with <bdi>${comparison.theirs.label}</bdi></b>
      </p>
      <p>
        ${comparison.summary} ${READING_DIRECTION} This case has solid lines and round points; the
        other has dashed lines and square points.
        ${comparison.sameFilm && "“From” names what explains most of a difference."}
      </p>
      ${differenceTable(comparison)}
    </div>
  </div>`;

/** A page that needs nothing from outside itself. `filmBytes` is null if the film is missing. */
export const reportHtml = (
  traced: Case,
  filmBytes: Uint8Array | null,
  { moreAnalyses, comparison }: ReportExtras = {},
): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${traced.label}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${sheet(traced, "Cephalometric tracing", casePage(traced, filmBytes))}
        ${moreAnalyses && sheet(traced, "More analyses", tables(MORE_ANALYSES, 2, traced))}
        ${comparison && sheet(traced, "Comparison", comparisonPage(traced, comparison))}
      </body>
    </html>`.html;
