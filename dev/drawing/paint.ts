import { offset, pathData, type Curve } from "./curve";
import { EVERYWHERE } from "./frame";
import { waver } from "./random";

// Every mark is translucent, because a radiograph shows all that overlaps. A tone above zero is
// dense and pale, and one below zero is air. Lengths are in millimetres.

let lastId = 0;
export const newId = (): string => `id${++lastId}`;

export const ink = (tone: number): string =>
  tone > 0 ? `rgba(255,255,255,${tone})` : `rgba(0,0,0,${-tone})`;

export const layers = (...marks: string[]): string => marks.join("");

export const blurred = (blur: number, marks: string): string =>
  `<g style="filter:blur(${blur}px)">${marks}</g>`;

export const wash = (shape: Curve, tone: number, blur = 0.15): string =>
  blurred(blur, `<path d="${pathData(shape)}" fill="${ink(tone)}"/>`);

export const stroke = (curve: Curve, width: number, tone: number, blur = 0.12): string =>
  blurred(
    blur,
    `<path d="${pathData(curve)}" fill="none" stroke="${ink(tone)}" stroke-width="${width}" stroke-linejoin="round" stroke-linecap="round"/>`,
  );

/** Keeps marks inside a shape, fading them over `feather` at its edge. */
export function within(shape: Curve, feather: number, ...marks: string[]): string {
  const id = newId();
  return `<mask id="${id}" maskUnits="userSpaceOnUse" ${EVERYWHERE}>${wash(shape, 1, feather)}</mask>
    <g mask="url(#${id})">${layers(...marks)}</g>`;
}

/** A band of uneven width that tapers to nothing at both ends. */
export function ribbon(curve: Curve, width: number): Curve {
  const side = (sign: number) => {
    const swell = waver(11);
    return offset(curve, (share, mm) => {
      const taper = Math.abs(Math.sin(Math.PI * share)) ** 0.6;
      return sign * (width / 2) * taper * (1 + 0.45 * swell(mm));
    });
  };
  return [...side(1), ...[...side(-1)].reverse()];
}

/** A sheet of bone seen edge on: a thin line, in the glow of the part that curves away. */
export const plate = (curve: Curve, width: number, tone: number): string =>
  layers(
    wash(ribbon(curve, width * 3.2), tone * 0.3, width * 0.9),
    wash(ribbon(curve, width), tone * 0.8, 0.1 + width * 0.14),
  );

/** The pale rim of a bone, sharp outside and fading inward. `edge` may be part of the outline. */
export const cortex = (shape: Curve, depth: number, tone: number, edge = shape): string =>
  within(
    shape,
    0.12,
    stroke(edge, depth * 4.5, tone * 0.35, depth * 1.2),
    stroke(edge, depth * 2, tone, depth * 0.4),
  );
