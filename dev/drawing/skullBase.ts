import { add, times } from "../../src/ceph/geometry";
import { direction, heading, line, loop, oval } from "./curve";
import { LANDMARKS } from "./landmarks";
import { cortex, layers, plate, stroke, wash } from "./paint";
import { airCells, mottle, roughened, sinus, strands, trabeculae } from "./texture";

const { S, Ba, Ar, Po } = LANDMARKS;

const SELLA_RADIUS = 4.8;
const onSella = (degrees: number) =>
  heading(add(S, times(direction(degrees), SELLA_RADIUS)), degrees + 90);

const SELLA = line`10,-4.7 6.6,-4.1 5,-3.2 ${onSella(0)} ${onSella(45)} ${onSella(90)}
  ${onSella(135)} ${onSella(180)} ${onSella(212)} -3.2,-4.3`;

const CLIVUS = line`-3.2,-4.3 -4,-5.7 -6.2,-5.4 -7.3,-2 -8.8,4 -13,13 -18.4,23 -23.2,32 -25,35.8
  ${heading(Ba, 0)} -21.6,35.8 ${Ar} -10,26 0,22.6 8,20.8 14,17`;

const SPHENOID = [...SELLA, ...CLIVUS, ...line`14,17 20,11 24,4 24,-5.4! 10,-4.7`];

const SPHENOID_SINUS = loop`22.5,3 20,9 13,12 6,16.5 -1,15.5 -4,11 -1.5,7.2 4,5.2 6.8,1
  8.5,-2.2 14,-3.2 20.5,-2.6`;

const ANTERIOR_CLINOID = loop`2.6,-4.9 3.4,-6.2 7,-7.4 11,-7.6 18,-8.8! 13,-4.8 7,-4.2`;
const PLANUM = line`5,-3.8 10,-4.7 18,-5.2 27,-5.8 36,-5.4 45,-6.6 55,-11`;
const ORBITAL_ROOF = line`7,-6.4 19,-9 31,-14.5 43,-19 54,-20.6 61.5,-25`;
const MIDDLE_FOSSA = line`27,-15 28.6,-5 26.4,3 20.5,8.6 11,12.6 1,16.4 -9,15.6`;
const PETROUS_RIDGE = line`-7,12 -16,6 -26,1.6 -36,0.6 -45,4 -52,13`;
const PETROUS = loop`-8,13 -17,6.5 -27,2.4 -37,2 -44,8 -42,20 -33,27 -22,21 -16,16.5`;
const MASTOID = loop`-29,4 -40,1 -52,7 -58,19 -54,31 -46,38 -39,43 -33,38 -31,27 -32,15`;
const TYMPANIC_BONE = loop`-34,18 -18,16 -19,28 -25,33 -34,34`;
const OCCIPITAL_CONDYLE = loop`-42,35 -27,33 -26,39 -30,44.6 -36,43.6`;
const JAW_SOCKET = line`-20.4,26 -19.2,20.8 -15.8,17.6 -10.8,16.7 -6,18.4 -2.4,22.6 2,24.2 8,22`;

export const skullBase = (): string => layers(temporalBone(), sphenoid(), anteriorBase(), ear());

function temporalBone(): string {
  return layers(
    wash(MASTOID, 0.12, 2.6),
    wash(TYMPANIC_BONE, 0.13, 2),
    wash(OCCIPITAL_CONDYLE, 0.11, 0.7),
    trabeculae(OCCIPITAL_CONDYLE, 0.08),
    wash(PETROUS, 0.4, 1.8),
    mottle(PETROUS, 5, 0.3),
    airCells(MASTOID, 2.9, 0.24),
    airCells(MASTOID, 1.5, 0.17),
    mottle(MASTOID, 8, -0.26, 3),
    airCells(PETROUS, 1.3, 0.1),
    plate(PETROUS_RIDGE, 0.9, 0.28),
    strands(PETROUS_RIDGE, 7, 2.5, 0.16),
    plate(line`-50,34 -44,40.5 -38.5,43.6 -33.6,39.5 -31,30`, 0.7, 0.16),
  );
}

function sphenoid(): string {
  return layers(
    wash(oval(S.x, S.y + 1, 7, 6), 0.07, 2),
    wash(SPHENOID, 0.07, 0.2),
    wash(SPHENOID, 0.12, 1.6),
    mottle(SPHENOID, 6, 0.1, 0.6),
    trabeculae(SPHENOID, 0.13),
    sinus(SPHENOID_SINUS, -0.48, 0.2),
    mottle(SPHENOID_SINUS, 7, 0.1),
    cortex(SPHENOID, 0.6, 0.3, CLIVUS),
    cortex(SPHENOID, 0.6, 0.6, SELLA),
    wash(ANTERIOR_CLINOID, 0.26, 0.3),
    plate(MIDDLE_FOSSA, 0.8, 0.3),
    strands(MIDDLE_FOSSA, 9, 2.4, 0.17),
    roughened(1.8, strands(line`-14,13 -2,18.5 6,19 13,18.5`, 12, 3, 0.26)),
    plate(JAW_SOCKET, 0.9, 0.36),
  );
}

function anteriorBase(): string {
  return roughened(
    1.5,
    wash([...ORBITAL_ROOF, ...[...PLANUM].reverse()], -0.1, 1.5),
    plate(PLANUM, 0.7, 0.36),
    strands(PLANUM, 6, 1.5, 0.18),
    plate(ORBITAL_ROOF, 1, 0.5),
    strands(ORBITAL_ROOF, 12, 2.6, 0.24),
    strands(line`24,-14 35,-21 46,-25 58,-28`, 7, 2.5, 0.14),
  );
}

function ear(): string {
  const opening = loop`${heading(Po, 0)} -22.5,21 -22.1,24.6 -24,27.6 -27,27.6 -28.9,24.6 -28.3,20.9`;
  // Students mistake the inner canal for the opening, so it is there to be told apart.
  const innerCanal = oval(Po.x - 3.6, Po.y - 7.6, 1.9, 1.6);
  return layers(
    stroke(opening, 3.6, 0.14, 0.9),
    stroke(opening, 1.2, 0.2, 0.3),
    wash(opening, -0.44, 0.26),
    mottle(opening, 5, -0.35, 0.6),
    wash(innerCanal, -0.3, 0.6),
  );
}
