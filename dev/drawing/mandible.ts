import { heading, line, loop, offset, oval } from "./curve";
import { LANDMARKS } from "./landmarks";
import { cortex, layers, plate, ribbon, wash, within } from "./paint";
import { mottle, strands, trabeculae } from "./texture";

const { Ar, Co, Go, Me, Gn, Pog, B, D } = LANDMARKS;

const CHIN = line`66.6,77.6 65,81.6 ${heading(B, 90)} 64.8,90.6 65.8,94.6 ${heading(Pog, 91.5)}
  ${Gn} ${heading(Me, 180)}`;
const LINGUAL_PLATE = line`${heading(Me, 180)} 55.2,103.1 52.6,98.6 52.3,93 54,87 57.3,81 60.7,75.6`;
const SYMPHYSIS = [...CHIN, ...LINGUAL_PLATE];

const LOWER_BORDER = line`${heading(Me, 180)} 53,103.4 42,98.8 28,91.4 16,85.2 6,81.3`;
const BACK_BORDER = line`6,81.3 -2.7,77.8 ${heading(Go, -128)} -9.8,69 -11,60 -12.6,49 -14.9,38 ${Ar}`;
const CONDYLE = line`${Ar} -17.2,26 -16.5,22.3 ${heading(Co, -34)} -10.9,19.1 -7.8,20.8 -6.6,24.5 -6,28.4 -5.5,30`;
const NOTCH_AND_CORONOID = line`-5.5,30 -4.9,31.6 -1.6,36.2 5,38.8 12.5,37 19,33 24,29.4 25.8,31 25.2,37
  23.4,46 21.4,55 21.2,62 23,68`;
const ALVEOLAR_CREST = line`23,68 34,69 45,71 57,73.4 62,75 66.6,77.6`;

const MANDIBLE = [
  CHIN,
  LOWER_BORDER,
  BACK_BORDER,
  CONDYLE,
  NOTCH_AND_CORONOID,
  ALVEOLAR_CREST,
].flat();

/** Bone thins toward the crest, so its shadow fades out between the necks of the teeth. */
const BELOW_THE_CREST = loop`-25,10! 34,10! 24,52 25,66 34,71.6 45,73.6 57,76 72,81! 72,112! -25,112!`;

const CANAL = line`3,48 5.5,60 12,73 23,83 36,89.4 47,91`;
const OBLIQUE_RIDGE = line`21,50 19.6,60 22,70 30,78 40,84`;

export const mandible = (): string =>
  layers(
    within(
      BELOW_THE_CREST,
      1.3,
      wash(MANDIBLE, 0.09),
      wash(MANDIBLE, 0.06, 1),
      mottle(MANDIBLE, 11, 0.09, 0.4),
      trabeculae(MANDIBLE, 0.045),
      wash(SYMPHYSIS, 0.07),
    ),
    within(
      MANDIBLE,
      0.12,
      trabeculae(loop`12,66 40,74 66,81 62,104 30,92 8,80`, 0.12, 3),
      wash(ribbon(line`62,104 53,102 42,97.3 28,90 16,83.8 0,77.8`, 3.8), 0.3, 0.55),
      strands(LOWER_BORDER, 12, 5, 0.1),
      wash(CONDYLE, 0.1, 1.5),
    ),
    cortex(MANDIBLE, 0.7, 0.27, [...LOWER_BORDER, ...BACK_BORDER, ...CONDYLE]),
    cortex(MANDIBLE, 0.6, 0.09, NOTCH_AND_CORONOID),
    jointSpace(),
    wash(ribbon(CANAL, 2.8), -0.14, 0.5),
    ...[-1.5, 1.5].map((side) =>
      plate(
        offset(CANAL, () => side),
        0.5,
        0.11,
      ),
    ),
    wash(oval(48.4, 90.6, 1.5, 1.2), -0.22, 0.45),
    plate(OBLIQUE_RIDGE, 1.6, 0.13),
    symphysis(),
  );

function jointSpace(): string {
  const overTheHead = CONDYLE.filter((point) => point.y < Co.y + 5);
  return wash(
    ribbon(
      offset(overTheHead, () => -0.95),
      1.6,
    ),
    -0.28,
    0.4,
  );
}

function symphysis(): string {
  const belowTheRoots = SYMPHYSIS.filter((point) => point.y > B.y + 3);
  return layers(
    wash(oval(D.x, D.y, 4, 5), -0.16, 1.4),
    trabeculae(SYMPHYSIS, 0.1),
    cortex(SYMPHYSIS, 0.65, 0.36),
    within(SYMPHYSIS, 0.12, wash(ribbon(belowTheRoots, 4.4), 0.28, 0.5)),
  );
}
