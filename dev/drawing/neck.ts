import { line, loop, type Curve } from "./curve";
import { cortex, layers, ribbon, wash } from "./paint";
import { mottle, trabeculae } from "./texture";

const ATLAS_FRONT_ARCH = loop`-18,43.4 -15.6,45.6 -15,50 -17,54 -19.6,52.6 -20.2,47`;
const ATLAS = loop`-19,46 -27,46.4 -35,44.6 -41,48 -49,49.6 -56,47.6 -60.4,50 -59.6,55.4 -54,56
  -47,53.6 -39,54 -31,56.4 -21,55`;
const AXIS = loop`-25,41.2 -21.8,44 -21.2,51 -20.2,59 -20.2,67 -19,75 -20.4,77.2 -27,74.4
  -33.6,74.4 -34.8,72 -33.8,65 -31.6,57 -30,50.6 -29,44`;
const AXIS_ARCH = loop`-30,59 -38,59.6 -45,62.4 -54,61.6 -62,64.6 -64,71 -60,74 -52,72 -46,73.4
  -43,76 -38,71 -31,68`;

// One of the third to sixth vertebrae, about the middle of its body.
const BODY = loop`-7,-6.8 -1,-6 5.6,-5 7.2,-3.4 7,1.4 7.9,6.4 6.4,7.2 0,5.4 -6.6,6.4 -7.8,5.2 -7.2,0 -7.9,-5.4`;
const PILLAR = loop`-15.6,-10.4 -11.6,-7.6 -7,-3 -7.6,3 -8.4,9.4 -10.6,10 -14,7 -18,4.8 -16.8,-2 -17.4,-8`;
const SPINE = loop`-17,-3.6 -22,-3.4 -27,0.4 -34,4 -35.4,7.4 -31,8 -24,6 -18,5`;
const TRANSVERSE_PROCESS = loop`-6,-7.4 -2,-6.6 1.4,-2.6 -0.6,1.6 -5,0.4`;

const HYOID = loop`21,99.6 24.4,100.6 26,105 24.4,109 22,107.4 21.2,103.6`;
const HYOID_HORN = line`-3,92 6,97 15,101 24,103.6`;

const bone = (shape: Curve, density: number): string =>
  layers(
    wash(shape, 0.12 * density, 0.25),
    mottle(shape, 7, 0.13 * density, 0.4),
    trabeculae(shape, 0.09 * density),
    cortex(shape, 0.6, 0.28 * density),
    mottle(shape, 9, -0.16 * density, 0.4),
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
