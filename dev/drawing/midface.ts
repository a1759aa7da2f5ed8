import { corner, heading, line, loop } from "./curve";
import { LANDMARKS } from "./landmarks";
import { cortex, layers, plate, ribbon, stroke, wash, within } from "./paint";
import { airCells, mottle, roughened, sinus, strands, trabeculae } from "./texture";

const { N, Or, A, ANS, PNS, Pt } = LANDMARKS;

const MIDFACE = loop`24,-6 48,-9 66,-9 68,2 68,14 65.6,27 66,38 67,43! 20,44! 12,40 9,22 20,11`;
const NASAL_BONE = loop`${corner(N)} 70.2,-6.9 73.4,-1.6 78,5 81.4,11! 78.8,8.8 73.6,2.8 68.4,-2.6 64.6,-8.6!`;
const FRONTONASAL_SUTURE = line`${N} 67.7,-9.1 66.6,-9.4 65.4,-8.6 64.2,-8.8 63,-8.2`;
const NASAL_APERTURE = line`77,9 71.5,17 67.2,27 66,35 67.4,40.4 71,42.6`;

const ORBIT_RIM = line`58,-14 51.4,-9.4 46.8,-2 45.2,6 46.4,12.8 49.8,17.4 ${heading(Or, 0)}
  58.6,17.6 61.4,14 62.8,8`;
const ORBIT_FLOOR = line`24,11.6 31,10.4 39,13 47,17.4`;
const ETHMOID = loop`26,-4 44,-6 57,-8 60,2 55,11 40,12 27,11`;
const MAXILLARY_SINUS = loop`26,17.5 31,14.6 40,17 49,21.6 58,22.6 62,28 60.6,36.6 53,42.6
  42,46.6 31,45.6 24.8,40 24,29`;
const KEY_RIDGE = line`46,-11 41.6,-2 40.6,7 41,15 39.6,23 40.4,31.5 42.6,37.2 44.8,34.6 47.6,27.6 55,21.4`;

/** The teardrop, with the canal of foramen rotundum opening into its upper back. */
const FISSURE = loop`20.2,36! 19.3,28.5 18,21.5 ${heading(Pt, -112)} 16.4,15.1 14.6,14.3 14.2,13.5 15.2,13.2 18.2,13.8 21,13.6 23.2,16.4 23,21.6 21.3,28.5`;

const NASAL_FLOOR = line`${PNS} 28,42.4 40,42.6 52,42.2 61,41 66,41.1 69.6,42.2 ${ANS}`;
const LABIAL_PLATE = line`${ANS} 70.2,44.7 ${heading(A, 90)} 68.9,52.4 70.2,56.4 70.6,58.6`;
const PALATAL_VAULT = line`64.4,61 60.4,55.4 55.5,50.8 48,47.6 38,46.2 28,45.3 ${PNS}`;
const PALATE = [...NASAL_FLOOR, ...LABIAL_PLATE, ...PALATAL_VAULT];
const ALVEOLUS = loop`22,44! 66,44! 69,57! 60,58.6 48,58 34,56.2 23,55 20.6,51`;

export const midface = (): string =>
  layers(
    wash(MIDFACE, 0.11, 1),
    mottle(MIDFACE, 8, 0.12),
    trabeculae(MIDFACE, 0.05, 1.5),
    sinuses(),
    cheekbone(),
    orbit(),
    fissure(),
    nasalBone(),
    maxilla(),
  );

function sinuses(): string {
  return layers(
    wash(ETHMOID, -0.1, 2),
    airCells(ETHMOID, 4.2, 0.13),
    airCells(ETHMOID, 2.8, 0.09),
    sinus(MAXILLARY_SINUS, -0.42, 0.2),
    mottle(MAXILLARY_SINUS, 6, 0.08),
    wash(loop`24,34 36,29.5 54,29 62,34 52,37.5 36,38`, 0.06, 1),
    strands(line`24,27 36,24 50,26 61,29`, 9, 7, 0.07),
    strands(line`33,-6 34,4 32,15`, 5, 5, 0.13),
  );
}

function cheekbone(): string {
  const arch = loop`0,19.5 14,21 28,22 41,19 44,32 30,29.5 16,26 2,24`;
  return roughened(
    1.2,
    wash(arch, 0.05, 0.6),
    wash([...KEY_RIDGE, ...line`53,20 47,15 45,6 47,-3 50,-9`], 0.1, 0.7),
    plate(KEY_RIDGE, 0.8, 0.28),
    strands(KEY_RIDGE, 9, 2, 0.11),
  );
}

function orbit(): string {
  const frontalProcess = line`63,-8 64,4 64.4,16 63.6,28 63.4,40`;
  return layers(
    wash(ORBIT_RIM, -0.2, 2.4),
    roughened(1.4, strands(line`54,-14 46,-4 43.8,6 45.4,15`, 7, 1.4, 0.16)),
    roughened(1.8, plate(ORBIT_FLOOR, 0.7, 0.16), strands(ORBIT_FLOOR, 5, 1.6, 0.13)),
    plate(ORBIT_RIM, 0.85, 0.5),
    roughened(1.6, plate(frontalProcess, 0.8, 0.12), strands(frontalProcess, 10, 2.6, 0.12)),
  );
}

function fissure(): string {
  const pterygoidPlates = loop`10,21 17,18 19,32 19,42 16,47 12,41 11,31`;
  return layers(
    wash(pterygoidPlates, 0.1, 0.7),
    strands(line`14,19 15.5,32 16.5,46`, 6, 2.2, 0.11),
    stroke(FISSURE, 2.4, 0.12, 0.7),
    wash(ribbon(FISSURE, 1.1), 0.3, 0.22),
    wash(FISSURE, -0.36, 0.24),
    wash(FISSURE, -0.2, 1),
    plate(line`22.6,28 21.2,36 21.8,42`, 0.7, 0.2),
  );
}

function nasalBone(): string {
  return layers(
    wash([...NASAL_APERTURE, ...line`64,41 64,16 64,-6`], 0.05, 0.6),
    plate(NASAL_APERTURE, 0.7, 0.07),
    wash(NASAL_BONE, 0.2, 0.25),
    trabeculae(NASAL_BONE, 0.12),
    cortex(NASAL_BONE, 0.7, 0.42, NASAL_BONE.slice(0, NASAL_BONE.length / 2)),
    stroke(FRONTONASAL_SUTURE, 0.45, -0.36, 0.17),
  );
}

function maxilla(): string {
  return layers(
    wash(ALVEOLUS, 0.19, 0.7),
    trabeculae(ALVEOLUS, 0.13),
    within(PALATE, 0.15, wash(loop`14,36! 80,36! 80,53! 14,53!`, 0.12, 2.5)),
    trabeculae(PALATE, 0.1),
    cortex(PALATE, 0.7, 0.44, NASAL_FLOOR),
    roughened(1.2, strands(line`26,42.6 44,42.8 62,40.8`, 7, 1.6, 0.15)),
    cortex(PALATE, 0.7, 0.26, PALATAL_VAULT),
    cortex(PALATE, 0.55, 0.36, LABIAL_PLATE),
  );
}
