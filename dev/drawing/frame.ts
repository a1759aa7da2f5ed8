import { pinToFilm, times, vector, type Box, type Point, type Size } from "../../src/ceph/geometry";

const PX_PER_MM = 9;

export const FILM: Size = { width: 1600, height: 2000 };

/** What the film shows, in millimetres from sella. */
export const VIEW: Box = {
  x: -65,
  y: -88,
  width: FILM.width / PX_PER_MM,
  height: FILM.height / PX_PER_MM,
};

/** SVG attributes for a region that covers the film, with a margin for blurs to draw on. */
export const EVERYWHERE = `x="${VIEW.x - 12}" y="${VIEW.y - 12}" width="${VIEW.width + 24}" height="${VIEW.height + 24}"`;

export const toPixels = (point: Point): Point =>
  pinToFilm(times(vector(VIEW, point), PX_PER_MM), FILM);
