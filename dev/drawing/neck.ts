import { line, loop, type Curve } from "./curve";
import { cortex, layers, ribbon, wash, within } from "./paint";
import { mottle, roughened, strands, trabeculae } from "./texture";

const ATLAS_FRONT_ARCH = loop`-18,43.4 -15.6,45.6 -15,50 -17,54 -19.6,52.6 -20.2,47`;
const ATLAS = loop`-19,46 -27,46.4 -35,44.6 -41,48 -49,49.6 -56,47.6 -60.4,50 -59.6,55.4 -54,56
  -47,53.6 -39,54 -31,56.4 -21,55`;
const AXIS = loop`-25,41.2 -21.8,44 -21.2,51 -20.2,59 -20.2,67 -19,75 -20.4,77.2 -27,74.4
  -33.6,74.4 -34.8,72 -33.8,65 -31.6,57 -30,50.6 -29,44`;
const AXIS_ARCH = loop`-30,59 -38,59.6 -45,62.4 -54,61.6 -62,64.6 -64,71 -60,74 -52,72 -47.6,73 -44.6,75.2 -38,71.2 -31,68`;

// One of the third to sixth vertebrae, about the middle of its body.
const BODY = loop`-7,-6.8 -1,-6 5.6,-5 7.2,-3.4 7,1.4 7.9,6.4 6.4,7.2 0,5.4 -6.6,6.4 -7.8,5.2 -7.2,0 -7.9,-5.4`;
const PILLAR = loop`-7.6,-12 -6,-8 -6.6,-2 -7.6,2.6 -12,6 -16.6,9.4 -18.2,7 -16.6,1 -16.8,-5 -12.4,-8.8`;
const SPINE = loop`-16,-2.6 -21,-4 -25,-0.4 -31,3.4 -32.4,7 -28.6,7.6 -22,7 -17,5`;
const TRANSVERSE_PROCESS = loop`-6,-7.4 -2,-6.6 1.4,-2.6 -0.6,1.6 -5,0.4`;

const HYOID = loop`21,99.6 24.4,100.6 26,105 24.4,109 22,107.4 21.2,103.6`;
const HYOID_HORN = line`-3,92 6,97 15,101 24,103.6`;

const bone = (shape: Curve, density: number): string =>
  roughened(
    0.9,
    wash(shape, 0.12 * density, 0.35),
    mottle(shape, 7, 0.15 * density, 0.5),
    trabeculae(shape, 0.08 * density),
    cortex(shape, 0.6, 0.12 * density ** 2),
    within(shape, 0.3, strands(shape, 7, 1.1, 0.22 * density ** 2)),
  );

const vertebra = (x: number, y: number, tilt: number): string =>
  `<g transform="translate(${x} ${y}) rotate(${tilt})">
    ${layers(bone(SPINE, 0.5), bone(PILLAR, 0.8), bone(BODY, 1), bone(TRANSVERSE_PROCESS, 0.3))}
  </g>`;

export const neck = (): string =>
  layers(
    bone(ATLAS, 0.6),
    bone(ATLAS_FRONT_ARCH, 0.9),
    bone(AXIS_ARCH, 0.65),
    bone(AXIS, 1),
    vertebra(-28.2, 84.6, 9),
    vertebra(-30.6, 101.6, 10),
    vertebra(-33.6, 118.4, 13),
    vertebra(-37.4, 135, 15),
    wash(ribbon(HYOID_HORN, 2.8), 0.1, 0.35),
    bone(HYOID, 1),
  );
