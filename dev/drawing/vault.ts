import { corner, line, loop } from "./curve";
import { LANDMARKS } from "./landmarks";
import { cortex, layers, plate, ribbon, stroke, wash, within } from "./paint";
import { airCells, mottle, roughened, sinus, strands, trabeculae } from "./texture";

const { N } = LANDMARKS;

const OUTER_TABLE = line`10,-100 42,-82 57,-66 66.5,-48 70.6,-33 72.3,-22 71.8,-15.2 70.3,-11.4 ${corner(N)}`;
const INNER_TABLE = line`50,-10.5 56.5,-15.5 60.8,-24 62.6,-34 60,-47 51.5,-63 37,-78 4,-97`;
const FRONTAL_BONE = [...OUTER_TABLE, ...line`${N} 63.5,-8.6 57,-8.5`, ...INNER_TABLE];

const FRONTAL_SINUS = loop`64,-12 61.6,-15 62.8,-21.5 64.4,-27 65.2,-31.5 67,-33 68.4,-29.5
  69.6,-25 69.8,-19.5 68,-14.2`;

const BRAINCASE = [
  ...OUTER_TABLE,
  ...line`${N} 50,-10 28,-6 8,-5 -6,-3 -14,16 -32,34 -56,42 -80,38! -80,-100`,
];

const OCCIPITAL_OUTER = line`-100,24 -80,38 -66,42 -55,42.2 -44,39.6 -32,35`;
const OCCIPITAL_INNER = line`-98,18 -80,31 -66,36.4 -55,38.4 -45,37 -36,32`;
const OCCIPITAL_BONE = [...OCCIPITAL_OUTER, ...[...OCCIPITAL_INNER].reverse()];

const VESSEL_GROOVES = [
  line`17,-9 13,-22 12,-36 6,-52 3,-70 -3,-86`,
  line`12.5,-30 3,-39 -8,-52 -22,-62 -30,-76`,
  line`-6,-12 -18,-20 -32,-25 -46,-37 -60,-42`,
  line`-30,-24 -35,-38 -45,-54`,
];

const CORONAL_SUTURE = line`23,-20 21,-38 17,-58 12,-76 8,-94`;

export const vault = (): string =>
  layers(
    wash(BRAINCASE, 0.15, 1.6),
    within(BRAINCASE, 0.3, stroke(OUTER_TABLE, 34, 0.13, 7), strands(INNER_TABLE, 14, 4.5, 0.08)),
    wash(loop`-80,-100 10,-105 10,-84 -35,-70 -58,-30 -80,-10`, 0.09, 12),
    wash(loop`-26,-16 -10,-38 16,-36 20,-16 0,-8`, -0.13, 8),
    mottle(BRAINCASE, 17, 0.06),
    trabeculae(BRAINCASE, 0.022, 2),
    roughened(2, ...VESSEL_GROOVES.map((groove) => wash(ribbon(groove, 1.2), -0.06, 0.45))),
    roughened(
      7,
      stroke(CORONAL_SUTURE, 3, 0.035, 1),
      wash(ribbon(CORONAL_SUTURE, 0.7), -0.11, 0.25),
    ),
    wash(FRONTAL_BONE, 0.05),
    within(BRAINCASE, 0.15, wash(FRONTAL_BONE, 0.1, 1.5)),
    trabeculae(FRONTAL_BONE, 0.1),
    cortex(FRONTAL_BONE, 1.4, 0.45, OUTER_TABLE),
    plate(INNER_TABLE, 1.5, 0.46),
    sinus(FRONTAL_SINUS, -0.46, 0.26),
    airCells(FRONTAL_SINUS, 3.4, 0.13),
    wash(OCCIPITAL_BONE, 0.13, 0.7),
    trabeculae(OCCIPITAL_BONE, 0.14),
    plate(OCCIPITAL_OUTER, 1.3, 0.4),
    plate(OCCIPITAL_INNER, 1, 0.28),
    strands(OCCIPITAL_INNER, 8, 3, 0.12),
  );
