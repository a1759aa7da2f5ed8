import { boundingBox, distance, type Point } from "../../src/ceph/geometry";
import { offset, oval, pathData, type Curve } from "./curve";
import { blurred, ink, layers, newId, plate, ribbon, wash, within } from "./paint";
import { between, waver } from "./random";

function noise(shape: Curve, feather: number, tone: number, primitives: string): string {
  const id = newId();
  const { x, y, width, height } = boundingBox(shape);
  const margin = feather * 3;
  const level = tone > 0 ? 1 : 0;
  return within(
    shape,
    feather,
    `<filter id="${id}">${primitives}
      <feColorMatrix values="0 0 0 0 ${level} 0 0 0 0 ${level} 0 0 0 0 ${level} 0 0 0 ${Math.abs(tone)} 0"/>
    </filter>
    <rect x="${x - margin}" y="${y - margin}" width="${width + 2 * margin}" height="${height + 2 * margin}" filter="url(#${id})"/>`,
  );
}

const seed = () => Math.round(between(1, 999));

/** The fine mesh of spongy bone. */
export const trabeculae = (shape: Curve, tone: number, feather = 0.4): string =>
  noise(
    shape,
    feather,
    tone,
    `<feTurbulence type="fractalNoise" baseFrequency="${between(0.55, 0.75)}" numOctaves="2" seed="${seed()}"/>
    <feComponentTransfer><feFuncA type="table" tableValues="0 0 0 0 0.1 0.6 1 0.6 0.2 0 0"/></feComponentTransfer>`,
  );

/** The clouding of bone whose thickness varies, in patches about `size` across. */
export const mottle = (shape: Curve, size: number, tone: number, feather = 2): string =>
  noise(
    shape,
    feather,
    tone,
    `<feTurbulence type="fractalNoise" baseFrequency="${1 / size}" numOctaves="4" seed="${seed()}"/>
    <feComponentTransfer><feFuncA type="linear" slope="2.2" intercept="-0.7"/></feComponentTransfer>`,
  );

/** Frays edges. It shifts them too, so it is not for an outline that carries a landmark. */
export function roughened(amount: number, ...marks: string[]): string {
  const id = newId();
  return `<filter id="${id}" x="-50%" y="-50%" width="200%" height="200%">
      <feTurbulence type="fractalNoise" baseFrequency="0.26" numOctaves="2" seed="${seed()}"/>
      <feDisplacementMap in="SourceGraphic" scale="${amount}" xChannelSelector="R" yChannelSelector="G"/>
      <feGaussianBlur stdDeviation="0.12"/>
    </filter><g filter="url(#${id})">${layers(...marks)}</g>`;
}

/** Faint ridges that wander beside a curve, as the folds of a thin bone do. */
export function strands(curve: Curve, count: number, spread: number, tone: number): string {
  const strand = () => {
    const start = between(0, 0.6);
    const part = curve.slice(start * curve.length, (start + between(0.3, 0.6)) * curve.length);
    const [from, to] = [between(-spread, spread), between(-spread, spread)];
    const wander = waver(18);
    const course = offset(
      part,
      (share, mm) => from + (to - from) * share * 0.6 + 0.55 * wander(mm),
    );
    const width = between(0.3, 1);
    return wash(ribbon(course, width), tone * between(0.4, 1), 0.1 + width * 0.25);
  };
  return layers(...Array.from({ length: count }, strand));
}

/** An air space in a thin, folded wall of bone. */
export const sinus = (shape: Curve, tone: number, wallTone: number): string =>
  roughened(
    1.5,
    wash(shape, tone, 1.2),
    plate(shape, 0.55, wallTone),
    strands(shape, 6, 1.5, wallTone * 0.5),
  );

/** A honeycomb of thin-walled air cells, each up to `radius` in size. */
export function airCells(shape: Curve, radius: number, tone: number): string {
  const { x, y, width, height } = boundingBox(shape);
  const cells: (Point & { size: number })[] = [];
  for (let tries = 0; tries < (4 * width * height) / radius ** 2; tries++) {
    const size = radius * between(0.35, 1);
    const cell = { x: between(x, x + width), y: between(y, y + height), size };
    if (cells.every((other) => distance(cell, other) > 0.9 * (size + other.size))) cells.push(cell);
  }
  const marks = cells.map(
    (cell) =>
      `<path d="${pathData(oval(cell.x, cell.y, cell.size, cell.size * between(0.9, 1.4)))}"
        fill="${ink(-tone * between(0.1, 1))}" stroke="${ink(tone * between(0.2, 1))}" stroke-width="${between(0.3, 0.6)}"/>`,
  );
  return within(shape, 2.6, roughened(4, blurred(0.27, layers(...marks))));
}
