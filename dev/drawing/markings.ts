import { ink, layers } from "./paint";

const LENGTH_MM = 50;
const ZERO = { x: 98, y: -79 };

/** The ends of the scale, where its first and last ticks meet the ruler's edge. */
export const RULER = { p1: ZERO, p2: { x: ZERO.x, y: ZERO.y + LENGTH_MM }, knownMm: LENGTH_MM };

function tick(mm: number): string {
  const y = ZERO.y + mm;
  const numbered = mm % 10 === 0;
  const length = numbered ? 4.6 : mm % 5 === 0 ? 3.4 : 2.2;
  return layers(
    `<path d="M${ZERO.x} ${y}h${length}" stroke="${ink(0.92)}" stroke-width="${numbered ? 0.44 : 0.28}"/>`,
    numbered ? `<text x="${ZERO.x + 5.6}" y="${y + 1.1}" font-size="3">${mm}</text>` : "",
  );
}

export const markings = (): string =>
  `<g font-family="Inter" fill="${ink(0.88)}" text-rendering="geometricPrecision">
    <rect x="${ZERO.x}" y="${ZERO.y - 4}" width="11" height="${LENGTH_MM + 12}" rx="1" fill="${ink(0.2)}"/>
    ${layers(...Array.from({ length: LENGTH_MM + 1 }, (_, mm) => tick(mm)))}
    <text x="${ZERO.x + 5.5}" y="${RULER.p2.y + 5.8}" font-size="3" text-anchor="middle">mm</text>
    <g text-anchor="end" letter-spacing="0.25" fill="${ink(0.72)}">
      <text x="109" y="124" font-size="4">PRACTICE FILM</text>
      <text x="109" y="129" font-size="2.8">A DRAWING, NOT A RADIOGRAPH</text>
    </g>
  </g>`;
