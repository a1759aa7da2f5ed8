import { corner, heading, line, loop } from "./curve";
import { LANDMARKS } from "./landmarks";
import { cortex, layers, plate, ribbon, sinus, stroke, wash } from "./paint";
import { airCells, mottle, strands, trabeculae } from "./texture";

const { N, Or, A, ANS, PNS, Pt } = LANDMARKS;

const MIDFACE = loop`24,-6 48,-9 66,-9 68,2 68,14 65.6,27 66,38 67,43! 20,44! 12,40 9,22 20,11`;
const NASAL_BONE = loop`${corner(N)} 70.2,-6.9 73.4,-1.6 78,5 81.4,11! 78.6,9.2 73.4,3.8 68,-1.8 63.8,-8.4!`;
const FRONTONASAL_SUTURE = line`${N} 67.7,-9.1 66.6,-9.4 65.4,-8.6 64.2,-8.8 63,-8.2`;
const NASAL_APERTURE = line`77,9 71.5,17 67.2,27 66,35 67.4,40.4 71,42.6`;

const ORBIT_RIM = line`58,-14 51.4,-9.4 46.8,-2 45.2,6 46.4,12.8 49.8,17.4 ${heading(Or, 0)}
  58.6,17.6 61.4,14 62.8,8`;
const ETHMOID = loop`26,-4 44,-6 57,-8 60,2 55,11 40,12 27,11`;
const MAXILLARY_SINUS = loop`26,17.5 31,14.6 40,17 49,21.6 58,22.6 62,28 60.6,36.6 53,42.6
  42,46.6 31,45.6 24.8,40 24,29`;
const KEY_RIDGE = line`43,-6 40.4,4 40.2,14 39.6,23 40.2,31.5 42.6,36.8 45.4,34.6 47.6,27.6 53,22`;

/** The teardrop, with the canal of foramen rotundum opening into its upper back. */
const FISSURE = loop`20.2,36! 19.3,28.5 18,21.5 ${heading(Pt, -112)} 16,15 14.2,14.4 13.8,13.3
  15,12.7 18.2,13.4 21.6,13.8 23.7,16.8 23.3,22 21.6,28.5`;

const NASAL_FLOOR = line`${PNS} 28,42.4 40,42.6 52,42.2 61,41 66,41.1 69.6,42.2 ${ANS}`;
const LABIAL_PLATE = line`${ANS} 70.2,44.7 ${heading(A, 90)} 68.9,52.4 70.5,57.6`;
const PALATAL_VAULT = line`63.6,60 60.4,55.4 55.5,50.8 48,47.6 38,46.2 28,45.3 ${PNS}`;
const PALATE = [...NASAL_FLOOR, ...LABIAL_PLATE, ...PALATAL_VAULT];
const ALVEOLUS = loop`22,44! 66,44! 69,57! 60,58.6 48,57.6 34,56 24,55 21,51`;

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
    airCells(ETHMOID, 4.2, 0.17),
    sinus(MAXILLARY_SINUS, -0.44, 0.28),
    wash(loop`24,34 36,29.5 54,29 62,34 52,37.5 36,38`, 0.06, 1),
    strands(line`24,27 36,24 50,26 61,29`, 9, 7, 0.07),
    strands(line`33,-6 34,4 32,15`, 5, 5, 0.13),
  );
}

function cheekbone(): string {
  const arch = loop`0,19.5 14,21 28,22 41,19 44,32 30,29.5 16,26 2,24`;
  return layers(
    wash(arch, 0.05, 0.6),
    wash([...KEY_RIDGE, ...line`53,20 47,15 45,6 47,-3 50,-9`], 0.13, 0.7),
    plate(KEY_RIDGE, 1, 0.34),
    strands(KEY_RIDGE, 7, 1.3, 0.13),
  );
}

function orbit(): string {
  const frontalProcess = line`63,-8 64,4 64.4,16 63.6,28 63.4,40`;
  return layers(
    wash(ORBIT_RIM, -0.24, 1.4),
    plate(line`26,9 33,11.6 41,14.4 47,17`, 0.6, 0.22),
    plate(ORBIT_RIM, 1, 0.52),
    plate(frontalProcess, 0.8, 0.18),
    strands(frontalProcess, 9, 2, 0.13),
  );
}

function fissure(): string {
  const pterygoidPlates = loop`10,21 17,18 19,32 19,42 16,47 12,41 11,31`;
  return layers(
    wash(pterygoidPlates, 0.1, 0.7),
    strands(line`14,19 15.5,32 16.5,46`, 6, 2.2, 0.11),
    stroke(FISSURE, 2.4, 0.12, 0.7),
    wash(ribbon(FISSURE, 1.1), 0.3, 0.22),
    wash(FISSURE, -0.6, 0.2),
    plate(line`22.6,28 21.2,36 21.8,42`, 0.7, 0.2),
  );
}

function nasalBone(): string {
  return layers(
    wash([...NASAL_APERTURE, ...line`64,41 64,16 64,-6`], 0.05, 0.6),
    plate(NASAL_APERTURE, 0.6, 0.12),
    wash(NASAL_BONE, 0.24),
    trabeculae(NASAL_BONE, 0.12),
    cortex(NASAL_BONE, 0.7, 0.42, NASAL_BONE.slice(0, NASAL_BONE.length / 2)),
    stroke(FRONTONASAL_SUTURE, 0.45, -0.5, 0.14),
  );
}

function maxilla(): string {
  return layers(
    wash(ALVEOLUS, 0.14, 0.5),
    trabeculae(ALVEOLUS, 0.13),
    wash(PALATE, 0.14),
    trabeculae(PALATE, 0.1),
    cortex(PALATE, 0.8, 0.52, NASAL_FLOOR),
    cortex(PALATE, 0.7, 0.36, PALATAL_VAULT),
    cortex(PALATE, 0.55, 0.36, LABIAL_PLATE),
  );
}
