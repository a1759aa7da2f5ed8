import { fromByteArray } from "base64-js";
import type { Film } from "../case";
import { figurePath, markerShapes } from "../figure";
import { inspectFilm } from "../film/inspect";
import { turnedSize, UPRIGHT } from "../film/orientation";
import { layOutLabels } from "../labelLayout";
import { placedCodes, type Points } from "../landmarks";
import { lineShapes } from "../measure/drawing";
import { outlineOf } from "../outline";
import { toScreen, type ViewTransform } from "../viewport";
import { html, type Markup } from "./markup";

/** The figure's width in its own units, which sets the size of markers and labels. */
const WIDTH = 480;

function filmImage(film: Film, bytes: Uint8Array, scale: number): Markup {
  const { width, height } = turnedSize(film, film.orientation);
  const { degrees, flip } = UPRIGHT[film.orientation];
  // Base64 needs no escaping. The film's metadata, which can name a patient, is left behind.
  const data: Markup = { html: fromByteArray(inspectFilm(bytes).bare) };
  const transform = `scale(${scale}) translate(${film.width / 2} ${film.height / 2}) scale(${flip} 1) rotate(${degrees})`;
  return html`<image
    x="${-width / 2}"
    y="${-height / 2}"
    width="${width}"
    height="${height}"
    transform="${transform}"
    href="data:${film.mime};base64,${data}"
  />`;
}

/** White on a black edge, which reads on any part of a film and in greyscale. */
function tracing(points: Points, view: ViewTransform, other: boolean): Markup {
  const lines = figurePath(lineShapes(outlineOf(points)), view);
  const markers = figurePath(markerShapes(points, other ? "square" : "circle", 2.4), view);
  return html`<path
      d="${lines}"
      fill="none"
      stroke="#000"
      stroke-width="2.2"
      stroke-opacity="0.7"
    />
    <path d="${lines}" fill="none" stroke="#fff" stroke-dasharray="${other ? "4 3" : "none"}" />
    <path d="${markers}" fill="${other ? "#000" : "#fff"}" stroke="${other ? "#fff" : "#000"}" />`;
}

/** The film with its tracing, and with another's dashed beneath it. */
export function filmFigure(
  film: Film,
  bytes: Uint8Array | null,
  points: Points,
  other: Points = {},
): Markup {
  const view = { scale: WIDTH / film.width, x: 0, y: 0 };
  const size = { width: WIDTH, height: film.height * view.scale };
  const codes = placedCodes(points);
  const requests = codes.map((code) => ({
    at: toScreen(points[code]!, view),
    width: code.length * 7,
    height: 9,
    elbowRoom: 0,
  }));
  const labels = layOutLabels(requests, [], size).map(
    (box, index) =>
      box && html`<text x="${box.x + box.width / 2}" y="${box.y + 8}">${codes[index]}</text>`,
  );
  return html`<svg
      viewBox="0 0 ${size.width} ${size.height}"
      role="img"
      aria-label="The film with its tracing"
    >
      <rect width="${size.width}" height="${size.height}" fill="${bytes ? "#000" : "#888"}" />
      ${bytes && filmImage(film, bytes, view.scale)} ${tracing(other, view, true)}
      ${tracing(points, view, false)}
      <g
        font-size="10"
        font-weight="600"
        text-anchor="middle"
        fill="#fff"
        stroke="#000"
        stroke-width="2"
        stroke-linejoin="round"
        paint-order="stroke"
      >
        ${labels}
      </g>
    </svg>
    ${!bytes && html`<p class="gap">The film is missing from this device.</p>`}`;
}
