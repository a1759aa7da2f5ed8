import { fromByteArray } from "base64-js";
import type { Film } from "../case";
import { figurePath, markerShapes } from "../figure";
import { inspectFilm } from "../film/inspect";
import { turnedSize, UPRIGHT } from "../film/orientation";
import { layOutLabels } from "../labelLayout";
import { placedCodes, type Points } from "../landmarks";
import { lineShapes } from "../measure/drawing";
import { frameOfTracings, outlineOf } from "../outline";
import { fitView, frameView, toScreen, type ViewTransform } from "../viewport";
import { html, type Markup } from "./markup";

/** The figure in its own units, which set the size of markers and labels. */
const FIGURE = { width: 540, height: 480 };
const MARGIN = 56;

/** The film as it is, which also defines the image that the tracing figures show a part of. */
export function wholeFilm(film: Film, bytes: Uint8Array | null): Markup | null {
  if (!bytes) return null;
  const { width, height } = turnedSize(film, film.orientation);
  const { degrees, flip } = UPRIGHT[film.orientation];
  // Base64 needs no escaping. The film's metadata, which can name a patient, is left behind.
  const data: Markup = { html: fromByteArray(inspectFilm(bytes).bare) };
  const transform = `translate(${film.width / 2} ${film.height / 2}) scale(${flip} 1) rotate(${degrees})`;
  return html`<svg
    viewBox="0 0 ${film.width} ${film.height}"
    preserveAspectRatio="xMinYMin"
    role="img"
    aria-label="The whole film"
  >
    <image
      id="film"
      x="${-width / 2}"
      y="${-height / 2}"
      width="${width}"
      height="${height}"
      transform="${transform}"
      href="data:${film.mime};base64,${data}"
    />
  </svg>`;
}

/** White on a black edge, which reads on any part of a film and in greyscale. */
function tracing(points: Points, view: ViewTransform, other: boolean): Markup {
  const lines = figurePath(lineShapes(outlineOf(points)), view);
  const markers = figurePath(markerShapes(points, other ? "square" : "circle", 2.4), view);
  return html`<path d="${lines}" fill="none" stroke="#000" stroke-width="2.6" />
    <path d="${lines}" fill="none" stroke="#fff" stroke-dasharray="${other ? "4 3" : "none"}" />
    <path d="${markers}" fill="${other ? "#000" : "#fff"}" stroke="${other ? "#fff" : "#000"}" />`;
}

/** The film with its tracing, and with another's dashed beneath it. */
export function tracingFigure(film: Film, points: Points, other: Points = {}): Markup {
  const stage = { film, viewport: FIGURE };
  const frame = frameOfTracings(points, other);
  const view = frame ? frameView(frame, MARGIN, stage) : fitView(stage);
  const codes = placedCodes(points);
  const requests = codes.map((code) => ({
    at: toScreen(points[code]!, view),
    width: code.length * 7,
    height: 9,
    elbowRoom: 0,
  }));
  const labels = layOutLabels(requests, [], FIGURE).map(
    (box, index) =>
      box && html`<text x="${box.x + box.width / 2}" y="${box.y + 8}">${codes[index]}</text>`,
  );
  return html`<svg
    viewBox="0 0 ${FIGURE.width} ${FIGURE.height}"
    role="img"
    aria-label="The film with its tracing"
  >
    <rect width="100%" height="100%" fill="#222" />
    <use href="#film" transform="translate(${view.x} ${view.y}) scale(${view.scale})" />
    ${tracing(other, view, true)} ${tracing(points, view, false)}
    <g
      font-size="10"
      font-weight="600"
      text-anchor="middle"
      fill="#fff"
      stroke="#000"
      stroke-width="2.4"
      stroke-linejoin="round"
      paint-order="stroke"
    >
      ${labels}
    </g>
  </svg>`;
}
